import { useState } from "react";
import Button from "#components/Button";
import PickerModal from "#components/PickerModal";
import { useLensSetOptions } from "#hooks/useLensSetOptions";
import { useApply, useSaved } from "#hooks/useSaved";
import { addLenses, addLensSet, freeSetName } from "#photography/gear/lensChanges";
import { focalText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { backOf } from "#photography/optics/ownLenses";
import { newId } from "#utils/changes";

function setOptions(existing, newName, gate, lens) {
  const sameFormatIn = ({ set }) => backOf(set, gate);
  const others = existing.filter(({ set }) => set.id !== lens.setId);
  return [
    ...others.filter(sameFormatIn).map((option) => ({ ...option, gate: sameFormatIn(option) })),
    { id: "new", title: newName, subtitle: gate.name, section: "A new set", gate },
    ...others.filter((option) => !sameFormatIn(option)).map((option) => ({ ...option, section: "Other formats" })),
  ].map((option) => ({ ...option, value: `${equivalentText(lens, option.gate)} mm`, detail: "on 35 mm" }));
}

function SetPickerModal({ gate, lens, onClose }) {
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const options = setOptions(useLensSetOptions(), freeSetName(lensSets, gate), gate, lens);

  function add({ set, title }) {
    apply(
      set ? addLenses(set.id, [lens]) : addLensSet({ id: newId(), name: title, gate, lenses: [lens] }),
      `${focalText(lens)} added to ${title}`,
    );
  }

  return <PickerModal title={`Add the ${focalText(lens)} to`} options={options} onPick={add} onClose={onClose} />;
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
