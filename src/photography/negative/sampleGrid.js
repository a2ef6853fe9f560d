// A sample is a square grid of cells from the camera's picture, as RGBA bytes, top row first. A mask has one weight for
// each cell. These run several times a second with no JIT, hence the plain loops.

export const GRID_SIDE = 64;
export const CELLS = GRID_SIDE * GRID_SIDE;
const EVERY_CELL = new Uint8Array(CELLS).fill(1);

/** A sample's red, green and blue, each as one value for each cell. */
export function channelsOf(sample) {
  const [red, green, blue] = [0, 1, 2].map(() => new Uint8Array(CELLS));
  for (let cell = 0, at = 0; cell < CELLS; cell++, at += 4) {
    red[cell] = sample[at];
    green[cell] = sample[at + 1];
    blue[cell] = sample[at + 2];
  }
  return [red, green, blue];
}

/** Returns percentile(share) of the values, each counted by its weight in `mask`. With no weight at all, it gives 0. */
export function ranked(values, mask = EVERY_CELL) {
  const counts = new Uint32Array(256);
  for (let cell = values.length - 1; cell >= 0; cell--) counts[values[cell]] += mask[cell];
  for (let value = 1; value < 256; value++) counts[value] += counts[value - 1];
  return (share) => {
    let value = 0;
    for (let step = 128; step; step >>= 1) if (counts[value + step - 1] < share * counts[255]) value += step;
    return value;
  };
}

/** For each of some percentile functions, its average over these shares. That is steadier, and finer, than any one. */
export const averageAt = (shares, percentiles) =>
  percentiles.map((percentile) => shares.reduce((sum, share) => sum + percentile(share), 0) / shares.length);

export function cellsOf(mask) {
  const cells = [];
  for (let cell = 0; cell < CELLS; cell++) if (mask[cell]) cells.push(cell);
  return cells;
}

/** Whether a mask has at least this many cells. */
export function covers(mask, fewest) {
  let count = 0;
  for (let cell = 0; cell < CELLS && count < fewest; cell++) if (mask[cell]) count++;
  return count === fewest;
}

const line = (first, step) => Array.from({ length: GRID_SIDE }, (_, at) => first + at * step);

/** The cells of the top and bottom edges, and those of the left and right. */
export const FACING_EDGES = [
  [...line(0, 1), ...line(CELLS - GRID_SIDE, 1)],
  [...line(0, GRID_SIDE), ...line(GRID_SIDE - 1, GRID_SIDE)],
];

/** The mask of all that can be reached from `seeds`, by steps that joins(from, to) allows. */
export function flooded(seeds, joins) {
  const mask = new Uint8Array(CELLS);
  const waiting = [...seeds];
  for (const seed of seeds) mask[seed] = 1;
  function step(from, to) {
    if (mask[to] || !joins(from, to)) return;
    mask[to] = 1;
    waiting.push(to);
  }
  while (waiting.length) {
    const cell = waiting.pop();
    if (cell % GRID_SIDE) step(cell, cell - 1);
    if ((cell + 1) % GRID_SIDE) step(cell, cell + 1);
    if (cell >= GRID_SIDE) step(cell, cell - GRID_SIDE);
    if (cell < CELLS - GRID_SIDE) step(cell, cell + GRID_SIDE);
  }
  return mask;
}

/** A mask, one cell larger all round. */
export function grown(mask) {
  const larger = mask.slice();
  for (let cell = 0; cell < CELLS; cell++) {
    if (!mask[cell]) continue;
    if (cell % GRID_SIDE) larger[cell - 1] = 1;
    if ((cell + 1) % GRID_SIDE) larger[cell + 1] = 1;
    if (cell >= GRID_SIDE) larger[cell - GRID_SIDE] = 1;
    if (cell < CELLS - GRID_SIDE) larger[cell + GRID_SIDE] = 1;
  }
  return larger;
}

/** The weights of `mask` that `other` does not cover. */
export function without(mask, other) {
  const rest = mask.slice();
  for (let cell = 0; cell < CELLS; cell++) if (other[cell]) rest[cell] = 0;
  return rest;
}
