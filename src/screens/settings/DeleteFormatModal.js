import { useState } from "react";
import ConfirmModal from "#components/ConfirmModal";
import GatePickerModal from "#components/GatePickerModal";
import { useApply, useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { droppedBacksText, removeCustomFormat } from "#photography/gear/formatChanges";
import { quotedNames } from "#photography/gear/words";
import { countText } from "#utils/numbers";

/** Confirms the deletion and, for a format in use, asks what takes its place. */
export default function DeleteFormatModal({ format, onClose }) {
  const { saved } = useServices();
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const setCount = lensSets.filter(({ formatId }) => formatId === format.id).length;
  const backed = lensSets.filter(({ backs }) => backs?.includes(format.id));
  const asBack = backed.length ? ` It is a back or mask in ${quotedNames(backed)}, and will be taken off.` : "";
  const isDefault = useSaved((state) => state.settings.defaultFormatId === format.id);
  const [choosingHeir, setChoosingHeir] = useState(false);
  const uses = [setCount > 0 && `used by ${countText(setCount, "lens set")}`, isDefault && "your default format"]
    .filter(Boolean)
    .join(" and is ");

  function remove(heir) {
    onClose();
    const change = removeCustomFormat(format.id, heir);
    apply(change, droppedBacksText(change, saved.getState()));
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
          ? `“${format.name}” is ${uses}. Choose a format to take its place; no lens is lost.${asBack}`
          : `“${format.name}” will be deleted for good.${asBack}`
      }
      confirmTitle={uses ? "Choose and delete" : "Delete"}
      onConfirm={() => (uses ? setChoosingHeir(true) : remove())}
      onClose={onClose}
    />
  );
}
