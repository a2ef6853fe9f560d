import { addRecords, editRecord, editSettings, leave, newId, removeRecord, sameData, together } from "#utils/changes";
import { fittedName, freeName } from "#utils/names";
import { choiceOf, fittingBacks } from "./gates";
import { lensFigures } from "./records";

export const inOrder = (records) => [...records].sort((a, b) => a.order - b.order);

const nextOrder = (records) => records.reduce((next, { order }) => Math.max(next, order + 1), 0);

const lensesOfSet = (state, setId) => state.lenses.filter((lens) => lens.setId === setId);

/** A lens that is in several sets has a record in each. This is the same for all of them. */
export const identityOf = ({ id, sameAs }) => sameAs ?? id;

function sharedIdentity(lens, saved) {
  const original = lens.setId && saved.find(({ id }) => id === lens.id);
  return original && sameData(lensFigures(original), lensFigures(lens)) ? identityOf(original) : undefined;
}

/** `lenses` may be typed, from the catalogue, or from another set. */
export const addLenses = (setId, lenses) => (state) => {
  const first = nextOrder(lensesOfSet(state, setId));
  const records = lenses.map(({ label, unit, pupilRatio, catalogueId, edited, ...lens }, index) => ({
    id: newId(),
    setId,
    order: first + index,
    ...lensFigures(lens),
    ...{ label, unit, pupilRatio, catalogueId, edited },
    sameAs: sharedIdentity(lens, state.lenses),
  }));
  return addRecords("lenses", ...records)(state);
};

/** The lenses of the other `sets` that `set` lacks, once each and with a `setName`. Those of like cameras come first. */
export function lensesToShare(set, sets) {
  const seen = new Set(set.lenses.map(identityOf));
  const alike = ({ gate }) => gate?.takesViewLenses === set.gate?.takesViewLenses;
  return [...sets]
    .sort((a, b) => alike(b) - alike(a))
    .flatMap(({ name, lenses }) => lenses.map((lens) => ({ ...lens, setName: name })))
    .filter((lens) => !seen.has(identityOf(lens)) && seen.add(identityOf(lens)));
}

/** Changes a lens in every set that it is in. */
export const editLens = (lens, fields) => (state) => {
  const records = state.lenses.filter((record) => identityOf(record) === identityOf(lens));
  return together(...records.map(({ id }) => editRecord("lenses", id, fields)))(state);
};

/** "Pentax 67 kit", or "Pentax 67 kit 2" when that is taken. */
export const freeSetName = (lensSets, gate) =>
  freeName(fittedName(gate.camera ? gate.name : gate.shortName, " kit"), lensSets);

/** A set that is made for another set's gate gets that set's camera and backs. */
export const addLensSet =
  ({ id, name, gate, ownCamera, lenses = [] }) =>
  (state) => {
    const model = state.lensSets.find((set) => set.id === gate.setId) ?? { ...choiceOf(gate), ownCamera };
    return together(
      addRecords("lensSets", { ...model, id, name, order: nextOrder(state.lensSets) }),
      addLenses(id, lenses),
      model.formatId === gate.formatId ? together() : chooseBack(id, gate.formatId),
    )(state);
  };

export const removeLensSet = (id) =>
  together(
    removeRecord("lensSets", id),
    ({ lenses }) => ({ lenses: lenses.filter(({ setId }) => setId !== id) }),
    editSettings(({ lastLensSetId }) => (lastLensSetId === id ? { lastLensSetId: null } : {})),
  );

/** Puts one of a set's backs on its camera, for every tool. */
export const chooseBack = (setId, formatId) =>
  leave("gear", ({ backsInUse }) => ({ backsInUse: { ...backsInUse, [setId]: formatId } }));

/** Taking off the back that is in use leaves the camera with its own format. */
export const changeBacks = (set, backs) =>
  together(
    editRecord("lensSets", set.id, { backs }),
    backs.includes(set.gate.formatId) ? together() : chooseBack(set.id, set.formatId),
  );

/** `camera` is { formatId, cameraId, ownCamera }. The set keeps its lenses, and the backs that still fit. */
export const changeCamera = (set, camera) => (state) =>
  together(
    editRecord("lensSets", set.id, { ...camera, backs: fittingBacks({ ...set, ...camera }, state.customFormats) }),
    camera.formatId === set.formatId ? together() : chooseBack(set.id, camera.formatId),
  )(state);

// Renumbers all the siblings, because stored orders may have gaps or ties.
function moveAmong(records, siblings, id, step) {
  const ids = inOrder(siblings).map((record) => record.id);
  const from = ids.indexOf(id);
  ids.splice(Math.max(0, from + step), 0, ...ids.splice(from, 1));
  const orders = new Map(ids.map((each, order) => [each, order]));
  return records.map((record) => (orders.has(record.id) ? { ...record, order: orders.get(record.id) } : record));
}

export const moveLensSet =
  ({ id }, step) =>
  ({ lensSets }) => ({ lensSets: moveAmong(lensSets, lensSets, id, step) });

export const moveLens =
  ({ id, setId }, step) =>
  (state) => ({ lenses: moveAmong(state.lenses, lensesOfSet(state, setId), id, step) });
