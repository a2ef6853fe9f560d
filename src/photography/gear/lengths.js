import { trimmedText } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { LENGTH_UNITS } from "#utils/units";

export const LENGTH_LIMITS = { min: 1, max: 2000 };

/** A focal length, a bellows extension or a film side, in mm. */
export const readLength = (text, name, unit = "mm") =>
  readQuantity(text, {
    ...LENGTH_LIMITS,
    name,
    unit,
    units: LENGTH_UNITS,
    range: unit === "in" ? "1 and 2000 mm (0.04 and 78.7 in)" : "1 and 2000 mm",
    example: unit === "in" ? "6, 8 1/4 or 150 mm" : "150, 15 cm or 6 in",
  });

export const readFocal = (text, unit) => readLength(text, "Focal length", unit);

export const readExtension = (text, unit) => readLength(text, "Bellows extension", unit);

/** A distance or a size in the scene, in mm. */
export const readDistance = (text, name, unit = "m") =>
  readQuantity(text, {
    name,
    unit,
    units: LENGTH_UNITS,
    min: 10,
    max: 1e7,
    range: "1 cm and 10,000 m",
    example: "10 m or 30 ft",
  });

/** What a field in this unit holds for a length in mm. */
export const lengthFieldText = (mm, unit) => trimmedText(mm / LENGTH_UNITS.get(unit), 2);

/** A field for FormModal. */
export const lengthField = (name, label, initialMm) => ({
  name,
  label,
  unit: "mm",
  keypad: "symbols",
  read: (text) => readLength(text, label),
  initial: initialMm && lengthFieldText(initialMm, "mm"),
});
