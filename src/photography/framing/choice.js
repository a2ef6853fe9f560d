import { FORMATS } from "#photography/gear/formats";
import { choiceInAddress, choiceOf, gateOf, UNKNOWN_FORMAT } from "#photography/gear/gates";
import { LENGTH_LIMITS, readFocal } from "#photography/gear/lengths";
import { chooseBack } from "#photography/gear/lensChanges";
import { normalFocal } from "#photography/optics/conversion";
import { focalOn } from "#photography/optics/lensFocals";
import { paramText } from "#utils/addressParams";
import { editSettings, leave, sameData, together } from "#utils/changes";

// A view is the { gate, set, focal } being looked through, and a framing is a view as it is stored (see records.js).
// What is owned is { sets, customFormats, defaultGate, lastLensSetId }.

const UNKNOWN_SET = "The link names a lens set that is not on this device.";
const MAJOR_FORMATS = ["35mm", "6x4.5", "6x6", "6x7", "6x8", "6x9", "6x12", "6x17", "4x5", "5x7", "8x10"];

const setOf = (sets, setId) => sets.find(({ id }) => id === setId);

const gateIn = (set, formatId) => set?.gates.find((gate) => gate.formatId === formatId);

/** The best set with a format: one made for the camera, the one in use, one with lenses, or one that needs no back. */
function setFor(sets, { formatId, cameraId }, inUse) {
  const rank = (set) =>
    8 * Boolean(cameraId && set.cameraId === cameraId) +
    4 * (set.id === inUse?.id) +
    2 * Math.sign(set.lenses.length) +
    (set.formatId === formatId);
  return sets.filter((set) => gateIn(set, formatId)).sort((a, b) => rank(b) - rank(a) || a.order - b.order)[0];
}

function ownSet(sets, choice, inUse) {
  const madeForIt = sets.filter(({ formatId }) => formatId === choice.formatId);
  return setFor(madeForIt, choice, inUse);
}

/** The focal that a choice means among these lenses, which may have been edited or deleted since it was made. */
function chosenFocal({ focalMm, lensId }, lenses, gate) {
  const lens = lenses.find((each) => (lensId ? each.id === lensId : focalOn(each, focalMm).focalMm === focalMm));
  if (lens) return focalOn(lens, focalMm ?? lens.focalMm);
  if (focalMm && !lensId) return { focalMm };
  return lenses.length ? focalOn(lenses[0], lenses[0].focalMm) : { focalMm: normalFocal(gate) };
}

export const framingOf = ({ gate, set, focal }) => ({
  ...choiceOf(gate),
  setId: set?.id,
  setGate: set && choiceOf(set.gate),
  focalMm: focal?.focalMm && Math.min(focal.focalMm, LENGTH_LIMITS.max),
  lensId: focal?.lensId,
});

/** A framing, moved on to the set that it was waiting for, or to its own set's new format, camera or back. */
export function followed(framing, sets) {
  if (!framing) return framing;
  const { filledBefore, setId, setGate, lensId } = framing;
  const filled = filledBefore && sets.find(({ id, lenses }) => lenses.length && !filledBefore.includes(id));
  if (filled) return framingOf({ gate: filled.gate, set: filled });
  const set = setOf(sets, setId);
  if (!set || ["formatId", "cameraId"].every((key) => sameData(set.gate[key], setGate?.[key]))) return framing;
  return { ...framingOf({ gate: set.gate, set, focal: lensId && framing }), filledBefore };
}

/** What a framing shows today. Whatever it leaves out, or names and has since gone, follows from the rest. */
export function viewOf(framing, { sets, customFormats, defaultGate, lastLensSetId }) {
  const named = framing && gateOf(framing, customFormats);
  const last = named ? setOf(sets, framing.setId) : (setOf(sets, lastLensSetId) ?? ownSet(sets, defaultGate));
  const plain = named ?? last?.gate ?? defaultGate;
  const set = last?.lenses.length || gateIn(last, plain.formatId) ? last : ownSet(sets, plain);
  const own = gateIn(set, plain.formatId);
  const { cameraId } = named ? framing : plain;
  const isOwn = cameraId
    ? own?.cameraId === cameraId
    : ["widthMm", "heightMm"].every((side) => own?.[side] === plain[side]);
  const gate = isOwn ? own : plain;
  return { gate, set, focal: chosenFocal(named ? framing : {}, set?.lenses ?? [], gate) };
}

/** What an address asks for, and the `problem` with any part that cannot be used. */
export function askedIn(params, { sets, customFormats }) {
  const choice = choiceInAddress(params);
  const known = choice && gateOf(choice, customFormats);
  const set = setOf(sets, paramText(params?.set));
  const { value: focalMm, error } = readFocal(paramText(params?.focal) ?? "");
  const problem =
    (choice && !known && UNKNOWN_FORMAT) ||
    (params?.set != null && !set && UNKNOWN_SET) ||
    (error && `The link’s focal length was not used. ${error}`);
  return { gate: known ? choice : set?.gate, set, focalMm, problem };
}

/** What was `asked` for, over what was left. It names the set in view, so that a change to that set can be followed. */
export function openingFraming(asked, left, owned) {
  const last = followed(left, owned.sets);
  const resumed = viewOf(last, owned);
  const gate = asked.gate ?? resumed.gate;
  const set = asked.set ?? (asked.gate ? setFor(owned.sets, gate, resumed.set) : resumed.set);
  if (asked.focalMm) return framingOf({ gate, set, focal: chosenFocal(asked, set?.lenses ?? []) });
  if (asked.gate) return framingOf({ gate, set });
  return set ? framingOf({ gate, set, focal: last?.focalMm && resumed.focal }) : last;
}

/** The change that keeps a framing, and makes its set the active one. */
export const settleOn = (framing) =>
  together(leave("viewfinder", { framing }), editSettings({ lastLensSetId: framing.setId ?? null }));

const withBack = (set, formatId) => set && { ...set, gate: gateIn(set, formatId) ?? set.gate };

const fitBack = (set) => (set?.gates.length > 1 ? chooseBack(set.id, set.gate.formatId) : together());

/** The change to another view. One of a set's backs goes on its camera for every tool. */
export function lookThrough(view, firstBack) {
  const set = withBack(view.set, view.gate.formatId);
  return together(fitBack(set), settleOn({ ...framingOf({ ...view, set }), firstBack }));
}

// A format brings its own set if it has one, and otherwise keeps the lens in use.
const movedTo = (gate, own, { set, focal }) =>
  own && own.id !== set?.id ? { gate, set: own } : { gate, set, focal: set?.lenses.length ? focal : undefined };

export const lookAtGate = (gate, view, { sets }) => lookThrough(movedTo(gate, setFor(sets, gate, view.set), view));

/** The format after this one, among the major formats and those that the user made or has a set for. */
function nextFormatId(formatId, passed, { sets, customFormats }) {
  const usual = [...MAJOR_FORMATS, ...customFormats.map(({ id }) => id)].filter((id) => !gateIn(passed, id));
  const wanted = new Set([formatId, ...usual, ...sets.map((set) => set.formatId)]);
  const ids = [...FORMATS, ...customFormats].map(({ id }) => id).filter((id) => wanted.has(id));
  return ids[(ids.indexOf(formatId) + 1) % ids.length];
}

/**
 * The change for a tap on the format: once round the set's backs, starting from `firstBack`, and then on to the other
 * formats. A set that was only passed through keeps the back that it had.
 */
export function lookAtNextFormat(view, firstBack, owned) {
  const { gate, set } = view;
  const current = gateIn(set, gate.formatId);
  const first = gateIn(set, firstBack) ?? current;
  const next = current && set.gates[(set.gates.indexOf(current) + 1) % set.gates.length];
  if (next && next !== first) return lookThrough(movedTo(next, set, view), first.formatId);

  const passed = withBack(set, first?.formatId);
  const format = { formatId: nextFormatId(current ? set.formatId : gate.formatId, set, owned) };
  const own = ownSet(owned.sets, format, set);
  return together(fitBack(passed), lookThrough(movedTo(own?.gate ?? format, own, { ...view, set: passed })));
}
