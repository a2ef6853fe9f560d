import { fixedText, plainNumberText, roundTo, trimmedText } from "#utils/numbers";
import { clockText, exposureText } from "#utils/timeText";
import { temperatureText, USUAL_C } from "./temperature";

/** 1+31, or 1+1+100 with a part B. */
export const dilutionText = ({ partA, partB, water }) =>
  (partB ? [partA, partB, water] : [partA, water]).map(plainNumberText).join("+");

export const mlText = (ml) => `${trimmedText(ml, 1)} ml`;

export const mixText = (totalMl, dilution) => `${mlText(totalMl)} at ${dilutionText(dilution)}`;

/** The ml in a syringe, as finely as it is marked, but never rounded to nothing or to a full 1. */
export function syringeText(ml) {
  if (ml < 0.005) return "<0.01";
  return roundTo(ml, 2) < 1 ? fixedText(ml, 2) : fixedText(Math.min(ml, 0.999), 3);
}

export const stepText = (n) => (n ? `N${n < 0 ? "−" : "+"}${trimmedText(Math.abs(n), 2)}` : "N");

export const multiplierText = (factor) => `×${plainNumberText(factor)}`;

/** A clock, but for a fraction of a second, which a clock would round away. */
export const timerText = (seconds) => (seconds > 0 && seconds < 1 ? exposureText(seconds) : clockText(seconds));

/** A stored time for a field, with no fraction of a second lost. */
export const timeFieldText = (seconds) =>
  Number.isInteger(seconds) ? clockText(seconds) : `${plainNumberText(seconds)} s`;

/** A profile's normal time with its temperature, as far as it has them: 8:00 at 20 °C. */
export function normalTimeText({ normalS, normalC }, unit) {
  if (!normalS && !normalC) return null;
  return `${normalS ? timerText(normalS) : "Timed"} at ${temperatureText(normalC ?? USUAL_C, unit)}`;
}
