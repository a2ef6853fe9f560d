import { FORMATS } from "#photography/gear/formats";
import { sceneText } from "#photography/gear/words";
import { imageDistance, infinityDraw, subjectDistance } from "./closeFocus";
import { extentOf } from "./conversion";

// Holders differ by a millimetre or two, and makers round their circles.
const PRECISION = 0.01;

/**
 * Whether an image circle `covers` the film, if only `barely`, and how far it can then move. Null for an unknown circle.
 * `riseMm` and `shiftMm` are for landscape; upright, they change places. Up close, `circleMm` has grown.
 */
export function coverageOf(infinityCircleMm, frame, magnification = 0) {
  if (!infinityCircleMm) return null;
  const circleMm = infinityCircleMm * (1 + magnification);
  const margin = circleMm / extentOf(frame) - 1;
  if (margin < -PRECISION) return { circleMm, covers: false };
  const long = extentOf(frame, "long");
  const short = extentOf(frame, "short");
  const travel = (along, across) => (margin > 0 ? (Math.sqrt(circleMm ** 2 - across ** 2) - along) / 2 : 0);
  return {
    circleMm,
    covers: true,
    barely: margin <= PRECISION,
    riseMm: travel(short, long),
    shiftMm: travel(long, short),
  };
}

// Bellows to spare, as a share of the focal length. Less than the first is lost in the rounding of the figures, and
// with less than the second a lens focuses no closer than eleven focal lengths.
const NO_TRAVEL = 0.02;
const LITTLE_TRAVEL = 0.1;

const DIAGONALS = new Map(FORMATS.map((format) => [format.id, extentOf(format)]));

// With no figure for its minimum, a camera is still sure to focus a normal lens, and to close to half its draw.
const sureMinimum = ({ formatId, minDrawMm, maxDrawMm = Infinity }) =>
  minDrawMm ?? Math.min(0.8 * (DIAGONALS.get(formatId) ?? Infinity), maxDrawMm / 2);

/**
 * Whether a camera's bellows suit a lens, or null with no bellows. The `verdict` is "reaches", "distant" (it focuses
 * only on far subjects), "infinity", "short", "long" or "unknown", and then `lacks` is "flange", "maximum" or
 * "minimum". `neededMm` is the draw at infinity and `nearestMm` the closest focus, where they are known.
 */
export function reachOf(lens, camera) {
  const { kind, minDrawMm, maxDrawMm } = camera ?? {};
  if (kind !== "view" && !minDrawMm && !maxDrawMm) return null;
  const neededMm = infinityDraw(lens);
  // A telephoto needs less than its focal length, but more than half of it.
  const [leastMm, mostMm] = neededMm ? [neededMm, neededMm] : [lens.focalMm / 2, lens.focalMm];
  if (mostMm < minDrawMm) return { verdict: "long", neededMm };
  if (!maxDrawMm) return { verdict: "unknown", lacks: "maximum", neededMm };
  const closes = leastMm >= sureMinimum(camera);
  if (!neededMm)
    return closes && mostMm <= maxDrawMm ? { verdict: "reaches" } : { verdict: "unknown", lacks: "flange" };

  const travel = (maxDrawMm - neededMm) / lens.focalMm;
  if (travel < NO_TRAVEL) return { verdict: travel < 0 ? "short" : "infinity", neededMm };
  const nearestMm = subjectDistance(lens.focalMm, imageDistance(lens, maxDrawMm));
  if (!closes) return { verdict: "unknown", lacks: "minimum", neededMm, nearestMm };
  return { verdict: travel < LITTLE_TRAVEL ? "distant" : "reaches", neededMm, nearestMm };
}

/** A lens that was made for its camera covers, and needs no circle to say so. */
export const isMadeFor = (lens, gate) => Boolean(lens.system) || (!gate.takesViewLenses && !lens.circleMm);

const REACH_FAULTS = {
  short: "Bellows too short",
  infinity: "Focuses at infinity only",
  long: "May need a recessed board",
};

const REACH_UNKNOWN = "Bellows reach unknown";

/** How a lens suits a gate: "fits", "unknown", "bellows" or "uncovered". */
export function fitOf(lens, gate) {
  if (lens.system) return "fits";
  const coverage = coverageOf(lens.circleMm, gate);
  const verdict = reachOf(lens, gate.camera)?.verdict;
  if (coverage?.covers === false) return "uncovered";
  if (REACH_FAULTS[verdict]) return "bellows";
  return (coverage || isMadeFor(lens, gate)) && verdict !== "unknown" ? "fits" : "unknown";
}

/** To two figures, since draws are known no better. */
export const closestFocusText = ({ nearestMm }, distanceUnit) =>
  sceneText([Number(nearestMm.toPrecision(2))], distanceUnit);

function reachText(reach, distanceUnit) {
  if (reach?.verdict === "unknown") return REACH_UNKNOWN;
  return REACH_FAULTS[reach?.verdict] ?? (reach?.nearestMm && `Focuses to ${closestFocusText(reach, distanceUnit)}`);
}

/** A lens's fit in a few words, for a list row. */
export function fitText(lens, gate, distanceUnit = "m") {
  if (lens.system) return gate.camera ? "" : lens.system;
  const coverage = coverageOf(lens.circleMm, gate);
  return [
    coverage ? `Circle about ${Math.round(lens.circleMm)} mm` : !isMadeFor(lens, gate) && "Coverage unknown",
    coverage?.barely && "Only just covers",
    reachText(reachOf(lens, gate.camera), distanceUnit),
  ]
    .filter(Boolean)
    .join(" · ");
}

function coverageBadge(lens, gate, unknownText) {
  const coverage = coverageOf(lens.circleMm, gate);
  if (!coverage) return !isMadeFor(lens, gate) && { tone: "plain", text: unknownText };
  if (!coverage.covers) return { tone: "warning", text: "Does not cover" };
  if (coverage.barely) return { tone: "warning", text: "Only just covers" };
  return { tone: "good", text: `About ${Math.round(coverage.riseMm)} mm of rise` };
}

function reachBadge(lens, { camera }, distanceUnit) {
  const reach = reachOf(lens, camera);
  if (!reach || reach.verdict === "reaches") return null;
  return { tone: reach.verdict === "unknown" ? "plain" : "warning", text: reachText(reach, distanceUnit) };
}

/** What to mark a lens with on a gate: each { text, tone }, "good", "warning" or "plain". Warnings stand alone. */
export function fitBadges(lens, gate, distanceUnit = "m", unknownCircleText = "Circle unknown") {
  const badges = [coverageBadge(lens, gate, unknownCircleText), reachBadge(lens, gate, distanceUnit)].filter(Boolean);
  const warnings = badges.filter(({ tone }) => tone === "warning");
  return warnings.length ? warnings : badges;
}
