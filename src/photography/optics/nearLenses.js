import { clamp } from "#utils/numbers";
import { extentOf } from "./conversion";
import { coverageOf, isMadeFor, reachOf } from "./coverage";
import { lensesThatMount } from "./ownLenses";
import { ratioGap } from "./usualFocals";

export const CLOSE_PERCENT = 20;

// How much nearer a lens must be to beat a plain one, if it is a zoom, is for a special purpose or barely covers; if
// it is hard to find; if the bellows may not reach it; and if they cramp it.
const HANDICAPS = { specialist: 0.08, scarce: 0.04, reachUnknown: 0.04, cramped: 0.16 };
// A large-format lens is easy to find if one of these made it, in a focal length that this many lenses share.
const COMMON = { maker: /^(Fujinon|Nikon|Rodenstock|Schneider)/, count: 4 };
// A lens that cannot focus within this many focal lengths is cramped for a portrait.
const CRAMPED_FOCUS = 7;

// Room for movements without the bulk of a lens made for a larger format, as a multiple of the diagonal.
const HANDY_CIRCLE = 1.5;
const TIGHT_CIRCLE = 1.1;

// Best first. Only the first three are ever ticked for the user.
const STANDINGS = { owned: 0, usable: 1, distant: 2, coverageUnknown: 3, outOfReach: 4 };

function standingOf({ owned, inSet, covers, verdict }) {
  // A short lens that is in the set has whatever board it needs.
  if (verdict === "short" || (!inSet && (verdict === "infinity" || verdict === "long"))) return STANDINGS.outOfReach;
  if (!covers) return STANDINGS.coverageUnknown;
  if (owned) return STANDINGS.owned;
  return verdict === "distant" ? STANDINGS.distant : STANDINGS.usable;
}

/**
 * The lenses that can go on a gate, the user's and then the `listed` ones, each judged once for every focal length that
 * it may stand in for. Fisheyes, and lenses known not to cover, are left out.
 */
export function candidatesOn(gate, listed, sets) {
  const diagonalMm = extentOf(gate);
  const own = lensesThatMount(sets, gate, listed);
  const ownedIds = new Set(own.map(({ catalogueId }) => catalogueId));
  // With no circle to go by, a lens that is used on this much film is taken to cover it.
  const asLarge = new Set(
    sets.flatMap(({ id, gates }) => (gates.some((each) => extentOf(each) >= diagonalMm) ? id : [])),
  );
  const made = new Map();
  listed.forEach(({ focalMm }) => made.set(focalMm, (made.get(focalMm) ?? 0) + 1));
  const isCommon = ({ label, focalMm }) => COMMON.maker.test(label) && made.get(focalMm) >= COMMON.count;

  return [...own, ...listed.filter(({ id }) => !ownedIds.has(id))].flatMap((lens) => {
    const coverage = lens.system ? null : coverageOf(lens.circleMm, gate);
    if (lens.kind === "fisheye" || coverage?.covers === false) return [];
    const { verdict, nearestMm } = reachOf(lens, gate.camera) ?? {};
    const owned = Boolean(lens.setId);
    const covers = Boolean(coverage) || isMadeFor(lens, gate) || asLarge.has(lens.setId);
    return {
      lens,
      owned,
      standing: standingOf({ owned, inSet: owned && lens.setId === gate.setId, covers, verdict }),
      handicap:
        HANDICAPS.specialist * Boolean(lens.kind || lens.zoomMaxMm || coverage?.circleMm < TIGHT_CIRCLE * diagonalMm) +
        HANDICAPS.scarce * !(owned || lens.system || isCommon(lens)) +
        HANDICAPS.reachUnknown * (verdict === "unknown") +
        HANDICAPS.cramped * (nearestMm > CRAMPED_FOCUS * lens.focalMm),
      bulk: coverage ? ratioGap(lens.circleMm, HANDY_CIRCLE * diagonalMm) : 0,
    };
  });
}

const nearestOn = ({ focalMm, zoomMaxMm }, targetMm) => clamp(targetMm, focalMm, zoomMaxMm ?? focalMm);

const percentOff = (lens, targetMm) => Math.round((nearestOn(lens, targetMm) / targetMm - 1) * 100);

/** A candidate as it stands in for one focal length. A positive `percent` is longer, and the smaller `gap` is better. */
export const standIn = (candidate, targetMm) => ({
  ...candidate,
  percent: percentOff(candidate.lens, targetMm),
  gap: ratioGap(nearestOn(candidate.lens, targetMm), targetMm) + candidate.handicap,
});

/** The candidates that are close to a focal length, best first. */
export const nearLenses = (candidates, targetMm) =>
  candidates
    .filter(({ lens }) => Math.abs(percentOff(lens, targetMm)) <= CLOSE_PERCENT)
    .map((candidate) => standIn(candidate, targetMm))
    .sort((a, b) => a.standing - b.standing || a.gap - b.gap || a.bulk - b.bulk);

export const isSafe = ({ standing }) => standing <= STANDINGS.distant;

/** The best that there is when nothing is close. */
export const nearestLens = (candidates, targetMm) =>
  candidates.map((candidate) => standIn(candidate, targetMm)).sort((a, b) => isSafe(b) - isSafe(a) || a.gap - b.gap)[0];

/** The first few to show: the user's own, and then the best of each other focal length. */
export function shortlistOf(near, count) {
  const own = near.filter(({ owned }) => owned).slice(0, count - 1);
  const seen = new Set(own.filter(isSafe).map(({ lens }) => lens.focalMm));
  return [
    ...own,
    ...near.filter(({ lens, owned }) => !owned && !seen.has(lens.focalMm) && seen.add(lens.focalMm)),
  ].slice(0, count);
}
