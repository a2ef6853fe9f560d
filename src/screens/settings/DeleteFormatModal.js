import { useState } from "react";
import ConfirmModal from "#components/ConfirmModal";
import GatePickerModal from "#components/GatePickerModal";
import { useApply, useSaved } from "#hooks/useSaved";
import { removeCustomFormat } from "#photography/gear/formatChanges";
import { countText } from "#utils/numbers";

/** Confirms the deletion and, for a format in use, asks what takes its place. */
export default function DeleteFormatModal({ format, onClose }) {
  const apply = useApply();
  const setCount = useSaved((state) => state.lensSets.filter(({ formatId }) => formatId === format.id).length);
  const isDefault = useSaved((state) => state.settings.defaultFormatId === format.id);
  const [choosingHeir, setChoosingHeir] = useState(false);
  const uses = [setCount > 0 && `used by ${countText(setCount, "lens set")}`, isDefault && "your default format"]
    .filter(Boolean)
    .join(" and is ");

  function remove(heir) {
    onClose();
    apply(removeCustomFormat(format.id, heir));
  }

  if (choosingHeir) {
    return (
      <GatePickerModal
        formatsOnly
        title={setCount ? "Move its sets to" : "New default format"}
        exceptFormatId={format.id}
        onPick={remove}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmModal
      title="Delete this format?"
      message={
        uses
          ? `“${format.name}” is ${uses}. Choose a format to take its place; no lens is lost.`
          : `“${format.name}” will be deleted for good.`
      }
      confirmTitle={uses ? "Choose and delete" : "Delete"}
      onConfirm={() => (uses ? setChoosingHeir(true) : remove())}
      onClose={onClose}
    />
  );
}
