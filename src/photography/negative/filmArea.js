import { CELLS, cellsOf, covers, FACING_EDGES, flooded, GRID_SIDE, grown, ranked, without } from "./sampleGrid";

// Shares of the brightness of clear film, as the camera encodes it. A fifth is a density of 1.5, more than paper holds.
const OPAQUE = 0.2;
const PALEST_HOLDER = 0.4;
// Light is neither this orange (blue over red), nor this close in brightness to the film beside it.
const MASKED = 0.7;
const CLEAREST_BASE = 0.94;
// How far towards neutral the orange strays over the thin parts of one film.
const MASK_SPREAD = 0.28;
// How far a light table and a lens may fall off towards the corners.
const DIMMEST_LIGHT = 0.7;
// Of 255: what counts as one even tone, and as white.
const EVEN = 6;
const WHITE = 235;

// With no JIT, looking these up for every cell is slow.
const { max, min } = Math;

const EDGES = FACING_EDGES.flat();
const MIDDLE = (CELLS + GRID_SIDE) / 2;
const NOTHING = new Uint8Array(CELLS);

// The frame being judged is in the middle; the edges hold its neighbours, fingers and the room.
const CENTRE_WEIGHTED = NOTHING.map((_, cell) => {
  const [across, down] = [cell % GRID_SIDE, Math.floor(cell / GRID_SIDE)].map((at) =>
    Math.sin((Math.PI * (at + 0.5)) / GRID_SIDE),
  );
  return 1 + 60 * (across * down) ** 2;
});

export const isOrange = ([red, , blue]) => blue < MASKED * red;
const redAndBlueAt = (share, [red, , blue], mask) => [ranked(red, mask)(share), null, ranked(blue, mask)(share)];
const isBroad = (mask) => mask !== NOTHING && covers(mask, CELLS / 16);

/** The brightest even tone, if it ends at a step and is white, runs off the edge, or is bordered by clear film. */
function bareLight(channels) {
  const green = channels[1];
  const top = ranked(green)(0.998);
  const seeds = [];
  for (let cell = 0; cell < CELLS; cell++) if (green[cell] >= top * CLEAREST_BASE) seeds.push(cell);
  const light = flooded(
    seeds,
    (from, to) => Math.abs(green[from] - green[to]) <= EVEN && green[to] > top * DIMMEST_LIGHT,
  );
  if (isOrange(redAndBlueAt(0.5, channels, light))) return NOTHING;

  const blurred = grown(light);
  const border = ranked(green, without(grown(blurred), blurred));
  const rest = without(CENTRE_WEIGHTED, light);
  const rim = ranked(green, without(grown(rest), rest));
  if (border(0.7) >= CLEAREST_BASE * rim(0.5)) return NOTHING;

  const runsOff = isBroad(light) && EDGES.some((cell) => light[cell]);
  const clearest = () => ranked(green, without(CENTRE_WEIGHTED, blurred))(0.98);
  return top >= WHITE || runsOff || border(0.7) >= CLEAREST_BASE * clearest() ? blurred : NOTHING;
}

/** Holes too small or too blurred to show an even tone: brighter than any broad area, or paler than an orange mask. */
function glints(channels, area) {
  const [red, green, blue] = channels;
  const broad = new Uint8Array(CELLS);
  for (let cell = GRID_SIDE; cell < CELLS - GRID_SIDE; cell++) {
    const across = min(green[cell - 1], green[cell + 1], green[cell + 2]);
    const down = min(green[cell - GRID_SIDE], green[cell + GRID_SIDE]);
    broad[cell] = min(green[cell], max(across, down));
  }
  const limit = ranked(broad, area)(0.997) / CLEAREST_BASE;
  const thin = redAndBlueAt(0.9, channels, area);
  const palest = isOrange(thin) ? 1 - (1 - thin[2] / thin[0]) * (1 - MASK_SPREAD) : Infinity;
  const found = new Uint8Array(CELLS);
  for (let cell = 0; cell < CELLS; cell++) {
    if (green[cell] > limit || (red[cell] > thin[0] && blue[cell] > palest * red[cell])) found[cell] = 1;
  }
  return found;
}

/** What reaches in from outside and is too dark to be a picture, or is an even, dark tone along two facing edges. */
function holder(channels, area, light) {
  const [red, green, blue] = channels;
  const tone = new Uint8Array(CELLS);
  for (let cell = 0; cell < CELLS; cell++) tone[cell] = max(red[cell], green[cell], blue[cell]);
  const percentile = ranked(tone, area);
  const [opaque, dark] = [OPAQUE, PALEST_HOLDER].map((share) => share * percentile(0.99));
  const under = (limit, cells) => cells.filter((cell) => tone[cell] <= limit);
  // A holder that lies on the light table need not reach the edge, but is most of what borders the light.
  const besideLight = isBroad(light) ? cellsOf(without(grown(light), light)) : [];
  const outskirts = under(opaque, besideLight).length > besideLight.length / 2 ? EDGES.concat(besideLight) : EDGES;

  const sides = FACING_EDGES.map((edges) => under(dark, edges)).filter(({ length }) => length > 1.8 * GRID_SIDE);
  if (sides.length) {
    const even = (from, to) => tone[to] <= dark && Math.abs(tone[from] - tone[to]) <= EVEN / 2;
    const pale = flooded(under(opaque, outskirts).concat(...sides), (from, to) => tone[to] <= opaque || even(from, to));
    // Sky, snow and fog are even and dark too, but they are orange, or reach the middle.
    if (!pale[MIDDLE] && !isOrange(redAndBlueAt(0.5, channels, pale))) return pale;
  }
  const darkerThan = (limit) => flooded(under(limit, outskirts), (_, to) => tone[to] <= limit);
  const black = darkerThan(opaque);
  // The same goes for a very dense negative, of which only the darkest tone can be spared.
  return black[MIDDLE] ? darkerThan(min(opaque, percentile(0.005) + EVEN)) : black;
}

/** How much each cell of a sample says about the film: nothing where it shows a holder, a hole or the light table. */
export function filmArea(channels) {
  const light = bareLight(channels);
  const unlit = without(CENTRE_WEIGHTED, light);
  const dull = without(unlit, glints(channels, unlit));
  // Holes come with bare light or a band of clear film. With neither, the glints are the picture's own small shadows.
  const green = ranked(channels[1], dull);
  const area = isBroad(light) || green(0.96) > CLEAREST_BASE * green(0.99) ? dull : unlit;
  return without(area, grown(grown(holder(channels, area, light))));
}
