import { trimmedText } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { unitTable } from "#utils/units";
import { VOLUME_LIMITS } from "./records";

const VOLUME = {
  ...VOLUME_LIMITS,
  name: "Total volume",
  unit: "ml",
  units: unitTable(
    [1, "ml mls cc ccm millilitre millilitres milliliter milliliters"],
    [10, "cl centilitre centilitres centiliter centiliters"],
    [100, "dl decilitre decilitres deciliter deciliters"],
    [1000, "l ltr litre litres liter liters"],
  ),
  range: "1 and 10,000 ml",
  example: "500, 50 cl or 1.5 l",
  doubtsPoint: true,
};

/** A volume in ml. */
export function readVolume(text) {
  const reading = readQuantity(text, VOLUME);
  return reading.error && /(?:\b|\d|fl)(?:ozs?|ounces?)\b/i.test(text)
    ? { error: "A US ounce is 29.6 ml and an imperial one 28.4 ml. Give the volume in ml." }
    : reading;
}

/** The total's `text` and its reading. A volume that the app filled in is kept exactly, whatever its text rounds to. */
export const readTotal = ({ total: { ml, text } }) =>
  ml ? { value: ml, text: trimmedText(ml, 2) } : { ...readVolume(text), text };
