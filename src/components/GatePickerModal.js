import { useState } from "react";
import { useGateOptions } from "#hooks/useGateOptions";
import { useResumedField } from "#hooks/useResumed";
import { useApply } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { noteRecentGate } from "#photography/gear/formatChanges";
import { gateOptionId } from "#photography/gear/gateOptions";
import { gateOf } from "#photography/gear/gates";
import Button from "./Button";
import CustomFormatModal from "./CustomFormatModal";
import PickerModal from "./PickerModal";

/**
 * The one picker for formats and cameras. `onPick` gets a gate, and the option that held it. With `onUnlisted`, the user
 * can say that their camera is not here.
 */
export default function GatePickerModal({
  formatsOnly,
  title = formatsOnly ? "Format" : "Format or camera",
  firstOptions,
  chosen,
  exceptFormatId,
  onPick,
  onUnlisted,
  onClose,
}) {
  const { saved } = useServices();
  const apply = useApply();
  const allOptions = useGateOptions(!formatsOnly);
  const [recentGates] = useResumedField("gear", "recentGates");
  const [adding, setAdding] = useState(false);
  const options = allOptions.filter(({ gate }) => gate.formatId !== exceptFormatId);
  const chosenSet =
    chosen?.setId && firstOptions?.find(({ gate }) => gate.setId === chosen.setId && gate.formatId === chosen.formatId);

  function pick(option) {
    if (!option.gate.setId) apply(noteRecentGate(option.gate));
    onPick(option.gate, option);
  }

  function pickAdded(formatId) {
    onClose();
    pick({ gate: gateOf({ formatId }, saved.getState().customFormats) });
  }

  return (
    <>
      <PickerModal
        title={title}
        placeholder={formatsOnly ? "4×5, 645, XPan, APS-C…" : "4×5, Pentax 67, GFX…"}
        options={options}
        recent={recentGates.flatMap((choice) => options.filter(({ id }) => id === gateOptionId(choice)))}
        first={firstOptions}
        chosenId={chosenSet ? chosenSet.id : chosen && gateOptionId(chosen)}
        footer={
          <>
            {onUnlisted && (
              <Button variant="tinted" icon="create-outline" title="My camera is not listed" onPress={onUnlisted} />
            )}
            <Button variant="tinted" icon="add" title="Add a custom format" onPress={() => setAdding(true)} />
          </>
        }
        onPick={pick}
        onClose={onClose}
      />
      {adding && <CustomFormatModal onAdded={pickAdded} onClose={() => setAdding(false)} />}
    </>
  );
}
