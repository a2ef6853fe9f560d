import { channelMatrix, lumaOf, MONO } from "#utils/colourMatrix";

// The shares of red, green and blue that each filter passes. They are model-recalled estimates, not measurements.
const PASSES = {
  yellow: [1, 0.7, 0],
  orange: [1, 0.25, 0],
  red: [1, 0.02, 0],
  green: [0.15, 1, 0.1],
};

/** Mono through a filter, or through none. A grey keeps its tone, as it does once the filter's factor is given. */
export function monoThrough(filter) {
  if (!filter) return MONO;
  const gains = PASSES[filter].map((share) => share / lumaOf(PASSES[filter]));
  return { ...MONO, matrix: channelMatrix({ gains, mono: true }) };
}
