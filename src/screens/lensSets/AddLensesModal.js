import { useState } from "react";
import Button from "#components/Button";
import ConfirmModal from "#components/ConfirmModal";
import LensPickerModal from "#components/LensPickerModal";
import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { addLenses, lensesToShare } from "#photography/gear/lensChanges";
import { lensCountText } from "#photography/gear/words";
import LensModal from "./LensModal";
import TypedLensRow from "./TypedLensRow";

const toggled = (lenses, lens) =>
  lenses.some(({ id }) => id === lens.id)
    ? lenses.filter(({ id }) => id !== lens.id)
    : [...lenses, lens].sort((a, b) => a.focalMm - b.focalMm);

/** Adds any number of lenses in one visit, from the user's other sets and the catalogue. */
export default function AddLensesModal({ set, onClose }) {
  const apply = useApply();
  const ownLenses = lensesToShare(set, useLensSets());
  const catalogue = useCatalogueLenses(set.gate);
  const [ticked, setTicked] = useState([]);
  const [task, setTask] = useState(null);
  const endTask = () => setTask(null);
  const tick = (lens) => setTicked((lenses) => toggled(lenses, lens));

  if (catalogue?.length === 0 && !ownLenses.length) return <LensModal set={set} onClose={onClose} />;

  function add() {
    onClose();
    apply(addLenses(set.id, ticked));
  }

  return (
    <>
      <LensPickerModal
        title="Add lenses"
        gate={set.gate}
        firstLenses={ownLenses}
        heldLenses={set.lenses}
        tickedIds={ticked.map(({ id }) => id)}
        header={<TypedLensRow inset onPress={() => setTask("type")} />}
        action={
          <Button
            title={ticked.length ? `Add ${lensCountText(ticked.length)}` : "Tick the lenses to add"}
            disabled={!ticked.length}
            onPress={add}
          />
        }
        onPick={tick}
        onClose={ticked.length ? () => setTask("leave") : onClose}
      />
      {task === "type" && <LensModal set={set} onAdded={ticked.length ? undefined : onClose} onClose={endTask} />}
      {task === "leave" && (
        <ConfirmModal
          title="Leave without adding?"
          message={`You have ticked ${lensCountText(ticked.length)}.`}
          icon="checkmark-circle-outline"
          confirmTitle="Discard"
          cancelTitle="Keep choosing"
          onConfirm={onClose}
          onClose={endTask}
        />
      )}
    </>
  );
}
