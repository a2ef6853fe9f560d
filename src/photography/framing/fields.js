import { equivalentFocal } from "#photography/optics/conversion";

// A field is { width, height } along the screen's sides: what is seen at one unit of distance, or 2·tan(angle ÷ 2).
// A share is a centred part of the camera's picture, whose width over height on screen is its aspect.

// How much of the stage the frame takes. The rest shows what lies just outside it.
const FRAME_FILL = 0.88;

export const scaled = ({ width, height }, scale) => ({ width: width * scale, height: height * scale });

const shareOf = (part, whole) => ({ width: part.width / whole.width, height: part.height / whole.height });

export const turned = ({ width, height }) => ({ width: height, height: width });

/** A share that runs backwards along "x" or "y", if asked to. */
export const mirrored = ({ width, height }, axis) => ({
  width: axis === "x" ? -width : width,
  height: axis === "y" ? -height : height,
});

/** How much of `whole` a part takes along its tighter side. Over 1, it does not fit. */
export const fillOf = (part, whole) => Math.max(part.width / whole.width, part.height / whole.height);

/** The largest size of this shape inside a box. */
export const fitted = (shape, box) => scaled(shape, 1 / fillOf(shape, box));

/** A lens's field on a gate. With `tall`, the gate's long side runs down the screen. */
export function filmField({ widthMm, heightMm }, focalMm, tall) {
  const field = { width: widthMm / focalMm, height: heightMm / focalMm };
  return tall ? turned(field) : field;
}

/** The 35 mm equivalent, by the diagonal, of a camera whose field is this wide. */
export const equivalentOfField = (width, aspect) => equivalentFocal(1, { widthMm: width, heightMm: width / aspect });

export function cameraField(equivalentMm, aspect) {
  const width = equivalentOfField(1, aspect) / equivalentMm;
  return { width, height: width / aspect };
}

/** The equivalent of a camera in which an object, square on and centred, takes `share` of the picture's width. */
export const measuredEquivalent = ({ widthMm, distanceMm, share, aspect }) =>
  equivalentOfField(widthMm / distanceMm / share, aspect);

const clipped = (field, limit) => ({
  width: Math.min(field.width, limit.width),
  height: Math.min(field.height, limit.height),
});

/** The share of a camera's picture that the film takes in. A side that does not fit stops at the picture's edge. */
export const framedShare = (film, camera) => shareOf(clipped(film, camera), camera);

/** The share to show on a stage so that the whole picture just fits it. */
export const wholePicture = (aspect, stage) => shareOf(stage, fitted({ width: aspect, height: 1 }, stage));

/**
 * Lays a film's field on a stage: the `frame` in points, and the `source` share of the running camera that fills the
 * stage. The scale depends on the widest camera and not on the running one, so the frame holds still when they change.
 */
export function stageLayout({ film, running, widest, stage, magnified }) {
  const limit = magnified ? widest : running;
  const scale = Math.max(1 / fillOf(limit, stage), magnified ? FRAME_FILL / fillOf(film, stage) : 0);
  return { frame: scaled(clipped(film, limit), scale), source: shareOf(stage, scaled(running, scale)) };
}
