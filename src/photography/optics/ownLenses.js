// A lens that is in several sets is still one lens.
function distinct(lenses) {
  const seen = new Set();
  return lenses.filter(({ focalMm, zoomMaxMm, label, circleMm, kind }) => {
    const key = [focalMm, zoomMaxMm, label, circleMm, kind].join();
    return !seen.has(key) && seen.add(key);
  });
}

export const backOf = (set, { formatId }) => set.gates.find((gate) => gate.formatId === formatId);

function sharesMount(set, gate) {
  if (gate.takesViewLenses) return set.gate?.takesViewLenses;
  return gate.cameraId && gate.cameraId === set.gate?.cameraId;
}

/** The lenses that the user already shoots on a gate: its set's, or those of every set with its format and mount. */
export function lensesShotOn(sets, gate) {
  if (gate.setId) return sets.find(({ id }) => id === gate.setId).lenses;
  const alike = sets.filter((set) => backOf(set, gate) && (!gate.camera || sharesMount(set, gate)));
  return distinct(alike.flatMap(({ lenses }) => lenses));
}

/** Every lens of the user's that mounts on a gate's camera, its own set's first. `listed` is its catalogue. */
export function lensesThatMount(sets, gate, listed) {
  const listedIds = new Set(listed.map(({ id }) => id));
  const mounts = (lens, set) => (lens.catalogueId ? listedIds.has(lens.catalogueId) : sharesMount(set, gate));
  return distinct([
    ...(sets.find(({ id }) => id === gate.setId)?.lenses ?? []),
    ...sets.flatMap((set) => set.lenses.filter((lens) => mounts(lens, set))),
  ]);
}
