import Field from "#components/Field";
import UnitSegments from "#components/UnitSegments";
import { factorText, stopsText } from "#photography/exposure/words";

export default function FilterField({ input: { value, text, unit, error, offers, type, switchUnit } }) {
  return (
    <Field
      label="Filter"
      // Stops come in thirds.
      keypad={unit === "stops" ? "symbols" : "decimal"}
      value={text}
      error={error}
      offers={offers}
      hint={
        value ? `That is ×${factorText(value)}, or ${stopsText(Math.log2(value))}.` : "Leave it empty if there is none."
      }
      onChangeText={type}
      beside={<UnitSegments label="Filter given as" units={["factor", "stops"]} value={unit} onChange={switchUnit} />}
    />
  );
}
