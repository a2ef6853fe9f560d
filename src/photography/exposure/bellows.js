import { imageDistance } from "#photography/optics/closeFocus";

// Sums of decimal lengths leave dust, which must not put a lens at infinity out of focus.
const DUST = 1e-9;

/** `ratio` is the extension in focal lengths. There is no `factor` where the lens is too near the film to focus. */
export function bellowsDraw(lens, extensionMm) {
  const ratio = imageDistance(lens, extensionMm) / lens.focalMm;
  return { ratio, factor: ratio > 1 - DUST ? Math.max(1, ratio) ** 2 : undefined };
}

const SHUTTER_MARKS = [1, 2, 4, 8, 15, 30, 60, 125, 250, 500, 1000];

/** The nearest speed on a shutter (60 is 1/60 s), and the stops of light still owed at that speed. */
export const nearestShutterMark = (seconds) =>
  SHUTTER_MARKS.map((mark) => ({ mark, stops: Math.log2(seconds * mark) })).reduce((best, next) =>
    Math.abs(next.stops) < Math.abs(best.stops) ? next : best,
  );
