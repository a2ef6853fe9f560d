import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** A word for ScreenFrame's `action`. */
export default function HeaderButton({ title, ...props }) {
  return (
    <Touchable label={title} className="justify-center rounded-full bg-card px-4" {...props}>
      <ThemedText variant="label" maxFontSizeMultiplier={1.4} className="text-accent">
        {title}
      </ThemedText>
    </Touchable>
  );
}
