import { readName } from "#utils/names";
import { readDuration, readQuantity } from "#utils/readQuantity";

export const METERED_LIMITS = { min: 0.001, max: 36000 };
export const THRESHOLD_LIMITS = { min: 0, max: METERED_LIMITS.max };
export const EXPONENT_LIMITS = { min: 1, max: 2 };

/** A threshold past a table's first row would hide published figures. */
export const highestThreshold = (table) => table?.[0][0] ?? THRESHOLD_LIMITS.max;

const MAX_NOTE_LENGTH = 200;

export const TIME_EXAMPLES = "4, 1/125, 1:30 or 2 min";

export const readMeteredTime = (text) =>
  readDuration(text, { ...METERED_LIMITS, name: "Metered time", range: "0.001 and 36,000 s", example: TIME_EXAMPLES });

export const readExponent = (text) =>
  readQuantity(text, { ...EXPONENT_LIMITS, name: "p", range: "1.0 and 2.0", example: "1.31", prefix: /^p ?=? ?/ });

export function readThreshold(text, table) {
  const max = highestThreshold(table);
  const range = table ? `0 and ${max} s, where the table starts` : "0 and 36,000 s";
  return readDuration(text, { ...THRESHOLD_LIMITS, max, name: "Threshold", range, example: "1, 1/2 or 2 min" });
}

export const readNote = (text) => readName(text, MAX_NOTE_LENGTH);
