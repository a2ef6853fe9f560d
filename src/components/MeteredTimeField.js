import { TIME_EXAMPLES } from "#photography/exposure/inputs";
import { fractionText } from "#photography/exposure/words";
import { spelledTime } from "#utils/timeText";
import Field from "./Field";

function echoOf(seconds, remark) {
  const fraction = fractionText(seconds);
  return `That is ${[spelledTime(seconds), fraction && `or ${fraction}`, remark].filter(Boolean).join(", ")}.`;
}

/** A time field, whose `input` has its text and its reading. It says how it read the text, ending with any `remark`. */
export default function MeteredTimeField({ input, remark }) {
  return (
    <Field
      label="Metered time"
      unit="s"
      keypad="symbols"
      value={input.text}
      error={input.error}
      offers={input.offers}
      hint={input.value ? echoOf(input.value, remark) : `Such as ${TIME_EXAMPLES}.`}
      onChangeText={input.type}
    />
  );
}
