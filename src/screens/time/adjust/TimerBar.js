import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import ThemedText from "#components/ThemedText";
import { stepText } from "#photography/darkroom/words";
import { useTimerStart } from "#screens/time/useTimerStart";
import { roundTo } from "#utils/numbers";

const SHORTEST_EVEN_S = 300;

/** The note of a short time is here, where it is read before starting and moves no field. */
export default function TimerBar({ step, profileName, temperatureWords }) {
  const start = useTimerStart(step.seconds, {
    ...(profileName && { title: profileName }),
    detail: [stepText(step.n), temperatureWords].filter(Boolean).join(" · "),
  });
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
      <Button icon="timer-outline" title="Start timer" className="grow" {...start} />
    </ActionBar>
  );
}
