import { addRecords, newId, removeRecord, repointSetting, together } from "#utils/changes";
import { MAX_NAME_LENGTH } from "#utils/names";
import { choiceOf } from "./gates";

export const inOrder = (records) => [...records].sort((a, b) => a.order - b.order);

const nextOrder = (records) => records.reduce((next, { order }) => Math.max(next, order + 1), 0);

const lensesOfSet = (state, setId) => state.lenses.filter((lens) => lens.setId === setId);

export const addLenses = (setId, lenses) => (state) => {
  const first = nextOrder(lensesOfSet(state, setId));
  const records = lenses.map(({ focalMm, label, zoomMaxMm, kind, flangeMm }, index) => ({
    id: newId(),
    setId,
    focalMm,
    label,
    order: first + index,
    zoomMaxMm,
    kind,
    flangeMm,
  }));
  return addRecords("lenses", ...records)(state);
};

// Leaves room for " kit" and a number.
const STEM_LENGTH = MAX_NAME_LENGTH - 10;

/** "Pentax 67 kit", or "Pentax 67 kit 2" when that is taken. */
export function freeSetName(lensSets, gate) {
  const stem = `${[...(gate.camera ? gate.name : gate.shortName)].slice(0, STEM_LENGTH).join("")} kit`;
  const taken = new Set(lensSets.map(({ name }) => name));
  let name = stem;
  for (let copy = 2; taken.has(name); copy++) name = `${stem} ${copy}`;
  return name;
}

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
    repointSetting("lastLensSetId", id, null),
  );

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
