import { choiceInAddress, choiceOf } from "#photography/gear/gates";
import { entryInAddress, lengthInput, readFocal, readFocalSpan } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";
import { extentOf } from "./conversion";
import { hasFixedLens, nearestFocal, standardFocalFor } from "./usualFocals";

// How each choice changes where Convert is left: see records.js for the fields.

/** The part of a gate that is remembered, its set included. */
export const gearChoiceOf = (gate) => ({ ...choiceOf(gate), setId: gate.setId });

/** Whether two gates are the same format, the same camera, or backs of the same set. */
export const sameGear = (one, other) =>
  one?.setId || other.setId
    ? one?.setId === other.setId
    : one?.formatId === other.formatId && one.cameraId === other.cameraId;

/** The same length in another unit. Text that cannot be read stays as it is. */
export function entryInUnit(read, entry, unit) {
  if (entry.unit === unit) return entry;
  const { value, text } = lengthInput(read, entry);
  return value ? { mm: value, unit } : { text, unit };
}

/** A focal length, or a zoom's shorter one, with the whole `span` as it was typed. */
export function readLens(text, unit) {
  const reading = readFocalSpan(text, unit);
  return reading.value ? { value: reading.value.focalMm, span: reading.value } : reading;
}

export const traitsOf = ({ zoomMaxMm, kind }) => ({ zoomMaxMm, kind });

/** The lens as far as it is known without the catalogue, or null with no focal length to read. */
export function rememberedLens({ focal, lensId, lensTraits }) {
  const { value: focalMm, span } = focal ? lengthInput(readLens, focal) : {};
  return focalMm ? { focalMm, ...span, ...(lensId && lensTraits) } : null;
}

export const lensInAddress = (params) => ({
  ...(params?.format && { gate: choiceInAddress(params), focal: null, lensId: null }),
  ...(params?.focal != null && { focal: entryInAddress(paramText(params.focal)), lensId: null }),
});

/** A named lens comes in its own unit, and a bare focal length in the field's. */
export const choosingLens = (lens, unit = "mm") => ({
  focal: { mm: lens.focalMm, unit: lens.id ? (lens.unit ?? "mm") : unit },
  lensId: lens.id ?? null,
  lensTraits: traitsOf(lens),
});

function mountsOn(next, lens, gate) {
  if (gate.takesViewLenses && !lens.system) return next.takesViewLenses;
  return next.camera ? next.cameraId === (lens.cameraId ?? gate.cameraId) : next.formatId === gate.formatId;
}

function lensOfSet({ lenses }, next, { lens, entry }) {
  const focals = lenses.map(({ focalMm }) => focalMm);
  const keeps = entry.text || !lenses.length || focals.includes(lens?.focalMm);
  const wantedMm = keeps ? lens?.focalMm : nearestFocal(focals, extentOf(next));
  return lenses.find(({ id }) => id === lens?.id) ?? lenses.find(({ focalMm }) => focalMm === wantedMm);
}

/** What becomes of the lens on screen (`shown` has its gate, lens and entry) when the `next` gate is chosen. */
export function lensAfterMove(shown, next, set) {
  const { gate, lens, entry } = shown;
  if (sameGear(gate, next)) return { focal: entry };
  const own = set && lensOfSet(set, next, shown);
  if (own) return choosingLens(own);
  if (lens?.id && mountsOn(next, lens, gate)) return { focal: entry };
  if (hasFixedLens(next)) return choosingLens({ focalMm: standardFocalFor(next) });
  // Only large-format lenses are sold by the inch.
  return { focal: next.takesViewLenses ? entry : entryInUnit(readFocal, entry, "mm"), lensId: null };
}
