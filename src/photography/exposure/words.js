import { roundTo, trimmedText } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";

/** A short time as a shutter would have it: 1/56 s. Null from about a second up. */
export function fractionText(seconds) {
  const divisor = roundTo(1 / seconds, seconds > 0.1 ? 1 : 0);
  return divisor > 1 ? `1/${divisor} s` : null;
}

export const factorText = (factor) => trimmedText(factor, factor < 100 ? 2 : 0);

export function stopsText(stops) {
  const rounded = roundTo(stops, 2);
  return `${rounded} ${rounded > 0 && rounded <= 1 ? "stop" : "stops"}`;
}

/** Stops to the nearest third, without a sign: 1 1/3. */
export function thirdsText(stops) {
  const thirds = roundTo(Math.abs(stops) * 3);
  return [Math.floor(thirds / 3), thirds % 3 && `${thirds % 3}/3`].filter(Boolean).join(" ") || "0";
}

/** A magnification as it is engraved: 1:2, or 3:1. */
export function ratioText(magnification) {
  if (!magnification) return "At infinity";
  return magnification < 1 ? `1:${trimmedText(1 / magnification, 1)}` : `${trimmedText(magnification, 1)}:1`;
}

// Makers give apertures in halves as well as thirds.
const CLICKS = [
  [0, ""],
  [1 / 3, "1/3"],
  [1 / 2, "1/2"],
  [2 / 3, "2/3"],
  [1, ""],
];

/** A film's correction by aperture: "open 1/2 stop, 7.5M". */
export function apertureText({ stops, filtration }) {
  const gapOf = ([part]) => Math.abs((stops % 1) - part);
  const [part, fraction] = CLICKS.reduce((best, click) => (gapOf(click) <= gapOf(best) ? click : best));
  const set = Math.floor(stops) + part;
  const opening = ["open", Math.floor(set), fraction, set > 1 ? "stops" : "stop"].filter(Boolean).join(" ");
  return filtration ? `${opening}, ${filtration.value}` : opening;
}

export const developmentText = (percent) => `Develop ${Math.abs(percent)}% ${percent < 0 ? "less" : "more"}`;

/** Whose figure a film's correction is. */
export function basisText({ maker, basis }) {
  if (!maker) return "Your figure";
  const others = { rule: `${maker}’s rule of thumb`, test: "Bond’s published test", community: "Community estimate" };
  return others[basis] ?? `${maker}’s figure`;
}

function modelText({ silent, table, exponent, thresholdS }) {
  if (silent) return `unknown past ${spelledTime(thresholdS)}`;
  if (table) return "table";
  return `p\u00a0=\u00a0${trimmedText(exponent, 3)}${thresholdS > 1 ? ` past ${spelledTime(thresholdS)}` : ""}`;
}

/** "Ilford’s figure · p = 1.31" */
export const filmSummary = (film) => `${basisText(film)} · ${modelText(film)}`;
