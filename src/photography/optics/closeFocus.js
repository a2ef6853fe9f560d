import { mmText } from "#photography/gear/words";
import { cropFactor, extentOf } from "./conversion";

/** The f-number that gives the same depth of field on 35 mm. */
export const equivalentAperture = (fNumber, frame) => fNumber * cropFactor(frame);

/** What a thin lens takes in at a distance from the lens, in mm. Null where it cannot focus. */
export function sceneSize(focalMm, frame, distanceMm) {
  if (distanceMm <= focalMm) return null;
  const reduction = (distanceMm - focalMm) / focalMm;
  return { widthMm: extentOf(frame, "long") * reduction, heightMm: extentOf(frame, "short") * reduction };
}

/** The bellows that a lens needs at infinity. A telephoto needs less than its focal length: null if not known. */
export const infinityDraw = ({ focalMm, flangeMm, kind }) => flangeMm ?? (kind === "telephoto" ? null : focalMm);

/** The distance from the lens's optical centre to the film, for bellows measured from the lens board. */
export const imageDistance = (lens, drawMm) => lens.focalMm + drawMm - (infinityDraw(lens) ?? lens.focalMm);

// Sums of decimal lengths leave dust, which must not put a lens at infinity out of focus.
const DUST = 1e-9;

/** The image's size over the subject's, with the bellows at this draw. Null where the lens cannot focus. */
export function magnificationAt(lens, drawMm) {
  const magnification = imageDistance(lens, drawMm) / lens.focalMm - 1;
  return magnification > -DUST ? Math.max(0, magnification) : null;
}

/** How far in front of the lens the sharp subject is. */
export const subjectDistance = (focalMm, imageMm) => (focalMm * imageMm) / (imageMm - focalMm);

export function measuringHint(lens) {
  const noun = lens?.kind === "telephoto" ? "telephoto" : "lens";
  if (lens?.flangeMm) return `From film to lens board. This ${noun} needs about ${mmText(lens.flangeMm)} at infinity.`;
  if (lens && infinityDraw(lens) === null)
    return "For a telephoto: its focal length, plus how far you racked out from infinity.";
  return "From the film to the middle of the lens.";
}

export const tooShortText = (lens) =>
  lens.flangeMm
    ? `This lens needs about ${mmText(lens.flangeMm)} to focus at all.`
    : "Extension shorter than focal length";
