import { extentOf } from "./conversion";

const USUAL_FOCALS = {
  "35mm": [24, 28, 35, 50, 85, 135],
  xpan: [30, 45, 90],
  "6x4.5": [35, 45, 55, 80, 150, 210],
  "6x6": [40, 50, 60, 80, 150, 250],
  "6x7": [50, 65, 90, 105, 150, 180],
  "6x8": [50, 65, 100, 125, 180, 250],
  "6x9": [50, 65, 90, 100, 150, 250],
  "6x12": [45, 58, 65, 90, 135, 180],
  "6x17": [72, 90, 105, 180, 250, 300],
  "4x5": [75, 90, 120, 150, 210, 300],
  "5x7": [90, 120, 150, 210, 300, 450],
  "8x10": [150, 210, 240, 300, 450, 600],
};

// Focal lengths that makers return to, for formats without a list of their own.
const COMMON_FOCALS = [
  6, 8, 10, 12, 15, 18, 21, 24, 28, 35, 40, 50, 60, 65, 75, 90, 105, 120, 135, 150, 180, 210, 240, 300, 360, 450, 600,
  800, 1000, 1200,
];

// From wide to long, as multiples of the diagonal.
const SPREAD = [0.5, 0.62, 0.8, 1, 1.4, 2];

/** How far apart two lengths look: by ratio, whichever is larger. */
export const ratioGap = (a, b) => Math.abs(Math.log(a / b));

export const nearestFocal = (focals, targetMm) =>
  focals.reduce((best, focal) => (ratioGap(focal, targetMm) < ratioGap(best, targetMm) ? focal : best));

export const usualFocalsFor = (gate) =>
  Object.hasOwn(USUAL_FOCALS, gate.formatId)
    ? USUAL_FOCALS[gate.formatId]
    : [...new Set(SPREAD.map((share) => nearestFocal(COMMON_FOCALS, share * extentOf(gate))))];

// The lens of each camera that takes no other. The rest of its line-up came on other bodies.
const FIXED_LENSES = new Map([
  ["fuji-ga645", 60],
  ["fuji-gf670", 80],
  ["fuji-gw690-gsw690", 90],
  ["plaubel-makina-67", 80],
  ["rolleiflex-tlr", 80],
  ["yashica-mat-124g", 80],
]);

export const hasFixedLens = (gate) => FIXED_LENSES.has(gate.cameraId);

/** A camera's fixed lens, or else the usual lens nearest to the diagonal. */
export const standardFocalFor = (gate) =>
  FIXED_LENSES.get(gate.cameraId) ?? nearestFocal(usualFocalsFor(gate), extentOf(gate));
