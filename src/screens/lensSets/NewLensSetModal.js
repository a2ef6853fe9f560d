import { useState } from "react";
import FormModal from "#components/FormModal";
import GateRow from "#components/GateRow";
import { useApply, useSaved } from "#hooks/useSaved";
import { addLensSet, freeSetName } from "#photography/gear/lensChanges";
import { newId } from "#utils/changes";
import { nameField } from "#utils/names";

/** Makes a set, named after its format or camera unless the user types a name. `onAdded` gets its id. */
export default function NewLensSetModal({ initialGate, onAdded, onClose }) {
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const [gate, setGate] = useState(initialGate);

  function create({ name }) {
    const id = newId();
    apply(addLensSet({ id, name, gate }));
    onAdded(id);
  }

  return (
    <FormModal
      title="New lens set"
      submitTitle="Create set"
      fields={[nameField("set", lensSets, { suggested: freeSetName(lensSets, gate) })]}
      onSubmit={create}
      onClose={onClose}
    >
      <GateRow gate={gate} onPick={setGate} inset />
    </FormModal>
  );
}
