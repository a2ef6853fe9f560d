import { useCallback, useMemo, useState } from "react";
import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { gateOptionId } from "#photography/gear/gateOptions";
import { LENGTH_LIMITS } from "#photography/gear/lengths";
import { matchingFocal } from "#photography/optics/conversion";
import { rankLenses } from "#photography/optics/nearLenses";

// With no catalogue for a format, the figure itself can be saved.
function ownFigure(exactMm) {
  const focalMm = Math.round(exactMm);
  const allowed = focalMm >= LENGTH_LIMITS.min && focalMm <= LENGTH_LIMITS.max;
  return allowed ? [{ lens: { id: String(focalMm), focalMm }, percent: 0, close: true, fit: "fits" }] : [];
}

// Keeps each match once made, so that adding a focal length redraws one card and not all of them.
function createMatcher(from, gate, basis, lenses) {
  const known = new Map();
  return (likedMm) => {
    if (!known.has(likedMm)) {
      const exactMm = matchingFocal(likedMm, from, gate, basis);
      const ranked = lenses && (lenses.length ? rankLenses(lenses, exactMm, gate) : ownFigure(exactMm));
      known.set(likedMm, { key: `${gateOptionId(gate)} ${exactMm}`, likedMm, exactMm, ranked });
    }
    return known.get(likedMm);
  };
}

// Only a lens known to suit is chosen for the user.
const safeChoice = ({ ranked }) => ranked?.find(({ close, fit }) => close && fit === "fits")?.lens;

/** Each liked focal length's exact match, its `ranked` lenses (null while they load), and the lens chosen for it. */
export function useMatches({ from, liked, gate, basis }) {
  const lenses = useCatalogueLenses(gate);
  const [picks, setPicks] = useState({});
  const matchOf = useMemo(() => createMatcher(from, gate, basis, lenses), [from, gate, basis, lenses]);
  return {
    matches: liked.map(matchOf),
    chosenFor: (match) => (match.key in picks ? picks[match.key] : safeChoice(match)),
    choose: useCallback((match, lens) => setPicks((before) => ({ ...before, [match.key]: lens })), []),
  };
}
