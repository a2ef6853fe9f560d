import { clamp } from "#utils/numbers";
import { ratioGap } from "./usualFocals";

// A focal is { focalMm, lensId }: a focal length, and the lens that gives it. One that was typed or pinched has no lensId.

const SNAP_GAP = Math.log(1.06);

/** The nearest that a lens comes to a focal length. */
export const focalOn = (lens, focalMm) => ({
  lensId: lens.id,
  focalMm: clamp(focalMm, lens.focalMm, Math.max(lens.focalMm, lens.zoomMaxMm ?? 0)),
});

/** One focal for a prime, and one at each end of a zoom. */
export const focalsOf = (lens) =>
  [lens.focalMm, lens.zoomMaxMm].filter(Boolean).map((focalMm) => focalOn(lens, focalMm));

/** The next focal in the lenses' own order or, from between focals, the next longer one. */
export function nextFocal(lenses, { focalMm, lensId }) {
  const focals = lenses.flatMap(focalsOf);
  const at = focals.findLastIndex((focal) => focal.lensId === lensId && focal.focalMm === focalMm);
  if (at >= 0) return focals[(at + 1) % focals.length];
  focals.sort((a, b) => a.focalMm - b.focalMm);
  return focals.find((focal) => focal.focalMm > focalMm) ?? focals[0];
}

/** Where a pinch comes to rest: on a lens when near one, else on a whole millimetre. */
export function settledFocal(lenses, focalMm) {
  const gapOf = (focal) => ratioGap(focal.focalMm, focalMm);
  const [nearest] = lenses
    .filter(({ kind }) => kind !== "fisheye")
    .map((lens) => focalOn(lens, Math.round(focalMm)))
    .filter((focal) => gapOf(focal) <= SNAP_GAP)
    .sort((a, b) => gapOf(a) - gapOf(b));
  return nearest ?? { focalMm: Math.round(focalMm) };
}
