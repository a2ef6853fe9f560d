import { readName } from "#utils/names";
import { plainTyping } from "#utils/numerals";

const MAX_HOLDER_LENGTH = 20;

/** 3A, "3 a", "3-a" and "#03A" are one side of one holder. */
export const holderKey = (holder) =>
  plainTyping(holder)
    .replace(/[\s#]/g, "")
    .replace(/[-./](?=[a-z]$)/, "")
    .replace(/(^|\D)0+(?=\d)/g, "$1");

/** A number and its side come out as 3A. Any other name stays as it is typed. */
export function readHolder(text) {
  const reading = readName(text, MAX_HOLDER_LENGTH);
  const [, number, side] = /^(\d+) ?[-./]? ?([a-z])$/.exec(plainTyping(reading.value ?? "")) ?? [];
  return number ? { value: number + side.toUpperCase() } : reading;
}

/** 3A, 3B, 4A, or 7, 8 where each side has a number. Undefined where there is no telling. */
export function holderAfter(holder) {
  const [, name, number, gap = "", side = ""] = /^(\D*|.*\s)(\d{1,6})(?:([\s./-]*)([ab]))?$/i.exec(holder) ?? [];
  if (!number) return undefined;
  const nextNumber = String(Number(number) + 1).padStart(number.length, "0");
  return readHolder(name + (/a/i.test(side) ? `${number}${gap}B` : `${nextNumber}${gap}${side && "A"}`)).value;
}
