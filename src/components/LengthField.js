import { mmText } from "#photography/gear/words";
import Field from "./Field";
import UnitSegments from "./UnitSegments";

const echoOf = ({ value, text }) => (value && text.trim() !== String(value) ? `That is ${mmText(value)}.` : null);

/** A field with a mm or inch switch, for the `input` that lengthInput gives. */
export default function LengthField({ label, input, hint, ...field }) {
  return (
    <Field
      // Inches come in fractions.
      keypad={input.unit === "in" ? "symbols" : "decimal"}
      label={label}
      value={input.text}
      hint={hint || echoOf(input)}
      error={input.error}
      offers={input.offers}
      onChangeText={input.type}
      beside={<UnitSegments label={`Unit of ${label.toLowerCase()}`} value={input.unit} onChange={input.switchUnit} />}
      {...field}
    />
  );
}
