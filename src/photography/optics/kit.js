import { gateOf } from "#photography/gear/gates";
import { LENGTH_LIMITS } from "#photography/gear/lengths";
import { matchingFocal } from "./conversion";
import { candidatesOn, isSafe, nearestLens, nearLenses, standIn } from "./nearLenses";
import { backOf } from "./ownLenses";
import { hasFixedLens } from "./usualFocals";

// What is asked is { from, to, liked, basis }. A kit is one lens for each liked focal length, all for one camera.

/** The gates that a kit for `to` could be built on. A bare roll-film format has one for each make, and each set. */
export function camerasFor(to, catalogue, sets) {
  if (to.camera || to.setId) return [to];
  // Large-format lenses go on any view camera, so the bare format stands for all of those.
  const own = sets
    .flatMap((set) => backOf(set, to) ?? [])
    .filter((gate) => !to.takesViewLenses || !gate.takesViewLenses);
  const makes = [...new Set(catalogue.map(({ cameraId }) => cameraId))].filter(Boolean).sort();
  return [
    ...own,
    ...(to.takesViewLenses || !makes.length ? [to] : []),
    ...makes
      .filter((cameraId) => !own.some((gate) => gate.cameraId === cameraId))
      .map((cameraId) => gateOf({ formatId: to.formatId, cameraId })),
  ];
}

/** What a camera's kit can be chosen from. `catalogue` may hold other makes' lenses too. */
export function stockOf(gate, catalogue, sets) {
  const listed = catalogue.filter(({ cameraId }) => (cameraId ? cameraId === gate.cameraId : gate.takesViewLenses));
  return { gate, candidates: candidatesOn(gate, listed, sets), unlisted: !listed.length };
}

// With no catalogue for a camera, the figure itself can be saved.
function bareFigure(exactMm) {
  const focalMm = Math.round(exactMm);
  const allowed = focalMm >= LENGTH_LIMITS.min && focalMm <= LENGTH_LIMITS.max;
  return allowed ? [{ lens: { id: String(focalMm), focalMm }, percent: 0, bare: true }] : [];
}

function matchOf(likedMm, { from, to, basis }, { gate, candidates, unlisted }) {
  const targetMm = matchingFocal(likedMm, from, gate, basis);
  const lenses = nearLenses(candidates, targetMm);
  const near = unlisted && !lenses.some(({ percent }) => !percent) ? [...lenses, ...bareFigure(targetMm)] : lenses;
  return {
    likedMm,
    targetMm,
    exactMm: matchingFocal(likedMm, from, to, basis),
    near,
    nearest: near.length ? undefined : nearestLens(candidates, targetMm),
    suggested: near.find((candidate) => candidate.bare || isSafe(candidate)),
  };
}

/**
 * For each liked focal length: its `exactMm`, the lenses `near` it or else the `nearest`, and the one `suggested`.
 * A camera with a fixed lens is suggested only one.
 */
export function matchesOn(stock, asked) {
  const matches = asked.liked.map((likedMm) => matchOf(likedMm, asked, stock));
  if (!hasFixedLens(stock.gate)) return matches;
  const [best] = matches.flatMap(({ suggested }) => suggested ?? []).sort((a, b) => b.owned - a.owned || a.gap - b.gap);
  const keeps = ({ suggested }) => suggested?.owned || suggested?.lens === best?.lens;
  return matches.map((match) => (keeps(match) ? match : { ...match, suggested: undefined }));
}

// Worse than the gap of any lens that is close.
const MISSED = 0.5;

function merit(gate, catalogue, sets, asked) {
  const suggestions = matchesOn(stockOf(gate, catalogue, sets), asked).map(({ suggested }) => suggested);
  return {
    gate,
    owned: suggestions.filter((suggested) => suggested?.owned).length,
    gaps: suggestions.reduce((sum, suggested) => sum + (suggested?.gap ?? MISSED), 0),
    isSet: Boolean(gate.setId),
  };
}

/** The camera on which the user has most of the kit already, or else the one whose lenses come closest. */
export function bestCamera(gates, catalogue, sets, asked) {
  if (gates.length < 2) return gates[0];
  const merits = gates.map((gate) => merit(gate, catalogue, sets, asked));
  return merits.sort((a, b) => b.owned - a.owned || a.gaps - b.gaps || a.isSet - b.isSet)[0].gate;
}

/** What is ticked for a match: the user's choice, which may have been saved to a set since, or else the suggestion. */
export function tickedIn(match, lensIds, { candidates }) {
  const id = lensIds[match.likedMm];
  if (id === undefined) return match.suggested;
  if (id === null) return undefined;
  const isIt = ({ lens }) => lens.id === id || lens.catalogueId === id;
  const far = candidates.find(isIt);
  return match.near.find(isIt) ?? (far ? standIn(far, match.targetMm) : match.suggested);
}

/** The ticked lenses, each once: one lens can be the nearest to two focal lengths. */
export const lensesOf = (ticked) => [...new Map(ticked.filter(Boolean).map(({ lens }) => [lens.id, lens])).values()];
