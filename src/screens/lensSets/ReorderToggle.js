import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";

export default function ReorderToggle({ active, onChange }) {
  return (
    <Touchable className="justify-center rounded-full bg-card px-4" onPress={() => onChange(!active)}>
      <ThemedText variant="label" maxFontSizeMultiplier={1.4} className="text-accent">
        {active ? "Done" : "Reorder"}
      </ThemedText>
    </Touchable>
  );
}
