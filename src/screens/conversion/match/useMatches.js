import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { LENGTH_LIMITS } from "#photography/gear/lengths";
import { matchingFocal } from "#photography/optics/conversion";
import { rankLenses } from "#photography/optics/nearLenses";

// With no catalogue for a format, the figure itself can be saved.
function ownFigure(exactMm) {
  const focalMm = Math.round(exactMm);
  const allowed = focalMm >= LENGTH_LIMITS.min && focalMm <= LENGTH_LIMITS.max;
  return allowed ? [{ lens: { id: String(focalMm), focalMm }, percent: 0, close: true, fit: "fits" }] : [];
}

function matchOf(likedMm, { from, gate, basis }, lenses) {
  const exactMm = matchingFocal(likedMm, from, gate, basis);
  const ranked = lenses && (lenses.length ? rankLenses(lenses, exactMm, gate) : ownFigure(exactMm));
  return { likedMm, exactMm, ranked };
}

// Only a lens known to suit is chosen for the user.
const safeChoice = ({ ranked }) => ranked?.find(({ close, fit }) => close && fit === "fits")?.lens;

/** Each liked focal length's exact match, its `ranked` lenses (null while they load), and the lens chosen for it. */
export function useMatches(asked, { ticks: { lensIds }, tick }) {
  const lenses = useCatalogueLenses(asked.gate);
  const pickedFor = ({ likedMm, ranked }) => ranked?.find(({ lens }) => lens.id === lensIds[likedMm])?.lens;
  return {
    matches: asked.liked.map((likedMm) => matchOf(likedMm, asked, lenses)),
    chosenFor: (match) => (match.likedMm in lensIds ? pickedFor(match) : safeChoice(match)),
    choose: (match, lens) => tick(null, match.likedMm, lens?.id),
  };
}
