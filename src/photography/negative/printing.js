import { bent, channelMatrix, lumaOf } from "#utils/colourMatrix";
import { clamp } from "#utils/numbers";
import { isOrange } from "./filmArea";
import { FEWEST_STEPS, unbent } from "./levels";
import { averageAt, channelsOf, ranked } from "./sampleGrid";

// A curve prints one channel: the camera's value falls from `black` through a `range`, and that share is given a `bend`.

// The upper limit must stay under the gain of the darkest brightness.
const BENDS = [-12, 0.5];
const DISPLAY_GAMMA = 2.2;
// Most of a spot, but not its dust or whatever it overlaps.
const SPOT_SHARES = Array.from({ length: 21 }, (_, step) => 0.25 + step / 40);
// Bare light is burnt out, or this much brighter than an orange mask.
const BURNT_OUT = 250;
const BRIGHTEST_MASK = 1.2;
// Tones from 0 to 1. Clear film looks black even when the levels are astray, and a darker grey is mostly grain.
const PALEST_BASE = 0.25;
const DARKEST_GREY = 0.12;
// Shares of a curve's range. Past the second lies the holder.
const THINNEST_GREY = 0.05;
const DENSEST_GREY = 1.1;
const WHITEST_GREY = 0.99;

const shareOf = ({ black, range }, value) => (black - value) / range;
const sharesOf = (curves, colour) => curves.map((curve, channel) => shareOf(curve, colour[channel]));
const toneOf = (curves, shares) => lumaOf(curves.map(({ bend }, channel) => bent(clamp(shares[channel], 0, 1), bend)));

/** The bend that prints this share as this tone, or as near as one can. */
const bendThrough = (share, tone) => (share < 1 ? clamp((1 - share / tone) / (1 - share), ...BENDS) : BENDS[0]);

const curvesOf = ({ clear, mid, dense }, base) =>
  (base ?? clear).map((black, channel) => {
    const ends = { black, range: Math.max(black - dense[channel], FEWEST_STEPS) };
    return { ...ends, bend: bendThrough(shareOf(ends, mid[channel]), 0.5) };
  });

/** Curves that print `grey` neutral, and as light as before. A dark one moves the mid-tones, and a light one white. */
function neutralAt(grey, curves) {
  // The frame in view may have changed since, and may not reach that grey.
  const seen = sharesOf(curves, grey).map((share) => Math.max(share, THINNEST_GREY));
  const shares = seen.map((share) => share / Math.max(1, lumaOf(seen) / DENSEST_GREY));
  const tone = Math.min(toneOf(curves, shares), WHITEST_GREY);
  return curves.map((curve, channel) => {
    const bend = bendThrough(tone * unbent(tone, curve.bend) + (1 - tone) * shares[channel], tone);
    return { black: curve.black, range: (curve.range * shares[channel]) / unbent(tone, bend), bend };
  });
}

/** The curve whose tones are all `gain` times this one's. */
const brightened = ({ black, range, bend }, gain) => ({
  black,
  range: (range * (1 - bend)) / (gain - bend),
  bend: bend / gain,
});

/** The colour (see colourMatrix.js) that prints a negative. A picked `base` prints black, and a `grey` neutral. */
export function printColour(levels, { base, grey, mono, stops }) {
  const levelled = curvesOf(levels, base);
  const curves = (grey ? neutralAt(grey, levelled) : levelled).map((curve) =>
    brightened(curve, 2 ** (stops / DISPLAY_GAMMA)),
  );
  const gains = curves.map(({ range }) => -255 / range);
  const offsets = curves.map(({ black, range }) => black / range);
  const bends = curves.map(({ bend }) => bend);
  return { matrix: channelMatrix({ gains, offsets, mono }), bends: mono ? bends.map(() => lumaOf(bends)) : bends };
}

/** The `colour` of a small sample, and its `uses`: any of "base" and "grey". With none, `problem` says why. */
export function readSpot(sample, levels, mono) {
  const colour = averageAt(
    SPOT_SHARES,
    channelsOf(sample).map((values) => ranked(values)),
  );
  const seen = lumaOf(colour);
  const lacksMask = isOrange(levels.clear) && !isOrange(colour) && seen > BRIGHTEST_MASK * lumaOf(levels.clear);
  if (seen > BURNT_OUT || lacksMask) return { uses: [], problem: "That is bare light, not film" };

  const curves = curvesOf(levels);
  const shares = sharesOf(curves, colour);
  const tone = toneOf(curves, shares);
  const fits = { base: tone <= PALEST_BASE, grey: !mono && tone >= DARKEST_GREY && lumaOf(shares) <= DENSEST_GREY };
  const uses = Object.keys(fits).filter((use) => fits[use]);
  if (uses.length) return { colour, uses };
  return { uses, problem: mono ? "That is not clear film" : "That is too white to read" };
}
