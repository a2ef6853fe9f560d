import { lensCountText } from "#photography/gear/words";
import { useLensSets } from "./useLensSets";

const optionOf = (set) => ({
  id: set.id,
  title: set.name,
  subtitle: `${set.gate.name} · ${lensCountText(set.lenses.length)}`,
  section: "Your lens sets",
  gate: set.gate,
  set,
});

/** The user's sets as a picker lists them. */
export function useLensSetOptions() {
  const sets = useLensSets();
  return sets.filter(({ gate }) => gate).map(optionOf);
}
