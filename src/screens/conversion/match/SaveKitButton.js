import Button from "#components/Button";
import { useApply } from "#hooks/useSaved";
import { addLenses, addLensSet, freeSetName } from "#photography/gear/lensChanges";
import { lensCountText } from "#photography/gear/words";
import { lensesOf } from "#photography/optics/kit";
import { newId } from "#utils/changes";

function titleOf(set, tickedCount, newCount) {
  if (!tickedCount) return "Choose lenses to save";
  if (!set) return `Save ${lensCountText(newCount)} as a set`;
  return newCount ? `Add ${lensCountText(newCount)} to this set` : "Already in this set";
}

/** Saves the ticked lenses as a new set or, where the kit is for a set, adds those that it lacks. */
export default function SaveKitButton({ kit: { sets, gate, ticked }, onSaved }) {
  const apply = useApply();
  const set = sets.find(({ id }) => id === gate?.setId);
  const all = lensesOf(ticked);
  const lenses = set ? all.filter(({ setId }) => setId !== set.id) : all;

  function save() {
    if (set) {
      apply(addLenses(set.id, lenses), `Added to ${set.name}`);
    } else {
      const name = freeSetName(sets, gate);
      apply(addLensSet({ id: newId(), name, gate, lenses }), `Saved as ${name}`);
    }
    onSaved();
  }

  return (
    <Button
      className="shrink grow"
      title={titleOf(set, all.length, lenses.length)}
      disabled={!lenses.length}
      onPress={save}
    />
  );
}
