import { useState } from "react";
import LensPickerModal from "#components/LensPickerModal";
import ListRow from "#components/ListRow";
import { lensNameText } from "#photography/gear/words";
import { fitOf, fitText } from "#photography/optics/coverage";

function wordsFor(lens, gate) {
  if (!lens?.id) return { title: "Choose a lens by name", subtitle: "Nikkor, Fujinon, Schneider, Rodenstock…" };
  const shortfall = fitOf(lens, gate) === "uncovered" ? ` · does not cover ${gate.shortName}` : "";
  return { title: lensNameText(lens), subtitle: fitText(lens, gate) + shortfall };
}

export default function CatalogueLensRow({ gate, lens, onPick }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow {...wordsFor(lens, gate)} inset onPress={() => setPicking(true)} />
      {picking && <LensPickerModal gate={gate} chosenId={lens?.id} onPick={onPick} onClose={() => setPicking(false)} />}
    </>
  );
}
