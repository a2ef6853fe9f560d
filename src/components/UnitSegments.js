import Segments from "./Segments";

/** The unit switch that sits beside a field. */
export default function UnitSegments({ units = ["mm", "in"], label, value, onChange }) {
  return (
    <Segments
      compact
      label={label}
      options={units.map((unit) => ({ value: unit, title: unit }))}
      value={value}
      onChange={onChange}
    />
  );
}
