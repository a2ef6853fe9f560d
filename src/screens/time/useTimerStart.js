import { useNavigation } from "@react-navigation/native";
import { roundTo } from "#utils/numbers";

/** Props for a button that hands a time to the process timer, to the second that is shown. `words` name it there. */
export function useTimerStart(seconds, words) {
  const navigation = useNavigation();
  return {
    disabled: !(seconds >= 1),
    onPress: () => navigation.navigate("Timer", { seconds: String(roundTo(seconds)), kind: "process", ...words }),
  };
}
