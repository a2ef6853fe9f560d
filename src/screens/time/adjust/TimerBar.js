import { useNavigation } from "@react-navigation/native";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import ThemedText from "#components/ThemedText";
import { stepText } from "#photography/darkroom/words";
import { factsAsParams } from "#photography/sheets/facts";
import { useTimerStart } from "#screens/time/useTimerStart";
import { roundTo } from "#utils/numbers";

const SHORTEST_EVEN_S = 300;

/** The note of a short time is here, where it is read before starting and moves no field. */
export default function TimerBar({ step, profile, temperature, baseS, batchId }) {
  const navigation = useNavigation();
  const words = {
    ...(profile && { title: profile.name }),
    detail: [stepText(step.n), temperature.words].filter(Boolean).join(" · "),
  };
  const start = useTimerStart(step.seconds, words);

  // Sheets go to the timer by way of their mix.
  function goOnToMix() {
    const facts = { n: step.n, celsius: temperature.value, profile: profile?.name, profileId: profile?.id, baseS };
    navigation.navigate(
      "Developer",
      factsAsParams({ batch: batchId, seconds: roundTo(step.seconds), ...words, ...facts }),
    );
  }

  return (
    <ActionBar>
      {roundTo(step.seconds) < SHORTEST_EVEN_S && (
        <ThemedText
          variant="caption"
          maxFontSizeMultiplier={1.4}
          className="-my-1 w-full text-center font-bold text-warning"
        >
          Under five minutes, film may develop unevenly.
        </ThemedText>
      )}
      {batchId ? (
        <Button icon="flask-outline" title="Mix the developer" className="w-full" {...start} onPress={goOnToMix} />
      ) : (
        <Button icon="timer-outline" title="Start timer" className="grow" {...start} />
      )}
    </ActionBar>
  );
}
