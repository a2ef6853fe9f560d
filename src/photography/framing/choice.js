import { FORMATS } from "#photography/gear/formats";
import { choiceInAddress, choiceOf, gateOf, UNKNOWN_FORMAT } from "#photography/gear/gates";
import { readFocal } from "#photography/gear/lengths";
import { normalFocal } from "#photography/optics/conversion";
import { focalOn } from "#photography/optics/lensFocals";
import { paramText } from "#utils/addressParams";
import { leftIn } from "#utils/changes";

// A choice is { formatId, cameraId, setId, focalMm, lensId }. Whatever it leaves out follows from the rest.

const UNKNOWN_SET = "The link names a lens set that is not on this device.";

/** A format's own set: for choice one made for the same camera, and one that has lenses. */
export function ownSet(sets, { formatId, cameraId }) {
  const rank = (set) => 2 * Boolean(cameraId && set.cameraId === cameraId) + Math.sign(set.lenses.length);
  return sets.filter((set) => set.formatId === formatId).sort((a, b) => rank(b) - rank(a) || a.order - b.order)[0];
}

/** From the address, else the last visit. `problem` says what was wrong with the address. */
export function openingChoice(params, sets, state) {
  const { settings, customFormats } = state;
  const { framing } = leftIn(state, "viewfinder");
  const setOf = (setId) => sets.find(({ id }) => id === setId);
  const asked = choiceInAddress(params);
  const askedGate = asked && gateOf(asked, customFormats);
  const askedSet = setOf(paramText(params?.set));
  const { value: focalMm, error } = readFocal(paramText(params?.focal) ?? "");
  const problem =
    (asked && !askedGate && UNKNOWN_FORMAT) ||
    (params?.set != null && !askedSet && UNKNOWN_SET) ||
    (error && `The link’s focal length was not used. ${error}`);

  if (askedGate || askedSet) {
    const lastSet = setOf(settings.lastLensSetId);
    const set = askedSet ?? (lastSet?.formatId === askedGate.formatId && !askedGate.camera ? lastSet : null);
    return { ...choiceOf(askedGate ?? askedSet), setId: set?.id, focalMm, problem };
  }
  const last = framing && gateOf(framing, customFormats) && framing;
  return {
    ...(last || choiceOf(setOf(settings.lastLensSetId) ?? {})),
    setId: settings.lastLensSetId,
    ...(focalMm && { focalMm, lensId: undefined }),
    problem,
  };
}

/** The focal that a choice means among these lenses, which may have been edited or deleted since it was made. */
export function chosenFocal({ focalMm, lensId }, lenses, gate) {
  const lens = lenses.find((each) => (lensId ? each.id === lensId : focalOn(each, focalMm).focalMm === focalMm));
  if (lens) return focalOn(lens, focalMm ?? lens.focalMm);
  if (focalMm && !lensId) return { focalMm };
  return lenses.length ? focalOn(lenses[0], lenses[0].focalMm) : { focalMm: normalFocal(gate) };
}

const MAJOR_FORMATS = ["35mm", "6x4.5", "6x6", "6x7", "6x8", "6x9", "6x12", "6x17", "4x5", "5x7", "8x10"];

/** The format after this one, among the major formats and those that the user made or has a set for. */
export function nextFormatId(formatId, lensSets, customFormats) {
  const wanted = new Set([formatId, ...MAJOR_FORMATS, ...lensSets.map((set) => set.formatId)]);
  const ids = [...FORMATS.filter(({ id }) => wanted.has(id)), ...customFormats].map(({ id }) => id);
  return ids[(ids.indexOf(formatId) + 1) % ids.length];
}
