import { plainTyping } from "#utils/numerals";
import { readDuration, readQuantity } from "#utils/readQuantity";
import { LONGEST_TIME_S } from "#utils/timeText";
import { unitTable } from "#utils/units";
import { EXPONENT_LIMITS, METERED_LIMITS, THRESHOLD_LIMITS } from "./records";

export const TIME_EXAMPLES = "4, 1/125, 1:30 or 2 min";

export const readMeteredTime = (text) =>
  readDuration(text, { ...METERED_LIMITS, name: "Metered time", range: "0.001 and 36,000 s", example: TIME_EXAMPLES });

export const readCorrectedTime = (text) =>
  readDuration(text, { ...METERED_LIMITS, max: LONGEST_TIME_S, name: "Corrected time", range: "0.001 s and 99:59:59" });

export const readExponent = (text) =>
  readQuantity(text, { ...EXPONENT_LIMITS, name: "p", range: "1.0 and 2.0", example: "1.31", prefix: /^p ?=? ?/ });

export const readThreshold = (text) =>
  readDuration(text, { ...THRESHOLD_LIMITS, name: "Threshold", range: "0 and 36,000 s", example: "1, 1/2 or 2 min" });

const MAGNIFICATION = {
  name: "Magnification",
  min: 0,
  max: 50,
  range: "0 and 50:1",
  example: "1:2, 0.5 or 50%",
  units: unitTable([1, "x"], [0.01, "%"]),
  prefix: /^(?:x|m ?=) ?/,
};
const RATIO_SIDE = { name: "Each side of a ratio", min: 1, max: 999, range: "1 and 999", example: "1:2" };

/** The magnification of a subject whose image is this large. */
export const magnificationOf = (image, subject) =>
  image / subject > MAGNIFICATION.max
    ? { error: `Magnification must be between ${MAGNIFICATION.range}.` }
    : { value: image / subject };

/** The image's size over the subject's, from 1:2, 0.5× or 50%. */
export function readMagnification(text) {
  const sides = plainTyping(text).split(":", 3);
  if (sides.length !== 2) return readQuantity(text, MAGNIFICATION);
  const [image, subject] = sides.map((side) => readQuantity(side, RATIO_SIDE));
  if (image.value && subject.value) return magnificationOf(image.value, subject.value);
  return { error: image.error ?? subject.error ?? "A ratio has two sides, as in 1:2." };
}
