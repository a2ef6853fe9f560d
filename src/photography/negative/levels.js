import { bent, lumaOf } from "#utils/colourMatrix";
import { clamp } from "#utils/numbers";
import { balanced } from "./balance";
import { filmArea, isOrange } from "./filmArea";
import { averageAt, channelsOf, covers, ranked } from "./sampleGrid";

// Levels are { clear, mid, dense }: the camera's red, green and blue (0 to 255) that print as black, as middle grey and
// as white.

export const PLAIN_INVERSION = { clear: [255, 255, 255], mid: [127.5, 127.5, 127.5], dense: [0, 0, 0] };
export const FEWEST_STEPS = 8;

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
// Beyond this, one step of the camera's 255 would show as a band in the highlights.
const MOST_BEND = 0.97;
// A dense end under this share of the clear one always needs some bend, however dark the scene: up to this much.
const LONG_RANGE = { from: 0.42, bend: 0.8 };
const MID_GREY = 0.47;
// Tones under this are the film's edge or empty shadow, which say nothing of how light a picture is.
const EMPTY_TONE = 0.08;
const TONE_SHARES = Array.from({ length: 40 }, (_, step) => (step + 0.5) / 40);

/** The value that this bend turns into the given one. */
export const unbent = (value, bend) => bent(value, bend / (bend - 1));

/**
 * The value that prints half way from black to white. Film crowds its highlights together, so values are bent, by the
 * least that brings the average tone down to middle grey.
 */
function midValue(percentile, clear, dense) {
  const values = TONE_SHARES.map(percentile);
  const endsAt = (bend) => [bent(clear / 255, bend), bent(dense / 255, bend)];
  function tonesAt(bend) {
    const [black, white] = endsAt(bend);
    return values.map((value) => (black - bent(value / 255, bend)) / (black - white));
  }
  // Fading in, so that the answer does not jump as the film's edge crosses the line.
  const weights = tonesAt(0).map((tone) => clamp(tone / EMPTY_TONE - 1, 0, 1));
  const excess = (bend) => tonesAt(bend).reduce((sum, tone, at) => sum + weights[at] * (tone - MID_GREY), 0);
  let bend = LONG_RANGE.bend * Math.max(0, 1 - dense / clear / LONG_RANGE.from);
  for (let step = (MOST_BEND - bend) / 2; step > 0.002; step /= 2) if (excess(bend + step) > 0) bend += step;
  const [black, white] = endsAt(bend);
  return 255 * unbent((black + white) / 2, bend);
}

/** The levels of the film in a sample (see sampleGrid.js), or null if it shows none. A `base` is its clear end. */
export function measureLevels(sample, base) {
  const channels = channelsOf(sample);
  const area = filmArea(channels);
  if (!covers(area, FEWEST_CELLS)) return null;
  const percentiles = channels.map((values) => ranked(values, area));
  const [lows, highs] = END_SHARES.map((shares) => averageAt(shares, percentiles));
  const blank = lumaOf(highs) - lumaOf(lows) < Math.max(FEWEST_STEPS, BLANK_RANGE * lumaOf(highs));
  if (blank && !isOrange(highs)) return null;

  const margins = highs.map((high, channel) => Math.max(0, NARROWEST_RANGE * high - (high - lows[channel])) / 2);
  const clear = highs.map((high, channel) => Math.max(base?.[channel] ?? high + margins[channel], FEWEST_STEPS));
  const dense = lows.map((low, channel) => clamp(low - margins[channel], 0, clear[channel] - FEWEST_STEPS));
  return balanced(channels, area, { clear, greenMid: midValue(percentiles[1], clear[1], dense[1]), dense });
}
