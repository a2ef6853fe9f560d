import Field from "./Field";
import UnitSegments from "./UnitSegments";

/** A field with a mm or inch switch, for the `input` that useLengthInput gives. */
export default function LengthField({ input, ...field }) {
  return (
    <Field
      // Inches come in fractions.
      keypad={input.unit === "in" ? "symbols" : "decimal"}
      value={input.text}
      error={input.error}
      onChangeText={input.type}
      beside={<UnitSegments value={input.unit} onChange={input.switchUnit} />}
      {...field}
    />
  );
}
