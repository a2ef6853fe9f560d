import Button from "./Button";
import DialogModal from "./DialogModal";

/** Asks before something is lost. Open while mounted. */
export default function ConfirmModal({ confirmTitle = "Delete", onConfirm, ...dialog }) {
  return (
    <DialogModal tone="error" icon="trash-outline" {...dialog}>
      <Button variant="danger" title={confirmTitle} onPress={onConfirm} />
    </DialogModal>
  );
}
