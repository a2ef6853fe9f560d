import { ScrollView } from "react-native";
import ActionBar from "#components/ActionBar";
import ScreenFrame from "#components/ScreenFrame";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { useResumedField } from "#hooks/useResumed";
import { joinClasses } from "#utils/joinClasses";

function DimRedSwitch() {
  const [dimRed, setDimRed] = useResumedField("timer", "dimRed");
  return (
    <Touchable
      role="switch"
      label="Dim red"
      aria-checked={dimRed}
      haptic="light"
      className={joinClasses(
        "justify-center rounded-full border bg-card px-3.5",
        dimRed ? "border-accent/50" : "border-card",
      )}
      onPress={() => setDimRed(!dimRed)}
    >
      <ThemedText variant="label" maxFontSizeMultiplier={1.2} className="font-bold text-accent">
        Dim red
      </ThemedText>
    </Touchable>
  );
}

/** The timer's page, over its `actions`. */
export default function TimerPage({ title, actions, children }) {
  return (
    <ScreenFrame title={title} action={<DimRedSwitch />}>
      <ScrollView {...usePageScrolling({ gap: 12, flexGrow: 1, paddingBottom: 4 })} tabIndex={0}>
        {children}
      </ScrollView>
      <ActionBar>{actions}</ActionBar>
    </ScreenFrame>
  );
}
