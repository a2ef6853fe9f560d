import { readMeteredTime, TIME_EXAMPLES } from "#photography/exposure/inputs";
import { fractionText } from "#photography/exposure/words";
import { spelledTime } from "#utils/timeText";
import Field from "#components/Field";

function echoOf(seconds, carried) {
  const fraction = fractionText(seconds);
  const parts = [spelledTime(seconds), fraction && `or ${fraction}`, carried && "with bellows and any filter"];
  return `That is ${parts.filter(Boolean).join(", ")}.`;
}

/** An exposure's time, which says how its text was read. */
export default function MeteredTimeField({ text, carried, beside, onEdit }) {
  const { value, error, offers } = readMeteredTime(text);
  return (
    <Field
      label="Metered time"
      unit="s"
      keypad="symbols"
      value={text}
      error={error}
      offers={offers}
      hint={value ? echoOf(value, carried) : `Such as ${TIME_EXAMPLES}.`}
      beside={beside}
      onChangeText={(time) => onEdit({ time, carried: false })}
    />
  );
}
