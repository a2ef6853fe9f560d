import Button from "../../components/Button";
import PickerModal from "../../components/PickerModal";
import { lensCountText } from "../../utils/lensText";

export default function SetPickerModal({ sets, chosenId, onPick, onEdit, onClose }) {
  function edit() {
    onClose();
    onEdit();
  }
  return (
    <PickerModal
      title="Lens set"
      placeholder="Name or format"
      options={sets.map((set) => ({
        id: set.id,
        title: set.name,
        subtitle: `${set.gate.name} · ${lensCountText(set.lenses.length)}`,
        set,
      }))}
      chosenId={chosenId}
      footer={<Button variant="tinted" icon="create-outline" title="Edit lens sets" onPress={edit} />}
      onPick={({ set }) => onPick(set)}
      onClose={onClose}
    />
  );
}
