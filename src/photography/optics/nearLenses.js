import { clamp } from "#utils/numbers";
import { extentOf } from "./conversion";
import { fitOf, FITS } from "./coverage";
import { ratioGap } from "./usualFocals";

export const CLOSE_PERCENT = 20;

// A zoom, a special-purpose lens or one that barely covers must be this much nearer to beat a plain one.
const SPECIALIST_HANDICAP = 0.08;

// Room for movements without the bulk of a lens made for a larger format, as a multiple of the diagonal.
const HANDY_CIRCLE = 1.5;
const TIGHT_CIRCLE = 1.1;

/**
 * A gate's lenses in order of how well they stand in for a focal length, each as { lens, fit, percent, close }.
 * A positive `percent` is longer. Fisheyes, and lenses known not to cover, are left out.
 */
export function rankLenses(lenses, targetMm, gate) {
  const handyMm = HANDY_CIRCLE * extentOf(gate);
  const tightMm = TIGHT_CIRCLE * extentOf(gate);
  return lenses
    .map((lens) => {
      const nearestMm = clamp(targetMm, lens.focalMm, lens.zoomMaxMm ?? lens.focalMm);
      const percent = Math.round((nearestMm / targetMm - 1) * 100);
      return {
        lens,
        percent,
        fit: fitOf(lens, gate),
        close: Math.abs(percent) <= CLOSE_PERCENT,
        gap:
          ratioGap(nearestMm, targetMm) +
          (lens.kind || lens.zoomMaxMm || lens.circleMm < tightMm ? SPECIALIST_HANDICAP : 0),
        bulk: ratioGap(lens.circleMm ?? handyMm, handyMm),
      };
    })
    .filter(({ lens, fit }) => lens.kind !== "fisheye" && fit !== "uncovered")
    .sort((a, b) => b.close - a.close || FITS.indexOf(a.fit) - FITS.indexOf(b.fit) || a.gap - b.gap || a.bulk - b.bulk);
}

/** The best lens of each focal length, for the first few focal lengths. */
export function shortlistOf(ranked, count) {
  const seen = new Set();
  return ranked.filter(({ lens }) => !seen.has(lens.focalMm) && seen.add(lens.focalMm)).slice(0, count);
}
