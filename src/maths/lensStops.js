import { clamp } from "../utils/clamp";
import { ratioGap } from "./usualFocals";

// A stop is { focalMm, lensId }: one place where the viewfinder rests. A free focal length has no lensId.

const SNAP_GAP = Math.log(1.06);

/** The nearest that a lens comes to a focal length. */
export const stopOn = (lens, focalMm) => ({
  lensId: lens.id,
  focalMm: clamp(focalMm, lens.focalMm, Math.max(lens.focalMm, lens.zoomMaxMm ?? 0)),
});

/** One stop for a prime, and one at each end of a zoom. */
export const stopsOf = (lens) => [lens.focalMm, lens.zoomMaxMm].filter(Boolean).map((focalMm) => stopOn(lens, focalMm));

/** The next stop in the lenses' own order or, from between stops, the next longer one. */
export function nextStop(lenses, { focalMm, lensId }) {
  const stops = lenses.flatMap(stopsOf);
  const at = stops.findLastIndex((stop) => stop.lensId === lensId && stop.focalMm === focalMm);
  if (at >= 0) return stops[(at + 1) % stops.length];
  stops.sort((a, b) => a.focalMm - b.focalMm);
  return stops.find((stop) => stop.focalMm > focalMm) ?? stops[0];
}

/** Where a pinch comes to rest: on a lens when near one, else on a whole millimetre. */
export function settledStop(lenses, focalMm) {
  const gapOf = (stop) => ratioGap(stop.focalMm, focalMm);
  const [nearest] = lenses
    .filter(({ kind }) => kind !== "fisheye")
    .map((lens) => stopOn(lens, Math.round(focalMm)))
    .filter((stop) => gapOf(stop) <= SNAP_GAP)
    .sort((a, b) => gapOf(a) - gapOf(b));
  return nearest ?? { focalMm: Math.round(focalMm) };
}
