import { spanText, wholeFocalText } from "#photography/gear/words";
import { fixedText } from "#utils/numbers";

// A frame is { widthMm, heightMm }, in either order. A basis is "diagonal", "long" or "short".

// The diagonal is the customary rounded figure, which published crop factors use.
const FULL_FRAME_MM = { diagonal: 43.27, long: 36, short: 24 };
const MEASURES = { diagonal: Math.hypot, long: Math.max, short: Math.min };

export const extentOf = ({ widthMm, heightMm }, basis = "diagonal") => MEASURES[basis](widthMm, heightMm);

export const cropFactor = (frame, basis = "diagonal") => FULL_FRAME_MM[basis] / extentOf(frame, basis);

export const equivalentFocal = (focalMm, frame, basis) => focalMm * cropFactor(frame, basis);

/** The equivalents of a lens's two ends, which are the same for a prime. */
export const equivalentRange = ({ focalMm, zoomMaxMm }, frame, basis) =>
  [focalMm, zoomMaxMm ?? focalMm].map((mm) => equivalentFocal(mm, frame, basis));

export const angleOfView = (focalMm, frame, basis) =>
  (2 * Math.atan(extentOf(frame, basis) / (2 * focalMm)) * 180) / Math.PI;

/** The focal length that frames on `to` as this one does on `from`. */
export const matchingFocal = (focalMm, from, to, basis) => (focalMm * extentOf(to, basis)) / extentOf(from, basis);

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

/** A lens's 35 mm equivalent, without the unit: "51", or "27–49" for a zoom. */
export const equivalentText = (lens, frame, basis) =>
  spanText(lens, (mm) => wholeFocalText(equivalentFocal(mm, frame, basis)));

/** Null for a fisheye, which the rectilinear formula does not describe. */
export function lensAngleText(lens, frame, basis) {
  if (lens.kind === "fisheye") return null;
  return `${spanText(lens, (mm) => fixedText(angleOfView(mm, frame, basis), 1))}°`;
}

export const BASES = [
  { value: "diagonal", title: "Diagonal", advice: "The usual measure, for the whole frame." },
  { value: "long", title: "Long side", advice: "The same width, for landscapes and panoramas." },
  { value: "short", title: "Short side", advice: "The same height, for when you crop the ends." },
];
