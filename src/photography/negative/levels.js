import { bent, channelMatrix, lumaOf } from "#utils/colourMatrix";
import { clamp } from "#utils/numbers";
import { filmArea, isOrange } from "./filmArea";
import { cellsOf, channelsOf, colourAt, ranked } from "./sampleGrid";

// Levels are { clear, dense, bend }: the red, green and blue (0 to 255) that print as black, those that print as white,
// and how far the tones between are bent, since film crowds its highlights together.

export const PLAIN_INVERSION = { clear: [255, 255, 255], dense: [0, 0, 0], bend: 0 };

// Each end is the average of a few percentiles, which shake moves less than it does one.
const END_SHARES = [
  [0.005, 0.01, 0.015, 0.025],
  [0.993, 0.996, 0.998],
];
const FEWEST_CELLS = 40;
// As a share of the clear end. A flatter negative prints flat, and not as grain stretched from black to white.
const NARROWEST_RANGE = 0.3;
// Flatter still, with no mask, it is the light table or the holder.
const BLANK_RANGE = 0.1;
const FEWEST_STEPS = 8;
// Beyond this, one step of the camera's 255 would show as a band in the highlights.
const MOST_BEND = 0.96;
// A dense end under this share of the clear one always needs some bend, however dark the scene: up to this much.
const LONG_RANGE = { from: 0.42, bend: 0.8 };
const MID_GREY = 0.47;
// Tones under this are the film's edge or empty shadow, which say nothing of how light a picture is.
const EMPTY_TONE = 0.08;
const TONE_SHARES = Array.from({ length: 40 }, (_, step) => (step + 0.5) / 40);
// A tapped base lies at least this far from the dense end to the clear, and is not bare light.
const DARKEST_BASE = 0.6;
const BRIGHTEST_MASK = 1.2;
const BURNT_OUT = 250;
const DISPLAY_GAMMA = 2.2;

const toneOf = (value, clear, dense, bend) =>
  (bent(clear / 255, bend) - bent(value / 255, bend)) / (bent(clear / 255, bend) - bent(dense / 255, bend));

/** The least bend that brings the average tone down to middle grey. */
function bendFor(percentile, clear, dense) {
  const values = TONE_SHARES.map(percentile);
  // Fading in, so that the answer does not jump as the film's edge crosses the line.
  const weights = values.map((value) => clamp(toneOf(value, clear, dense, 0) / EMPTY_TONE - 1, 0, 1));
  const excess = (bend) =>
    values.reduce((sum, value, at) => sum + weights[at] * (toneOf(value, clear, dense, bend) - MID_GREY), 0);
  let bend = LONG_RANGE.bend * Math.max(0, 1 - dense / clear / LONG_RANGE.from);
  for (let step = (MOST_BEND - bend) / 2; step > 0.002; step /= 2) if (excess(bend + step) > 0) bend += step;
  return bend;
}

/** The levels of the film in a sample (see sampleGrid.js), or null if it shows none. */
export function measureLevels(sample) {
  const channels = channelsOf(sample);
  const area = filmArea(channels);
  if (cellsOf(area).length < FEWEST_CELLS) return null;
  const percentiles = channels.map((values) => ranked(values, area));
  const [lows, highs] = END_SHARES.map((shares) =>
    percentiles.map((percentile) => shares.reduce((sum, share) => sum + percentile(share), 0) / shares.length),
  );
  const blank = lumaOf(highs) - lumaOf(lows) < Math.max(FEWEST_STEPS, BLANK_RANGE * lumaOf(highs));
  if (blank && !isOrange(highs)) return null;

  const margins = highs.map((high, channel) => Math.max(0, NARROWEST_RANGE * high - (high - lows[channel])) / 2);
  const dense = lows.map((low, channel) => low - margins[channel]);
  const clear = highs.map((high, channel) => Math.max(high + margins[channel], dense[channel] + FEWEST_STEPS));
  return { clear, dense, bend: bendFor(percentiles[1], clear[1], dense[1]) };
}

/** The colour of a sample of clear film as `value`, or an `error` if it is too dense or too bright to be that. */
export function readBase(sample, { clear, dense }) {
  const value = colourAt(0.5, channelsOf(sample));
  const [seen, clearest, densest] = [value, clear, dense].map(lumaOf);
  const lacksMask = isOrange(clear) && !isOrange(value) && seen > BRIGHTEST_MASK * clearest;
  if (seen > BURNT_OUT || lacksMask) return { error: "That is bare light, not film." };
  if (seen < densest + DARKEST_BASE * (clearest - densest)) return { error: "That is not clear film." };
  return { value };
}

/** The colour (see colourMatrix.js) that prints a negative. A `base` replaces the clear end; `stops` brighten it. */
export function printColour({ clear, dense, bend }, { base, mono, stops }) {
  const gain = 2 ** (stops / DISPLAY_GAMMA);
  const curves = (base ?? clear).map((value, channel) => {
    const black = Math.max(value, FEWEST_STEPS) / 255;
    const white = Math.min(dense[channel] / 255, black - FEWEST_STEPS / 255);
    const after = (bend * (white - black)) / (1 - bend + bend * white);
    const slope = (gain - after) / (1 - after) / (white - black);
    return { slope, offset: -slope * black, after: after / gain };
  });
  const [gains, offsets, bends] = ["slope", "offset", "after"].map((part) => curves.map((curve) => curve[part]));
  return { matrix: channelMatrix({ gains, offsets, mono }), bends: mono ? bends.map(() => bends[1]) : bends };
}
