import { clamp } from "#utils/numbers";
import { CELLS, ranked } from "./sampleGrid";

// A density here runs from 0 at a channel's clear end to 1 at its dense end, so a grey has the same in all three.
// A tint is how far a colour is from that: `warm` is red less blue, and `pink` is their average less green.

// Of 255: what a camera's encoding and its flare leave in a black.
const FLARE = 12;
// Every third cell, which on this grid makes diagonals.
const STRIDE = 3;
// Each end takes the tint of the cells nearest to it in all three channels, which no one strong colour is.
// The lightest thing in a scene is less surely white than the darkest is black.
const BLACK = { from: 0.8, sharpness: 96, trust: 1 };
const WHITE = { from: 0.6, sharpness: 32, trust: 0.5 };
// Grey is looked for twice, each time at a `rank` of the tints near the last answer. One `reach` away, a cell counts a
// quarter. More of the world is warm than cool, and more is green than pink, so the first ranks are not the middle.
// The second search settles on any grey things that lie close by.
const SEARCHES = [
  { reach: { warm: 0.11, pink: 0.12 }, rank: { warm: 0.26, pink: 0.67 } },
  { reach: { warm: 0.035, pink: 0.14 }, rank: { warm: 0.5, pink: 0.5 } },
];
// More than this is the scene's own colour.
const MOST_TINT = { warm: 0.1, pink: 0.07 };
const NO_TINT = 128;

function densityScale(clear, dense) {
  const range = Math.log((clear + FLARE) / (dense + FLARE));
  const densityOf = (value) => Math.log((clear + FLARE) / (value + FLARE)) / range;
  const densities = new Float32Array(256);
  for (let value = 0; value < 256; value++) densities[value] = densityOf(value);
  return { densities, densityOf, valueAt: (density) => (clear + FLARE) * Math.exp(-density * range) - FLARE };
}

function endTint({ from, sharpness, trust }) {
  // It starts with some greys, so that the first cell to come near makes no jump.
  let [weights, warms, pinks] = [100 * from ** sharpness, 0, 0];
  return {
    add(nearness, warm, pink) {
      const weight = clamp(nearness, 0, 1) ** sharpness;
      weights += weight;
      warms += weight * warm;
      pinks += weight * pink;
    },
    average: () => ({ warm: (trust * warms) / weights, pink: (trust * pinks) / weights }),
  };
}

/** The tints of the two ends, and the cells between them, each with its density and the tint that the ends leave. */
function tintsOf([reds, greens, blues], area, scales) {
  const [ofRed, ofGreen, ofBlue] = scales.map(({ densities }) => densities);
  const [blacks, whites] = [BLACK, WHITE].map(endTint);
  const cells = [];
  for (let cell = 0; cell < CELLS; cell += STRIDE) {
    if (!area[cell]) continue;
    const red = ofRed[reds[cell]];
    const green = ofGreen[greens[cell]];
    const blue = ofBlue[blues[cell]];
    const density = (red + green + blue) / 3;
    const warm = red - blue;
    const pink = (red + blue) / 2 - green;
    if (1 - density > BLACK.from) blacks.add(1 - Math.max(red, green, blue), warm, pink);
    if (density > WHITE.from) whites.add(Math.min(red, green, blue), warm, pink);
    if (density > 0 && density < 1) cells.push({ density, warm, pink });
  }
  const [black, white] = [blacks.average(), whites.average()];
  for (const cell of cells) {
    cell.warm -= black.warm + (white.warm - black.warm) * cell.density;
    cell.pink -= black.pink + (white.pink - black.pink) * cell.density;
  }
  return { black, white, cells };
}

/** The tint that the near-greys among these cells share, with the mid-tones counting most. */
function greyTint(cells) {
  // The spare place holds a grey, which answers when there are no cells.
  const [warms, pinks] = [0, 1].map(() => new Uint8ClampedArray(cells.length + 1).fill(NO_TINT));
  const weights = new Uint16Array(cells.length + 1).fill(1);
  let grey = { warm: 0, pink: 0 };
  for (const { reach, rank } of SEARCHES) {
    for (let at = 0; at < cells.length; at++) {
      const { density, warm, pink } = cells[at];
      const across = (warm - grey.warm) / reach.warm;
      const along = (pink - grey.pink) / reach.pink;
      const distance = 1 + across * across + along * along;
      warms[at] = NO_TINT + 255 * warm;
      pinks[at] = NO_TINT + 255 * pink;
      weights[at] = (0xffff * density * (1 - density)) / (distance * distance);
    }
    const tintAt = (share, values) => (ranked(values, weights)(share) - NO_TINT) / 255;
    grey = { warm: tintAt(rank.warm, warms), pink: tintAt(rank.pink, pinks) };
  }
  return grey;
}

/** Levels (see levels.js) that are neutral at black, middle grey and white. Green's stay as they are given. */
export function balanced(channels, area, { clear, greenMid, dense }) {
  const scales = clear.map((value, channel) => densityScale(value, dense[channel]));
  const { black, white, cells } = tintsOf(channels, area, scales);
  function colourAt(density, added) {
    const [warm, pink] = ["warm", "pink"].map((axis) => {
      const own = clamp(added?.[axis] ?? 0, -MOST_TINT[axis], MOST_TINT[axis]);
      return black[axis] + (white[axis] - black[axis]) * density + own;
    });
    return [pink + warm / 2, 0, pink - warm / 2].map((shift, channel) => scales[channel].valueAt(density + shift));
  }
  return { clear: colourAt(0), mid: colourAt(scales[1].densityOf(greenMid), greyTint(cells)), dense: colourAt(1) };
}
