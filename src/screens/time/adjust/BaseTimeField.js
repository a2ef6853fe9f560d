import Button from "#components/Button";
import Field from "#components/Field";
import { readBaseTime } from "#photography/darkroom/inputs";
import { timerText } from "#photography/darkroom/words";
import { countText, plainNumberText, roundTo } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";

// A bare number is seconds, but film develops for minutes: up to a long stand, such a number is likely a slip.
const LIKELY_MINUTES = { min: 1, max: 120 };

/** A bare number as minutes, "10 min", if that is what it was probably meant as. */
function likelyMeant({ text, value }) {
  const likely = value >= LIKELY_MINUTES.min && value <= LIKELY_MINUTES.max;
  // Only a number with no unit or colon reads as more with "min" after it.
  return likely && readBaseTime(`${text} min`).value > value ? `${plainNumberText(value)} min` : null;
}

function echoOf({ value, fromCalculator }, doubtful) {
  if (!value) return "Your normal time, such as 7:30 or 10 min.";
  if (fromCalculator) return `From the calculator: ${spelledTime(value)}.`;
  return doubtful
    ? `That is ${countText(roundTo(value, 3), "second")}, not minutes.`
    : `That is ${spelledTime(value)}.`;
}

/** `onType(null)` hands the field back to the calculator. */
export default function BaseTimeField({ base, onType }) {
  const { text, value, error, answerS } = base;
  const inMinutes = likelyMeant(base);
  return (
    <>
      <Field
        label="Base time"
        unit={inMinutes ? "s" : "m:ss"}
        keypad="symbols"
        value={text}
        error={error}
        hint={echoOf(base, inMinutes)}
        onChangeText={onType}
        beside={
          inMinutes && (
            <Button
              variant="tinted"
              title={`Use ${inMinutes}`}
              className="max-w-[45%] self-stretch px-3"
              haptic="light"
              onPress={() => onType(inMinutes)}
            />
          )
        }
      />
      {answerS && answerS !== value && (
        <Button
          variant="tinted"
          icon="calculator-outline"
          title={`Use the result, ${timerText(answerS)}`}
          haptic="light"
          onPress={() => onType(null)}
        />
      )}
    </>
  );
}
