import { useState } from "react";
import LensPickerModal from "#components/LensPickerModal";
import ListRow from "#components/ListRow";
import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useLensSets } from "#hooks/useLensSets";
import { useResumedField } from "#hooks/useResumed";
import { lensNameText } from "#photography/gear/words";
import { fitBadges } from "#photography/optics/coverage";
import { lensesThatMount } from "#photography/optics/ownLenses";

function OwnFirstPicker({ gate, ...picker }) {
  const sets = useLensSets();
  const listed = useCatalogueLenses(gate);
  return <LensPickerModal gate={gate} firstLenses={lensesThatMount(sets, gate, listed ?? [])} {...picker} />;
}

/** The lens by name, with how it fits unless that is `saidBelow`. */
export default function CatalogueLensRow({ gate, lens, saidBelow, onPick }) {
  const [picking, setPicking] = useState(false);
  const [distanceUnit] = useResumedField("gear", "distanceUnit");
  const words = lens?.id
    ? { title: lensNameText(lens), badges: saidBelow ? [] : fitBadges(lens, gate, distanceUnit) }
    : { title: "Choose a lens by name", subtitle: "Nikkor, Fujinon, Schneider, Rodenstock…" };
  return (
    <>
      <ListRow {...words} inset onPress={() => setPicking(true)} />
      {picking && <OwnFirstPicker gate={gate} chosenId={lens?.id} onPick={onPick} onClose={() => setPicking(false)} />}
    </>
  );
}
