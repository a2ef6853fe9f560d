import { readDuration, readQuantity } from "#utils/readQuantity";
import { LONGEST_TIME_S } from "#utils/timeText";
import { unitTable } from "#utils/units";

export const VOLUME_LIMITS = { min: 1, max: 10000 };
export const N_FACTOR_LIMITS = { min: 0.3, max: 3 };
export const BASE_TIME_LIMITS = { min: 0.001, max: LONGEST_TIME_S };

const VOLUME = {
  ...VOLUME_LIMITS,
  name: "Total volume",
  unit: "ml",
  units: unitTable(
    [1, "ml mls cc ccm millilitre millilitres milliliter milliliters"],
    [10, "cl centilitre centilitres centiliter centiliters"],
    [1000, "l ltr litre litres liter liters"],
  ),
  range: "1 and 10,000 ml",
  example: "500, 50 cl or 1.5 l",
};

/** A volume in ml. */
export function readVolume(text) {
  const reading = readQuantity(text, VOLUME);
  return reading.error && /(?:\b|\d|fl)(?:ozs?|ounces?)\b/i.test(text)
    ? { error: "A US ounce is 29.6 ml and an imperial one 28.4 ml. Give the volume in ml." }
    : reading;
}

const PART = { min: 0, max: 10000, range: "0 and 10,000 parts", example: "1, 2.5 or 100" };

export const readPart = (text, name) => readQuantity(text, { ...PART, name });

export function readWater(text) {
  const reading = readPart(text, "Water");
  return reading.value === 0 ? { error: "Water must be more than 0." } : reading;
}

export const readNFactor = (text) =>
  readQuantity(text, {
    ...N_FACTOR_LIMITS,
    name: "The factor",
    prefix: /^x ?/,
    units: unitTable([1, "x"]),
    range: "0.3 and 3",
    example: "0.7 or 1.4",
  });

export const readBaseTime = (text) =>
  readDuration(text, {
    ...BASE_TIME_LIMITS,
    name: "Base time",
    range: "0.001 s and 99:59:59",
    example: "7:30, 10 min or 90",
  });
