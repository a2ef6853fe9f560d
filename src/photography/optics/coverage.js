import { imageDistance, infinityDraw, subjectDistance } from "./closeFocus";
import { extentOf } from "./conversion";

/** Whether an image circle covers the film, and how far it can then move in landscape. Null for an unknown circle. */
export function coverageOf(circleMm, frame) {
  if (!circleMm) return null;
  if (circleMm < extentOf(frame)) return { covers: false };
  const long = extentOf(frame, "long");
  const short = extentOf(frame, "short");
  const travel = (along, across) => (Math.sqrt(circleMm ** 2 - across ** 2) - along) / 2;
  return { covers: true, riseMm: travel(short, long), shiftMm: travel(long, short) };
}

/** Whether a view camera's bellows suit a lens: "reaches", "infinity", "short", "long" or "unknown". Null with no bellows. */
export function reachOf(lens, camera) {
  if (!camera?.maxDrawMm) return null;
  const neededMm = infinityDraw(lens);
  if (neededMm === null) return { verdict: lens.focalMm <= camera.maxDrawMm ? "reaches" : "unknown" };
  if (neededMm > camera.maxDrawMm) return { verdict: "short", neededMm };
  if (neededMm === camera.maxDrawMm) return { verdict: "infinity", neededMm };
  if (neededMm < camera.minDrawMm) return { verdict: "long", neededMm };
  return {
    verdict: "reaches",
    neededMm,
    nearestMm: subjectDistance(lens.focalMm, imageDistance(lens, camera.maxDrawMm)),
  };
}

// Best first.
export const FITS = ["fits", "unknown", "bellows", "uncovered"];

/** How a catalogue lens suits a gate, as one of FITS. A roll-film system's own lenses always fit. */
export function fitOf(lens, gate) {
  if (lens.system) return "fits";
  const coverage = coverageOf(lens.circleMm, gate);
  const reach = reachOf(lens, gate.camera)?.verdict ?? "reaches";
  if (coverage?.covers === false) return "uncovered";
  if (reach !== "reaches" && reach !== "unknown") return "bellows";
  return coverage && reach === "reaches" ? "fits" : "unknown";
}

const REACH_NOTES = {
  short: "bellows too short",
  infinity: "focuses at infinity only",
  long: "may need a recessed board",
  unknown: "bellows reach unknown",
};

/** A catalogue lens's fit in a few words, for a list row. */
export function fitText(lens, gate) {
  if (lens.system) return gate.camera ? "" : lens.system;
  const coverage = coverageOf(lens.circleMm, gate);
  const circle = coverage ? `Circle about ${Math.round(lens.circleMm)} mm` : "Coverage unknown";
  return [circle, REACH_NOTES[reachOf(lens, gate.camera)?.verdict]].filter(Boolean).join(" · ");
}
