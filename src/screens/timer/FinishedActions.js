import { useNavigation } from "@react-navigation/native";
import { addressOf } from "#photography/timer/processes";
import GloveButton from "./GloveButton";

/**
 * What can follow a timer that has ended. `timer.params` has all that it was opened with. These wrap, so a button that
 * comes first with the class `w-full` has a row of its own.
 */
export default function FinishedActions({ timer, onDone }) {
  const navigation = useNavigation();
  return (
    <>
      <GloveButton title="Done" onPress={onDone} />
      <GloveButton minor title="Again" onPress={() => navigation.replace("Timer", addressOf(timer))} />
    </>
  );
}
