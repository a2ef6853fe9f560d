import { equivalentFocal } from "#photography/optics/conversion";
import { clamp } from "#utils/numbers";
import { fillOf, scaled, turned } from "./fields";

// A frame is a field (see fields.js) with the place of its centre: `x` to the right of the camera's axis and `y` below
// it. The same box also serves in millimetres on the film, and in points from the middle of the stage.

// How much of the stage the frames take. The rest shows what lies just outside them.
const FRAME_FILL = 0.88;

/** A point after clockwise quarter turns about the axis, or anticlockwise ones if they are negative. */
export const turnedPoint = ({ x, y }, turns) =>
  [
    { x, y },
    { x: -y, y: x },
    { x: -x, y: -y },
    { x: y, y: -x },
  ].at(turns);

export const turnedBox = (box, turns) => ({ ...(turns % 2 ? turned(box) : box), ...turnedPoint(box, turns) });

const scaledBox = (box, scale) => ({ ...box, ...scaled(box, scale), x: box.x * scale, y: box.y * scale });

/** The film in the lens's image, in mm and the right way up. */
export function filmOf({ widthMm, heightMm }, portrait, { riseMm, shiftMm }) {
  const sides = { width: widthMm, height: heightMm };
  return { ...(portrait ? turned(sides) : sides), x: shiftMm, y: -riseMm };
}

/** What a lens puts on that film, as it lies on a screen that is held `turns` from upright. */
export const frameOf = (film, focalMm, turns) => turnedBox(scaledBox(film, 1 / focalMm), turns);

/** The centred field that a camera needs in order to hold all these frames. */
export const reachOf = (frames) => ({
  width: Math.max(...frames.map(({ x, width }) => 2 * Math.abs(x) + width)),
  height: Math.max(...frames.map(({ y, height }) => 2 * Math.abs(y) + height)),
});

const edgesOf = ({ x, y, width, height }) => [x - width / 2, y - height / 2, x + width / 2, y + height / 2];

const boxOf = ([left, top, right, bottom]) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
  width: right - left,
  height: bottom - top,
});

/** The smallest box around these. */
export const boundsOf = (boxes) =>
  boxOf([Math.min, Math.min, Math.max, Math.max].map((most, edge) => most(...boxes.map((box) => edgesOf(box)[edge]))));

/** The part of a frame that a camera sees. `cut` says whether it lost its left, top, right and bottom edges. */
export function clipped(frame, { width, height }) {
  const edges = edgesOf(frame);
  const kept = [width, height, width, height].map((side, edge) => clamp(edges[edge], -side / 2, side / 2));
  return { ...boxOf(kept), cut: edges.map((at, edge) => at !== kept[edge]) };
}

/** The part of a camera's picture that a frame takes in, in shares of that picture from its top left. */
export function framedShare(frame, camera) {
  const { x, y, width, height } = clipped(frame, camera);
  return {
    x: 0.5 + x / camera.width,
    y: 0.5 + y / camera.height,
    width: width / camera.width,
    height: height / camera.height,
  };
}

/** For a frame that a camera cannot hold: the shares of its sides that are seen, and their 35 mm equivalent. */
export function partSeen(frame, camera, turns) {
  const seen = clipped(frame, camera);
  if (!seen.cut.includes(true)) return undefined;
  const shares = { width: seen.width / frame.width, height: seen.height / frame.height };
  return {
    ...(turns % 2 ? turned(shares) : shares),
    equivalentMm: equivalentFocal(1, { widthMm: seen.width, heightMm: seen.height }),
  };
}

/**
 * Lays a `reach` on a stage: the `scale` in points, the `limit` of what can be shown, and the `source` share of the
 * running camera that fills the stage. The scale depends on the widest camera and not on the running one, so a frame
 * holds still when they change.
 */
export function stageLayout({ reach, running, widest, stage, magnified }) {
  const limit = magnified ? widest : running;
  const scale = Math.max(1 / fillOf(limit, stage), magnified ? FRAME_FILL / fillOf(reach, stage) : 0);
  const { width, height } = scaled(running, scale);
  return { scale, limit, source: { width: stage.width / width, height: stage.height / height } };
}

/** A frame as a layout draws it, in points. */
export const onStage = (frame, { limit, scale }) => scaledBox(clipped(frame, limit), scale);
