import { gatesOfSet } from "#photography/gear/gates";
import { inOrder } from "#photography/gear/lensChanges";
import { leftIn } from "#utils/changes";
import { useSaved } from "./useSaved";

function assembled(lensSets, lenses, customFormats) {
  const sets = new Map();
  for (const set of inOrder(lensSets)) sets.set(set.id, { ...set, gates: gatesOfSet(set, customFormats), lenses: [] });
  inOrder(lenses).forEach((lens) => sets.get(lens.setId)?.lenses.push(lens));
  return [...sets.values()];
}

/** The user's sets in order, each with its `lenses` and its `gates`. Switching a back changes none of this. */
export function useSetContents() {
  const lensSets = useSaved((state) => state.lensSets);
  const lenses = useSaved((state) => state.lenses);
  const customFormats = useSaved((state) => state.customFormats);
  return assembled(lensSets, lenses, customFormats);
}

const gateInUse = ({ id, gates }, backsInUse) => gates.find(({ formatId }) => formatId === backsInUse[id]) ?? gates[0];

/** The same, each with the `gate` in use (null if its format was lost). */
export function useLensSets() {
  const backsInUse = useSaved((state) => leftIn(state, "gear").backsInUse);
  return useSetContents().map((set) => ({ ...set, gate: gateInUse(set, backsInUse) ?? null }));
}
