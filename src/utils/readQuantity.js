import { tidy } from "./numbers";
import { plainTyping, readingsOf } from "./numerals";
import { SUBDIVISIONS, TIME_UNITS } from "./units";

const MAX_NUMBER_LENGTH = 40;

const TERM = /([\d.,](?:[\d.,/ -]*[\d.,])?)(?: |-(?=[a-z]))?([a-z]+|["'%])?(?:\.(?!\d))? ?/g;
// 7 min, 30 sec
const JOINER = /([a-z"']\.?)(?:, and|,| and) ?(?=\d)/g;
// 1/125th of a second
const ORDINAL = /(\/\d+)(?:st|nd|rd|th)\b(?: of a)?/i;

/** In 7'30 or 5 ft 6 the last number is in the next unit down, and less than one of the unit before. */
function impliedSize(numeral, previousSize, units) {
  const parts = SUBDIVISIONS.get(units)?.get(previousSize);
  return /^\d\d?$/.test(numeral) && numeral < parts ? previousSize / parts : undefined;
}

/** The values that "5 ft 6 in" or "1,000" can mean, or an error. */
function meaningsOf(text, { units, unit, example, doubtsPoint }) {
  const notANumber = { error: `That is not a number. Try ${example}.` };
  const terms = [...text.matchAll(TERM)];
  if (!terms.length || terms.map(([whole]) => whole).join("") !== text) return notANumber;

  let values = [0];
  let doubt;
  let previousSize = Infinity;
  for (const [, numeral, spelling] of terms) {
    if (spelling && !units?.has(spelling)) return { error: `“${spelling}” is not a unit here. Try ${example}.` };
    const size =
      spelling || terms.length === 1 ? (units?.get(spelling ?? unit) ?? 1) : impliedSize(numeral, previousSize, units);
    if (!size) return { error: `Give ${numeral} its unit too.` };
    const readings = readingsOf(numeral, doubtsPoint);
    if (!readings.length || size >= previousSize) return notANumber;
    if (readings.length > 1) doubt = doubtOf(text, numeral, readings);
    values = values.flatMap((sum) => readings.map((reading) => tidy(sum + reading * size)));
    previousSize = size;
  }
  return { values, doubt };
}

// A fourth decimal keeps 3.785 from being doubted again.
const doubtOf = (text, numeral, readings) => ({
  error: `“${numeral}” could mean ${readings.join(" or ")}. Which is it?`,
  offers: readings
    .map(String)
    .map((title) => ({ title, text: text.replace(numeral, title.replace(/\.\d{3}$/, "$&0")) })),
});

function meaningsOfClock(text) {
  const clock = /^(?:(\d+):)?(\d+):(\d+)([.,]\d+)?(?: ?(?:m|mins?|minutes))?$/.exec(text.replace(/ ?: ?/g, ":"));
  if (!clock) return { error: "Write a time as m:ss or h:mm:ss." };
  const [, hours, minutes, seconds, fraction = ""] = clock;
  if (seconds >= 60) return { error: "Seconds must be under 60." };
  if (hours && minutes >= 60) return { error: "Minutes must be under 60 when hours are given." };
  // 7:5 may be 7:05, or 7:50 with a key missed.
  if (seconds.length !== 2) return { error: "Write the seconds with two digits, as in 7:05." };
  if (hours && minutes.length !== 2) return { error: "Write the minutes with two digits, as in 1:05:00." };
  return { values: [(hours ?? 0) * 3600 + minutes * 60 + readingsOf(seconds + fraction)[0]] };
}

/**
 * The one reader of typed numbers. Returns { value } in the base unit, { error } in words, or {} for no text. An error
 * may have `offers`, each a { title, text } to put in the field instead.
 *
 * A rule has: name, min, max, range (the limits in words) and example. It may have units (a unitTable), unit (assumed
 * when none is typed), prefix and suffix (patterns to skip, such as f/), clock (accept m:ss and h:mm:ss) and doubtsPoint
 * (3.785 may be thousands too).
 */
export function readQuantity(typed, rule) {
  if (typed.length > MAX_NUMBER_LENGTH) return { error: `That is too long: ${MAX_NUMBER_LENGTH} characters at most.` };
  const plain = plainTyping(typed);
  if (!plain) return {};

  const bare = [rule.prefix, rule.suffix].reduce(
    (rest, skipped) => (skipped ? rest.replace(skipped, "") : rest),
    plain,
  );
  const [, sign, text] = /^([+-]?) ?(.*)$/.exec(bare.replace(JOINER, "$1 "));
  const { values, doubt, error } = rule.clock && text.includes(":") ? meaningsOfClock(text) : meaningsOf(text, rule);
  if (error) return { error };

  const inRange = values
    .map((value) => (sign === "-" ? 0 - value : value))
    .filter((value) => value >= rule.min && value <= rule.max);
  if (!inRange.length) return { error: `${rule.name} must be between ${rule.range}.` };
  return inRange.length > 1 ? doubt : { value: inRange[0] };
}

/** A time in seconds. `limits` has name, min, max and range. */
export const readDuration = (text, limits) =>
  readQuantity(text.replace(ORDINAL, "$1"), {
    units: TIME_UNITS,
    unit: "s",
    clock: true,
    example: "90, 1:30 or 2 min",
    ...limits,
  });
