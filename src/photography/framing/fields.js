import { equivalentFocal } from "#photography/optics/conversion";

// A field is { width, height } along the screen's sides: what is seen at one unit of distance, or 2·tan(angle ÷ 2).
// A share is a centred part of the camera's picture, whose width over height on screen is its aspect.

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

/** The 35 mm equivalent, by the diagonal, of a camera whose field is this wide. */
export const equivalentOfField = (width, aspect) => equivalentFocal(1, { widthMm: width, heightMm: width / aspect });

export function cameraField(equivalentMm, aspect) {
  const width = equivalentOfField(1, aspect) / equivalentMm;
  return { width, height: width / aspect };
}

/** The equivalent of a camera in which an object, square on and centred, takes `share` of the picture's width. */
export const measuredEquivalent = ({ widthMm, distanceMm, share, aspect }) =>
  equivalentOfField(widthMm / distanceMm / share, aspect);

/** The share to show on a stage so that the whole picture just fits it. */
export const wholePicture = (aspect, stage) => shareOf(stage, fitted({ width: aspect, height: 1 }, stage));
