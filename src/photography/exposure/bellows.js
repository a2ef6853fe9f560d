import { lengthInput, readDistance, readExtension, readFocal, readLength } from "#photography/gear/lengths";
import { focalText, inchesText, mmText } from "#photography/gear/words";
import { infinityDraw, magnificationAt, measuringHint, tooShortText } from "#photography/optics/closeFocus";
import { magnificationOf, readMagnification } from "./inputs";
import { ratioText } from "./words";

const bellowsFactor = (magnification, lens) => (1 + magnification / (lens?.pupilRatio ?? 1)) ** 2;

/** There is no `factor` where the lens is too near the film to focus. */
export function bellowsDraw(lens, extensionMm) {
  const magnification = magnificationAt(lens, extensionMm);
  return magnification === null ? {} : { magnification, factor: bellowsFactor(magnification, lens) };
}

/** The lens that an exposure names, with its set's `gate`, unless it has been given another focal length since. */
export function savedLensOf(sets, lensId, focalMm) {
  if (!lensId || !focalMm) return undefined;
  for (const { lenses, gate, name } of sets) {
    const lens = lenses.find(({ id }) => id === lensId);
    if (lens && [lens.focalMm, lens.zoomMaxMm].includes(focalMm))
      return { ...lens, focalMm, zoomMaxMm: undefined, gate, setName: name };
  }
  return undefined;
}

// Neither stands its focal length from the film at infinity, so a tape from the film would mislead.
const isTelephoto = (lens) => lens?.kind === "telephoto";
const isOnRollCamera = (lens) => lens?.gate?.takesViewLenses === false;

/** The measure that a lens starts on. */
export const usualMeasure = (lens) => (isTelephoto(lens) || isOnRollCamera(lens) ? "added" : "extension");

// Only a telephoto is measured to its board. Any other is measured to its middle, whatever its flange.
const asMeasured = (lens) => lens && { ...lens, flangeMm: isTelephoto(lens) ? lens.flangeMm : undefined };

/** Where to hold the tape for the total extension. */
export const extensionHint = (lens) =>
  isOnRollCamera(lens) && !isTelephoto(lens)
    ? "On this camera: the focal length, plus any tubes and rack from infinity."
    : measuringHint(asMeasured(lens));

// Nothing added is infinity focus.
export const readAdded = (text, unit) =>
  /^ *0+[.,]?0* *$/.test(text) ? { value: 0 } : readLength(text, "Added extension", unit);

export const readSubject = (text, unit) => readDistance(text, "Subject width", unit);

export const readImage = (text, unit) => readLength(text, "Width on the film", unit);

/** Until another width is typed, the subject fills the long side of the film. */
export const imageEntry = (image, gate) => (image.text === undefined ? { ...image, mm: gate.widthMm } : image);

const lengthText = ({ value, unit }) => (unit === "in" ? `${inchesText(value)} in` : mmText(value));

const NO_FOCAL = { fault: "Needs a focal length" };

// Each gives a `magnification` and its `words`, or the `fault` that prevents one, or null while its field is empty.
const MEASURES = {
  extension({ extension }, lens) {
    const total = lengthInput(readExtension, extension);
    if (!total.value) return total.error ? { fault: "Check the extension" } : null;
    if (!lens) return NO_FOCAL;
    const { magnification } = bellowsDraw(asMeasured(lens), total.value);
    if (magnification === undefined) return { fault: "Too short to focus", error: tooShortText(asMeasured(lens)) };
    return { magnification, words: `${focalText(lens)} at ${lengthText(total)}`, length: mmText(total.value) };
  },
  added({ added }, lens) {
    const rack = lengthInput(readAdded, added);
    if (rack.value === undefined) return rack.error ? { fault: "Check the extension" } : null;
    if (!lens) return NO_FOCAL;
    return {
      magnification: rack.value / lens.focalMm,
      words: `${focalText(lens)} + ${lengthText(rack)}`,
      length: `+${mmText(rack.value)}`,
    };
  },
  magnification({ magnification }) {
    const { value, error } = readMagnification(magnification);
    if (value === undefined) return error ? { fault: "Check the magnification" } : null;
    return { magnification: value, words: ratioText(value) };
  },
  subject({ subject, image }, lens, gate) {
    const width = lengthInput(readSubject, subject);
    const onFilm = lengthInput(readImage, imageEntry(image, gate));
    if (!width.value && !width.error) return null;
    const { value, error } = width.value && onFilm.value ? magnificationOf(onFilm.value, width.value) : {};
    return value ? { magnification: value, words: ratioText(value) } : { fault: "Check the widths", error };
  },
};

/**
 * The `lens` of an exposure, the `measure` in use, and the `bellows`: null for none, and otherwise what MEASURES gives,
 * with the `factor`. `gate` is the film that a subject fills.
 */
export function closeUpOf(exposure, savedLens, gate) {
  const focalMm = lengthInput(readFocal, exposure.focal).value;
  const lens = savedLens ?? (focalMm && { focalMm, unit: exposure.focal.unit });
  const measure = exposure.measure ?? usualMeasure(lens);
  const found = MEASURES[measure](exposure, lens, gate);
  const bellows = found && !found.fault ? { ...found, factor: bellowsFactor(found.magnification, lens) } : found;
  return { lens, measure, bellows };
}

/** The draw that a saved lens needs for this magnification, where its camera is known to have less. */
export function drawBeyondCamera(lens, magnification) {
  // With no flange, all that is known of a telephoto is that it needs more than half its focal length.
  const atInfinityMm = infinityDraw(lens);
  const neededMm = (atInfinityMm ?? lens.focalMm / 2) + magnification * lens.focalMm;
  const { name, maxDrawMm } = lens.gate?.camera ?? {};
  return Math.round(neededMm) > maxDrawMm ? { camera: name, maxDrawMm, neededMm, atLeast: !atInfinityMm } : null;
}

const SHUTTER_MARKS = [1, 2, 4, 8, 15, 30, 60, 125, 250, 500, 1000];

/** The nearest speed on a shutter (60 is 1/60 s), and the stops of light still owed at that speed. */
export const nearestShutterMark = (seconds) =>
  SHUTTER_MARKS.map((mark) => ({ mark, stops: Math.log2(seconds * mark) })).reduce((best, next) =>
    Math.abs(next.stops) < Math.abs(best.stops) ? next : best,
  );
