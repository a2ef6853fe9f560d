import { gatesOfSet } from "#photography/gear/gates";
import { inOrder } from "#photography/gear/lensChanges";
import { leftIn } from "#utils/changes";
import { useSaved } from "./useSaved";

function assembled(lensSets, lenses, customFormats, backsInUse) {
  const sets = new Map();
  for (const set of inOrder(lensSets)) {
    const gates = gatesOfSet(set, customFormats);
    const gate = gates.find(({ formatId }) => formatId === backsInUse[set.id]) ?? gates[0] ?? null;
    sets.set(set.id, { ...set, gates, gate, lenses: [] });
  }
  inOrder(lenses).forEach((lens) => sets.get(lens.setId)?.lenses.push(lens));
  return [...sets.values()];
}

/** The user's sets in order, each with its `lenses`, its `gates`, and the `gate` in use (null if its format was lost). */
export function useLensSets() {
  const lensSets = useSaved((state) => state.lensSets);
  const lenses = useSaved((state) => state.lenses);
  const customFormats = useSaved((state) => state.customFormats);
  const backsInUse = useSaved((state) => leftIn(state, "gear").backsInUse);
  return assembled(lensSets, lenses, customFormats, backsInUse);
}
