import { useState } from "react";
import FormModal from "#components/FormModal";
import { useApply, useSaved } from "#hooks/useSaved";
import { choiceOf, gatesOfSet } from "#photography/gear/gates";
import { addLensSet, freeSetName } from "#photography/gear/lensChanges";
import { newId } from "#utils/changes";
import { nameField } from "#utils/names";
import CameraRow from "./CameraRow";

/** Makes a set, named after its format or camera unless the user types a name. `onAdded` gets its id. */
export default function NewLensSetModal({ initialGate, onAdded, onClose }) {
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const customFormats = useSaved((state) => state.customFormats);
  const [camera, setCamera] = useState(choiceOf(initialGate));
  const [gate = initialGate] = gatesOfSet(camera, customFormats);

  function create({ name }) {
    const id = newId();
    apply(addLensSet({ id, name, gate, ownCamera: camera.ownCamera }));
    onAdded(id);
  }

  return (
    <FormModal
      title="New lens set"
      submitTitle="Create set"
      fields={[nameField("set", lensSets, { suggested: freeSetName(lensSets, gate) })]}
      changed={Boolean(camera.ownCamera)}
      onSubmit={create}
      onClose={onClose}
    >
      <CameraRow inset camera={camera} onChange={setCamera} />
    </FormModal>
  );
}
