import { COMMON_FOCALS, USUAL_FOCALS } from "../catalogues/usualFocals";
import { extentOf } from "./conversion";

// From wide to long, as multiples of the diagonal.
const SPREAD = [0.5, 0.62, 0.8, 1, 1.4, 2];

/** How far apart two lengths look: by ratio, whichever is larger. */
export const ratioGap = (a, b) => Math.abs(Math.log(a / b));

const nearestFocal = (focals, targetMm) =>
  focals.reduce((best, focal) => (ratioGap(focal, targetMm) < ratioGap(best, targetMm) ? focal : best));

export const usualFocalsFor = (gate) =>
  Object.hasOwn(USUAL_FOCALS, gate.formatId)
    ? USUAL_FOCALS[gate.formatId]
    : [...new Set(SPREAD.map((share) => nearestFocal(COMMON_FOCALS, share * extentOf(gate))))];

/** The usual lens nearest to the diagonal. */
export const standardFocalFor = (gate) => nearestFocal(usualFocalsFor(gate), extentOf(gate));
