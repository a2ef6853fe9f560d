import { roundTo } from "#utils/numbers";
import { readDuration } from "#utils/readQuantity";
import { clockText } from "#utils/timeText";
import { DRAIN_LIMITS, EXPOSURE_LIMITS, INTERVAL_LIMITS, PAUSE_LIMITS, STEP_LIMITS } from "./records";

// Film stays in a bath for minutes, so a bare number under this may not mean seconds.
const SURELY_SECONDS = 30;

function readWholeSeconds(text, rule) {
  const reading = readDuration(text, { range: "1 s and 99:59:59", example: "10 s, 1:30 or 2 min", ...rule });
  return reading.value ? { value: roundTo(reading.value) } : reading;
}

export const readExposureTime = (text) =>
  readDuration(text, { ...EXPOSURE_LIMITS, name: "The time", range: "0.001 s and 99:59:59" });

export function readStepTime(text) {
  const rule = { ...STEP_LIMITS, name: "The time" };
  const reading = readWholeSeconds(text, rule);
  // Only a number with no unit or colon reads as more with "min" after it.
  const asMinutes = readWholeSeconds(`${text} min`, rule).value;
  if (!(reading.value < SURELY_SECONDS && asMinutes > reading.value)) return reading;
  const offers = [`${roundTo(asMinutes / 60, 2)} min`, `${reading.value} s`].map((title) => ({ title, text: title }));
  return { error: "Is that minutes or seconds?", offers };
}

export const readPause = (text) =>
  readWholeSeconds(text, { ...PAUSE_LIMITS, name: "The pause", range: "5 s and 10 min" });

export const readDrain = (text) =>
  readWholeSeconds(text, { ...DRAIN_LIMITS, name: "The warning", range: "5 and 60 s", example: "10 or 15 s" });

export const readAgitation = (text) => readWholeSeconds(text, { ...STEP_LIMITS, name: "Agitation" });

export const readInterval = (text) =>
  readWholeSeconds(text, { ...INTERVAL_LIMITS, name: "The interval", range: "5 s and 99:59:59" });

// A repeated agitation needs both its length and its interval.

export const repeatConflict = ({ forS, everyS }) => (everyS && !forS ? "Say how long, or empty both." : undefined);

export function intervalConflict({ forS, everyS }) {
  if (forS && !everyS) return "Say how often, or empty both.";
  return everyS <= forS ? "This must be longer than the agitation." : undefined;
}

/** A time as text that every reader here takes back unchanged. */
export function fieldText(seconds) {
  if (!seconds) return "";
  // A fourth decimal keeps 1.125 from being read as thousands.
  return seconds >= 60 && Number.isInteger(seconds)
    ? clockText(seconds)
    : `${String(seconds).replace(/\.\d{3}$/, "$&0")} s`;
}

/** An address's time as a field's text. A plain number there is always seconds. */
export const addressText = (text) => (/^\d+(\.\d+)?$/.test(text) && fieldText(roundTo(Number(text), 5))) || text;
