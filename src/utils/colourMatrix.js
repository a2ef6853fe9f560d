// A colour is { matrix, bends }, and is all that the live view and the saved photo do to a pixel. The matrix comes first:
// four rows (red, green, blue, alpha) of four weights and an offset, on a scale of 0 to 1. Red, green and blue are then
// held to that scale and, if there are bends, each is bent by its own.

/** Leaves 0 and 1 alone. What lies between is darkened by a bend under 0, and lightened by one from 0 to 1. */
export const bent = (value, bend) => value / (1 - bend + bend * value);
export const UNBENT = [0, 0, 0];

/** For each of red, green and blue: its three weights and its offset, for an opaque pixel. */
export const rowsOf = (matrix) =>
  [0, 5, 10].map((row) => [matrix[row], matrix[row + 1], matrix[row + 2], matrix[row + 3] + matrix[row + 4]]);

const ALPHA_ROW = [0, 0, 0, 1, 0];
// Rec. 709's weights.
const LUMA = [0.2126, 0.7152, 0.0722];

export const lumaOf = (channels) => LUMA.reduce((sum, weight, channel) => sum + weight * channels[channel], 0);

/** Multiplies red, green and blue by their `gains` and adds their `offsets`. With `mono`, mixes them to one grey. */
export function channelMatrix({ gains = [1, 1, 1], offsets = [0, 0, 0], mono }) {
  const rowOf = (weights, offset) => [...gains.map((gain, channel) => gain * weights[channel]), 0, offset];
  const own = (row) => [0, 1, 2].map((channel) => Number(channel === row));
  return [
    ...offsets.flatMap((offset, row) => (mono ? rowOf(LUMA, lumaOf(offsets)) : rowOf(own(row), offset))),
    ...ALPHA_ROW,
  ];
}

export const UNCHANGED = { matrix: channelMatrix({}) };
export const MONO = { matrix: channelMatrix({ mono: true }) };
