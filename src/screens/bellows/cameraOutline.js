// A monorail camera from the side, in points, with the film at the left.

export const FILM_X = 12;
export const AXIS_Y = 62;
export const RAIL_Y = 108;

const LENS_ROOM = 40;
// In focal lengths: a little past life size, unless the bellows need more.
const SHORTEST_RAIL = 2.1;
const CLOSED_WIDTH = 26;
const FOLDS = 22;
const FOLD_DEPTH = 5;
const HALF_HEIGHTS = { rear: 35, front: 22 };
const LABEL_WIDTH = 26;

const polygon = (points) => `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`;

/** The band between creases, each [x, half height], mirrored about the lens axis. */
const band = (creases) =>
  polygon([
    ...creases.map(([x, half]) => [x, AXIS_Y - half]),
    ...creases.map(([x, half]) => [x, AXIS_Y + half]).reverse(),
  ]);

/** The outline of tapered bellows, and the faces of its pleats that are in shade. */
export function pleatsBetween(rearX, frontX) {
  const { rear, front } = HALF_HEIGHTS;
  const creases = Array.from({ length: FOLDS + 1 }, (_, fold) => [
    rearX + ((frontX - rearX) * fold) / FOLDS,
    rear + ((front - rear) * fold) / FOLDS - (fold % 2 ? 0 : FOLD_DEPTH),
  ]);
  const shade = creases.map((_, fold) => (fold % 2 ? band(creases.slice(fold, fold + 2)) : "")).join("");
  return { outline: band(creases), shade };
}

/** Where the lens stands at `ratio` focal lengths, and a scale on the rail in thirds of a stop, where it has room. */
export function railFor(width, ratio, pupilRatio = 1) {
  const focalWidth = (width - FILM_X - LENS_ROOM) / Math.max(SHORTEST_RAIL, ratio);
  const xAt = (thirds) => FILM_X + focalWidth * (1 + pupilRatio * (2 ** (thirds / 6) - 1));
  const marks = [];
  for (let thirds = 0; xAt(thirds) < width - LABEL_WIDTH / 2 && focalWidth > 0; thirds++) {
    if (xAt(thirds + 3) - xAt(thirds) >= LABEL_WIDTH) marks.push({ x: xAt(thirds), stops: thirds / 3 });
  }
  return { lensX: FILM_X + Math.max(CLOSED_WIDTH, focalWidth * ratio), infinityX: xAt(0), marks };
}
