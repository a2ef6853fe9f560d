import Button from "#components/Button";
import PickerModal from "#components/PickerModal";
import { useLensSetOptions } from "#hooks/useLensSetOptions";

export default function SetPickerModal({ chosenId, onPick, onEdit, onClose }) {
  function edit() {
    onClose();
    onEdit();
  }
  return (
    <PickerModal
      title="Lens set"
      placeholder="Name or format"
      options={useLensSetOptions()}
      chosenId={chosenId}
      footer={<Button variant="tinted" icon="create-outline" title="Edit lens sets" onPress={edit} />}
      onPick={({ set }) => onPick(set)}
      onClose={onClose}
    />
  );
}
