import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { useLensSets } from "#hooks/useLensSets";
import { useSaved } from "#hooks/useSaved";
import { withLens } from "#photography/exposure/changes";
import { focalText, mmText } from "#photography/gear/words";
import { focalsOf } from "#photography/optics/lensFocals";

const optionId = ({ id, focalMm }) => `${id}@${focalMm}`;

// A zoom is offered at each of its ends.
const optionsOf = (set) =>
  set.lenses.flatMap((lens) =>
    focalsOf(lens).map(({ focalMm }) => {
      const title = focalText({ focalMm, unit: lens.unit });
      return {
        id: optionId({ id: lens.id, focalMm }),
        title,
        subtitle: [lens.zoomMaxMm && focalText(lens), lens.label].filter(Boolean).join(" "),
        keywords: [mmText(focalMm), lens.unit === "in" ? title : "", lens.label, set.name].join(" "),
        section: set.name,
        lens: { ...lens, focalMm, gate: set.gate },
      };
    }),
  );

function SavedLensPicker({ lens, onEdit, onClose }) {
  const sets = useLensSets();
  return (
    <PickerModal
      title="Your lenses"
      placeholder="Focal length, name or set"
      options={sets.flatMap(optionsOf)}
      chosenId={lens && optionId(lens)}
      onPick={(option) => onEdit((exposure) => withLens(exposure, option.lens, lens))}
      onClose={onClose}
    />
  );
}

/** Fills the focal length from the user's lens sets. `lens` is the one in use, if any. */
export default function SavedLensRow({ lens, onEdit }) {
  const navigation = useNavigation();
  const hasLenses = useSaved((state) => state.lenses.length > 0);
  const [picking, setPicking] = useState(false);

  if (!hasLenses) {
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
        title={lens ? lens.label || focalText(lens) : "Choose a lens"}
        subtitle={lens ? `From ${lens.setName}` : "From your lens sets"}
        onPress={() => setPicking(true)}
      />
      {picking && <SavedLensPicker lens={lens} onEdit={onEdit} onClose={() => setPicking(false)} />}
    </>
  );
}
