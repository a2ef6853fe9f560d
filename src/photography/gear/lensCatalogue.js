import { CAMERAS } from "./cameras";
import { ROLL_LENSES } from "./rollLenses";
import { VIEW_LENSES } from "./viewLenses";

const apertureIn = (label) => Number(/f\/([\d.]+)/.exec(label)[1]);

/** Shortest first. A saved copy gets an `id` of its own, and keeps the `catalogueId`. */
export const ALL_LENSES = [
  ...CAMERAS.flatMap(({ id, name }) =>
    (ROLL_LENSES[id] ?? []).map((lens) => ({ ...lens, cameraId: id, system: name })),
  ),
  ...VIEW_LENSES,
]
  .map((lens) => ({ ...lens, aperture: apertureIn(lens.label), catalogueId: lens.id }))
  .sort((a, b) => a.focalMm - b.focalMm);

/** The lenses made for a camera, or for any camera of a bare format. */
export function lensesFor(gate) {
  const { camera, ownFormatId = gate.formatId } = gate;
  const cameras = camera ? [camera] : CAMERAS.filter(({ formatId }) => formatId === ownFormatId);
  const cameraIds = new Set(cameras.map(({ id }) => id));
  return ALL_LENSES.filter(({ cameraId }) => (cameraId ? cameraIds.has(cameraId) : gate.takesViewLenses));
}
