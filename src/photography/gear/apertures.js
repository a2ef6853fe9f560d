import { trimmedText } from "#utils/numbers";
import { plainTyping } from "#utils/numerals";
import { readQuantity } from "#utils/readQuantity";

const APERTURE_LIMITS = { min: 0.7, max: 1024 };

const APERTURE = {
  ...APERTURE_LIMITS,
  name: "Aperture",
  range: "f/0.7 and f/1024",
  example: "22, f/5.6 or 16 1/2",
  prefix: /^(?:[fƒ] ?[/:.=]?|1:) ?/,
};

// A meter's "16 1/2" is half a stop past f/16.
const PART_OF_A_STOP = /^(.*\d)(?: ?[+-] ?| and | )(\d)\/(\d\d?)$/;

/** An f-number. */
export function readAperture(text) {
  const [, mark, part, whole] = PART_OF_A_STOP.exec(plainTyping(text)) ?? [];
  if (!mark || Number(part) >= Number(whole)) return readQuantity(text, APERTURE);
  const { value, error } = readQuantity(mark, APERTURE);
  return error ? { error } : readQuantity(trimmedText(value * 2 ** (part / whole / 2), 1), APERTURE);
}

export const apertureText = (fNumber) => `f/${trimmedText(fNumber, fNumber < 1 ? 2 : 1)}`;
