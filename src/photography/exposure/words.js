import { roundTo, trimmedText } from "#utils/numbers";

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
