import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePageScrolling } from "#hooks/usePageScrolling";
import Display from "./Display";
import Keypad from "./Keypad";

// The smallest phone has this much above a timer's bar. Only a split or sideways screen has less, and scrolls.
const LEAST_HEIGHT = 396;

export default function CalculatorView({ earlier, onKey }) {
  const { bottom } = useSafeAreaInsets();
  const page = usePageScrolling({
    height: "100%",
    minHeight: LEAST_HEIGHT + bottom,
    gap: 10,
    paddingBottom: bottom + 6,
  });
  return (
    <ScrollView {...page} alwaysBounceVertical={false}>
      <Display earlier={earlier} />
      <Keypad onKey={onKey} />
    </ScrollView>
  );
}
