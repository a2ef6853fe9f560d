import { FULL_FRAME } from "#photography/gear/formats";
import { focalText, spanText, wholeFocalText } from "#photography/gear/words";
import { fixedText } from "#utils/numbers";

// A frame is { widthMm, heightMm }, in either order. A basis says how two frames are lined up: by the "diagonal", the
// "long" or the "short" side, so that the "whole" of the first fits in the second, or cropped to a shape such as "5:4".

// The customary rounded figure, which published crop factors use.
const FULL_FRAME_DIAGONAL_MM = 43.27;
const MEASURES = { diagonal: Math.hypot, long: Math.max, short: Math.min };

export const isShape = (basis) => basis.includes(":");

export const ratioOf = (shape) => shape.split(":").reduce((long, short) => long / short);

/** The largest part of a frame that has this shape. */
export function printCrop(frame, shape) {
  const widthMm = Math.min(extentOf(frame, "long"), extentOf(frame, "short") * ratioOf(shape));
  return { widthMm, heightMm: widthMm / ratioOf(shape) };
}

/** A side or the diagonal. For a shape, it is the diagonal of the crop. */
export function extentOf(frame, basis = "diagonal") {
  return isShape(basis) ? extentOf(printCrop(frame, basis)) : MEASURES[basis](frame.widthMm, frame.heightMm);
}

const aspectOf = (frame) => extentOf(frame, "long") / extentOf(frame, "short");

/** What is the same in both frames. For the whole frame, it is the side that runs out first. */
export function sharedMeasure(basis, from, to = FULL_FRAME) {
  if (basis !== "whole") return basis;
  return aspectOf(from) > aspectOf(to) ? "long" : "short";
}

/** The focal length that frames on `to` as this one does on `from`. */
export function matchingFocal(focalMm, from, to, basis) {
  const measure = sharedMeasure(basis, from, to);
  return (focalMm * extentOf(to, measure)) / extentOf(from, measure);
}

export const cropFactor = (frame, basis = "diagonal") =>
  basis === "diagonal" ? FULL_FRAME_DIAGONAL_MM / extentOf(frame) : matchingFocal(1, frame, FULL_FRAME, basis);

export const equivalentFocal = (focalMm, frame, basis) => focalMm * cropFactor(frame, basis);

/** The equivalents of a lens's two ends, which are the same for a prime. */
export const equivalentRange = ({ focalMm, zoomMaxMm }, frame, basis) =>
  [focalMm, zoomMaxMm ?? focalMm].map((mm) => equivalentFocal(mm, frame, basis));

export const angleOfView = (focalMm, frame, basis) =>
  (2 * Math.atan(extentOf(frame, sharedMeasure(basis, frame)) / (2 * focalMm)) * 180) / Math.PI;

export const normalFocal = (frame) => Math.round(extentOf(frame));

const CHARACTERS = [
  [23.5, "ultra-wide"],
  [38.5, "wide"],
  [60.5, "normal"],
  [105.5, "portrait"],
  [300.5, "long"],
  [Infinity, "very long"],
];

/** What photographers call a lens of this 35 mm equivalent. */
export const characterOf = (equivalentMm) => CHARACTERS.find(([below]) => equivalentMm < below)[1];

// Every screen words a lens through these, so that it reads the same everywhere.

/** For a chip or a mark, where millimetres go without saying: "150", or "7¼ in". */
export const shortFocalText = (lens) => focalText(lens).replace(/ mm$/, "");

/** A lens's 35 mm equivalent, without the unit: "51", or "27–49" for a zoom. */
export const equivalentText = (lens, frame, basis) =>
  spanText(lens, (mm) => wholeFocalText(equivalentFocal(mm, frame, basis)));

/** Null for a fisheye, which the rectilinear formula does not describe. */
export function lensAngleText(lens, frame, basis) {
  if (lens.kind === "fisheye") return null;
  return `${spanText(lens, (mm) => fixedText(angleOfView(mm, frame, basis), 1))}°`;
}
