// A colour is { matrix, bend }, and is all that the live view and the saved photo do to a pixel. The matrix is Skia's:
// four rows (red, green, blue, alpha) of four weights and an offset, on a scale of 0 to 1. A bend comes before it.

/** Spreads the dark end of a value from 0 to 1: not at all with a bend of 0, and ever more towards 1. */
export const bent = (value, bend) => value / (1 - bend + bend * value);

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

export const UNCHANGED = { matrix: channelMatrix({}), bend: 0 };
export const MONO = { matrix: channelMatrix({ mono: true }), bend: 0 };
