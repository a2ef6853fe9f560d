import { plainNumberText, roundTo } from "#utils/numbers";
import { plainTyping } from "#utils/numerals";
import { readDuration, readQuantity } from "#utils/readQuantity";
import { unitTable } from "#utils/units";
import { BASE_TIME_LIMITS, N_FACTOR_LIMITS, STEP_LIMITS } from "./records";
import { multiplierText } from "./words";

const FACTOR = {
  ...N_FACTOR_LIMITS,
  name: "The factor",
  prefix: /^x ?/,
  units: unitTable([1, "x"], [0.01, "% percent"]),
  range: "0.3 and 3",
  example: "1.4 or +40%",
};

const isFactor = (value) => value >= FACTOR.min && value <= FACTOR.max;

/** 1.4, ×1.4, 140% and +40% are all one factor. +0.4 may be too, so it is asked about. */
export function readNFactor(text) {
  const reading = readQuantity(text, FACTOR);
  const plain = plainTyping(text);
  const { value: change } = readQuantity(text, { ...FACTOR, min: -1, max: FACTOR.max });
  if (change === undefined || !/^[+-]/.test(plain)) return reading;
  const changed = roundTo(1 + change, 6);
  if (/%|percent/.test(plain)) return readQuantity(String(changed), FACTOR);
  const factors = [changed, change].filter(isFactor);
  if (!factors.length) return reading;
  return {
    error: `Does “${plain}” mean ${factors.map(multiplierText).join(" or ")}?`,
    offers: factors.map((factor) => ({ title: multiplierText(factor), text: plainNumberText(factor) })),
  };
}

const BASE_TIME = { ...BASE_TIME_LIMITS, range: "0.001 s and 99:59:59", example: "7:30, 10 min or 90" };
// A bare number is seconds, but film develops for minutes: up to a long stand, such a number is likely a slip.
const LIKELY_MINUTES = { min: 1, max: 120 };
// 7.30 is how many write 7:30.
const POINTED_CLOCK = /^(\d\d?)[., ](?!00)([0-5]\d)(?: ?(?:m|mins?|minutes))?$/;

const offerOf = (text) => ({ title: text, text });

/** A time in seconds, with `offers` of what else it may mean. It is `bare` if it was probably meant as minutes. */
export function readBaseTime(text, name = "Base time") {
  const reading = readDuration(text, { ...BASE_TIME, name });
  const { value } = reading;
  const likely = value >= LIKELY_MINUTES.min && value <= LIKELY_MINUTES.max;
  // Only a number with no unit or colon reads as more with "min" after it.
  const bare = likely && readDuration(`${text} min`, BASE_TIME).value > value;
  const clock = POINTED_CLOCK.exec(plainTyping(text));
  const meanings = [clock && `${clock[1]}:${clock[2]}`, bare && `${plainNumberText(value)} min`].filter(Boolean);
  return { offers: meanings.map(offerOf), ...reading, bare };
}

/** A time to be saved, where a bare 8 must not pass for 8 s unasked. */
export function readNormalTime(text) {
  const { bare, ...reading } = readBaseTime(text, "Normal time");
  return bare ? { error: "Minutes or seconds?", offers: [...reading.offers, offerOf(`${reading.value} s`)] } : reading;
}

/** A step in an address: -1, +2 or N−1. */
export const readStep = (text) =>
  readQuantity(text.replace(/^\s*n\s*$/i, "0"), {
    ...STEP_LIMITS,
    name: "The step",
    prefix: /^n ?/,
    range: "N−2 and N+2",
    example: "-1 or 2",
  });
