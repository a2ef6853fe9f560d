import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { useLensSets } from "#hooks/useLensSets";
import { mmText, spanText } from "#photography/gear/words";
import { focalsOf } from "#photography/optics/lensFocals";

const optionId = (lensId, focalMm) => `${lensId}@${focalMm}`;

// A zoom is offered at each of its ends.
const optionsOf = (set) =>
  set.lenses.flatMap((lens) =>
    focalsOf(lens).map(({ focalMm }) => ({
      id: optionId(lens.id, focalMm),
      title: mmText(focalMm),
      subtitle: [lens.zoomMaxMm && `${spanText(lens)} mm`, lens.label].filter(Boolean).join(" "),
      keywords: [mmText(focalMm), lens.label, set.name].join(" "),
      section: set.name,
      lensId: lens.id,
      focalMm,
    })),
  );

/** Fills the focal length from the user's lens sets. `lens` is the one in use, if any. */
export default function SavedLensRow({ lens, onPick }) {
  const navigation = useNavigation();
  const sets = useLensSets();
  const options = sets.flatMap(optionsOf);
  const [picking, setPicking] = useState(false);
  const chosen = lens && options.find(({ id }) => id === optionId(lens.id, lens.focalMm));

  if (!options.length) {
    return (
      <ListRow
        title="Add your lenses"
        subtitle="Or type a focal length"
        onPress={() => navigation.navigate("LensSets")}
      />
    );
  }
  return (
    <>
      <ListRow
        title={chosen ? chosen.subtitle || chosen.title : "Choose a lens"}
        subtitle={chosen ? `From ${chosen.section}` : "From your lens sets"}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerModal
          title="Your lenses"
          placeholder="Focal length, name or set"
          options={options}
          chosenId={chosen?.id}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
