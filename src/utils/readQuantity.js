import { plainTyping, readingsOf } from "./numerals";
import { TIME_UNITS } from "./units";

const MAX_NUMBER_LENGTH = 40;

const TERM = /([\d.,](?:[\d.,/ -]*[\d.,])?)(?: |-(?=[a-z]))?([a-z]+|["'%])?(?:\.(?!\d))? ?/g;

// Drops float dust, so that 12 in is 304.8 mm and a value on a limit is inside it.
const tidy = (value) => Number(value.toPrecision(12));

/** The values that "5 ft 6 in" or "1,000" can mean, or an error. */
function meaningsOf(text, { units, unit, example }) {
  const notANumber = { error: `That is not a number. Try ${example}.` };
  const terms = [...text.matchAll(TERM)];
  if (!terms.length || terms.map(([whole]) => whole).join("") !== text) return notANumber;

  let values = [0];
  let doubt;
  let previousSize = Infinity;
  for (const [, numeral, spelling] of terms) {
    if (spelling && !units?.has(spelling)) return { error: `“${spelling}” is not a unit here. Try ${example}.` };
    if (!spelling && terms.length > 1) return { error: `Give ${numeral} its unit too.` };
    const size = units?.get(spelling ?? unit) ?? 1;
    const readings = readingsOf(numeral);
    if (!readings.length || size >= previousSize) return notANumber;
    if (readings.length > 1) doubt = `“${numeral}” could mean ${readings.join(" or ")}. Type the one you mean.`;
    values = values.flatMap((sum) => readings.map((reading) => tidy(sum + reading * size)));
    previousSize = size;
  }
  return { values, doubt };
}

function meaningsOfClock(text) {
  const clock = /^(?:(\d+):)?(\d+):(\d+(?:[.,]\d+)?)(?: ?(?:m|mins?|minutes))?$/.exec(text.replace(/ ?: ?/g, ":"));
  if (!clock) return { error: "Write a time as m:ss or h:mm:ss." };
  const [hours, minutes, seconds] = clock.slice(1).map((part = "0") => readingsOf(part)[0]);
  if (seconds >= 60) return { error: "Seconds must be under 60." };
  if (clock[1] && minutes >= 60) return { error: "Minutes must be under 60 when hours are given." };
  return { values: [hours * 3600 + minutes * 60 + seconds] };
}

/**
 * The one reader of typed numbers. Returns { value } in the base unit, { error } in words, or {} for no text.
 * A rule has: name, min, max, range (the limits in words) and example; optionally units (a unitTable), unit (assumed
 * when none is typed), prefix (a pattern to skip, such as f/) and clock (accept m:ss and h:mm:ss).
 */
export function readQuantity(typed, rule) {
  if (typed.length > MAX_NUMBER_LENGTH) return { error: `That is too long: ${MAX_NUMBER_LENGTH} characters at most.` };
  const plain = plainTyping(typed);
  if (!plain) return {};

  const [, sign, text] = /^([+-]?) ?(.*)$/.exec(rule.prefix ? plain.replace(rule.prefix, "") : plain);
  const { values, doubt, error } = rule.clock && text.includes(":") ? meaningsOfClock(text) : meaningsOf(text, rule);
  if (error) return { error };

  const inRange = values
    .map((value) => (sign === "-" ? 0 - value : value))
    .filter((value) => value >= rule.min && value <= rule.max);
  if (!inRange.length) return { error: `${rule.name} must be between ${rule.range}.` };
  return inRange.length > 1 ? { error: doubt } : { value: inRange[0] };
}

/** A time in seconds. `limits` has name, min, max and range. */
export const readDuration = (text, limits) =>
  readQuantity(text, { units: TIME_UNITS, unit: "s", clock: true, example: "90, 1:30 or 2 min", ...limits });
