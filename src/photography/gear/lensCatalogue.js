import { CAMERAS } from "./cameras";
import { takesViewLenses } from "./gates";
import { ROLL_LENSES } from "./rollLenses";
import { VIEW_LENSES } from "./viewLenses";

/** The lenses made for a camera, or for any camera of a bare format, shortest first. */
export function lensesFor(gate) {
  const cameras = gate.camera ? [gate.camera] : CAMERAS.filter(({ formatId }) => formatId === gate.formatId);
  const lineUps = cameras.flatMap(({ id, name }) => (ROLL_LENSES[id] ?? []).map((lens) => ({ ...lens, system: name })));
  return [...lineUps, ...(takesViewLenses(gate) ? VIEW_LENSES : [])]
    .map((lens) => ({ ...lens, id: `${lens.system ?? "View"}: ${lens.focalMm} ${lens.label}` }))
    .sort((a, b) => a.focalMm - b.focalMm);
}
