import { useState } from "react";
import Button from "#components/Button";
import ConfirmModal from "#components/ConfirmModal";
import CustomFormatModal from "#components/CustomFormatModal";
import PickerModal from "#components/PickerModal";
import ThemedText from "#components/ThemedText";
import { useGateOptions } from "#hooks/useGateOptions";
import { useApply, useSaved } from "#hooks/useSaved";
import { useNotify, useServices } from "#hooks/useServices";
import { gateOptionId } from "#photography/gear/gateOptions";
import { fitsAsBack, gateOf } from "#photography/gear/gates";
import { changeBacks } from "#photography/gear/lensChanges";

// The backs that the set came with go first, and stay there when unticked.
function backOptions(options, formatId, heldIds, customFormats) {
  const held = ({ gate }) => heldIds.includes(gate.formatId);
  const others = options.filter(({ gate }) => gate.formatId !== formatId);
  return [
    ...others.filter(held).map((option) => ({ ...option, section: "In this set" })),
    ...others.filter((option) => !held(option) && fitsAsBack(option.gate, formatId, customFormats)),
  ];
}

export default function BacksModal({ set, onClose }) {
  const { saved } = useServices();
  const apply = useApply();
  const notify = useNotify();
  const customFormats = useSaved((state) => state.customFormats);
  const { formatId } = set;
  const heldIds = set.backs ?? [];
  const [backs, setBacks] = useState(heldIds);
  const [leaving, setLeaving] = useState(false);
  const [measuring, setMeasuring] = useState(false);
  const options = backOptions(useGateOptions(false), formatId, heldIds, customFormats);
  const changed = backs.length !== heldIds.length || backs.some((id) => !heldIds.includes(id));
  const toggle = (id) =>
    setBacks((ticked) => (ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]));

  function save() {
    onClose();
    apply(changeBacks(set, backs));
  }

  function addMeasured(addedId) {
    const formats = saved.getState().customFormats;
    const added = gateOf({ formatId: addedId }, formats);
    if (fitsAsBack(added, formatId, formats)) toggle(addedId);
    else notify(`“${added.name}” is too large to be a back on this camera`);
  }

  return (
    <>
      <PickerModal
        title="Backs and masks"
        placeholder="6×12, 4×10, Instax…"
        options={options}
        tickedIds={backs.map((back) => gateOptionId({ formatId: back }))}
        footer={
          <>
            <ThemedText variant="caption">Formats larger than the camera’s own are left out.</ThemedText>
            <Button variant="tinted" icon="add" title="Add a custom format" onPress={() => setMeasuring(true)} />
          </>
        }
        action={<Button title="Save" onPress={save} />}
        onPick={({ gate }) => toggle(gate.formatId)}
        onClose={changed ? () => setLeaving(true) : onClose}
      />
      {leaving && (
        <ConfirmModal
          title="Discard changes?"
          message="What you ticked has not been saved."
          icon="checkmark-circle-outline"
          confirmTitle="Discard"
          cancelTitle="Keep choosing"
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
      {measuring && <CustomFormatModal onAdded={addMeasured} onClose={() => setMeasuring(false)} />}
    </>
  );
}
