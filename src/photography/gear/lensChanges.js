import { addRecords, editSettings, leave, newId, removeRecord, together } from "#utils/changes";
import { fittedName, freeName } from "#utils/names";
import { choiceOf } from "./gates";
import { lensFigures } from "./records";

export const inOrder = (records) => [...records].sort((a, b) => a.order - b.order);

const nextOrder = (records) => records.reduce((next, { order }) => Math.max(next, order + 1), 0);

const lensesOfSet = (state, setId) => state.lenses.filter((lens) => lens.setId === setId);

export const addLenses = (setId, lenses) => (state) => {
  const first = nextOrder(lensesOfSet(state, setId));
  const records = lenses.map(({ label, unit, pupilRatio, catalogueId, edited, ...lens }, index) => ({
    id: newId(),
    setId,
    order: first + index,
    ...lensFigures(lens),
    ...{ label, unit, pupilRatio, catalogueId, edited },
  }));
  return addRecords("lenses", ...records)(state);
};

/** "Pentax 67 kit", or "Pentax 67 kit 2" when that is taken. */
export const freeSetName = (lensSets, gate) =>
  freeName(fittedName(gate.camera ? gate.name : gate.shortName, " kit"), lensSets);

export const addLensSet =
  ({ id, name, gate, lenses = [] }) =>
  (state) =>
    together(
      addRecords("lensSets", { id, name, ...choiceOf(gate), order: nextOrder(state.lensSets) }),
      addLenses(id, lenses),
    )(state);

export const removeLensSet = (id) =>
  together(
    removeRecord("lensSets", id),
    ({ lenses }) => ({ lenses: lenses.filter(({ setId }) => setId !== id) }),
    editSettings(({ lastLensSetId }) => (lastLensSetId === id ? { lastLensSetId: null } : {})),
  );

/** Puts one of a set's backs on its camera, for every tool. */
export const chooseBack = (setId, formatId) =>
  leave("gear", ({ backsInUse }) => ({ backsInUse: { ...backsInUse, [setId]: formatId } }));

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
