import { gateOf } from "#photography/gear/gates";
import { inOrder } from "#photography/gear/lensChanges";
import { useSaved } from "./useSaved";

/** The user's sets in order, each with its `lenses` in order and its `gate` (null if its format was lost). */
export function useLensSets() {
  const lensSets = useSaved((state) => state.lensSets);
  const lenses = useSaved((state) => state.lenses);
  const customFormats = useSaved((state) => state.customFormats);

  const sets = new Map(
    inOrder(lensSets).map((set) => [set.id, { ...set, gate: gateOf(set, customFormats), lenses: [] }]),
  );
  inOrder(lenses).forEach((lens) => sets.get(lens.setId)?.lenses.push(lens));
  return [...sets.values()];
}
