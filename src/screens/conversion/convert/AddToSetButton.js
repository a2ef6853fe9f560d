import { useState } from "react";
import Button from "#components/Button";
import PickerModal from "#components/PickerModal";
import { useLensSetOptions } from "#hooks/useLensSetOptions";
import { useApply, useSaved } from "#hooks/useSaved";
import { addLenses, addLensSet, freeSetName } from "#photography/gear/lensChanges";
import { spanText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { newId } from "#utils/changes";

function SetPickerModal({ gate, lens, onClose }) {
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const existing = useLensSetOptions();
  const suits = (option) => option.gate.formatId === gate.formatId;
  const options = [
    ...existing.filter(suits),
    { id: "new", title: freeSetName(lensSets, gate), subtitle: gate.name, section: "A new set", gate },
    ...existing.filter((option) => !suits(option)).map((option) => ({ ...option, section: "Other formats" })),
  ].map((option) => ({ ...option, value: `${equivalentText(lens, option.gate)} mm`, detail: "on 35 mm" }));

  function add({ set, title }) {
    apply(
      set ? addLenses(set.id, [lens]) : addLensSet({ id: newId(), name: title, gate, lenses: [lens] }),
      `${spanText(lens)} mm added to ${title}`,
    );
  }

  return <PickerModal title={`Add the ${spanText(lens)} mm to`} options={options} onPick={add} onClose={onClose} />;
}

export default function AddToSetButton({ gate, lens }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button icon="add" title="Add to a lens set" disabled={!lens} onPress={() => setPicking(true)} />
      {picking && <SetPickerModal gate={gate} lens={lens} onClose={() => setPicking(false)} />}
    </>
  );
}
