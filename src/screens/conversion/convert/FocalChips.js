import { View } from "react-native";
import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import { useLensSets } from "#hooks/useLensSets";
import { lensNameText } from "#photography/gear/words";
import { shortFocalText } from "#photography/optics/conversion";
import { lensesShotOn } from "#photography/optics/ownLenses";
import { usualFocalsFor } from "#photography/optics/usualFocals";
import FocalChip from "#screens/conversion/FocalChip";

export const MOST_OWN_CHIPS = 12;

function chipsOn(gate, sets) {
  const own = lensesShotOn(sets, gate).slice(0, MOST_OWN_CHIPS);
  // A camera has its catalogue, and a set its own lenses.
  const usual = gate.camera || (gate.setId && own.length) ? [] : usualFocalsFor(gate);
  return { own, usual: usual.filter((focalMm) => !own.some((lens) => lens.focalMm === focalMm)) };
}

function OwnChip({ lens, chosen, onPick }) {
  return <Chip title={shortFocalText(lens)} label={lensNameText(lens)} chosen={chosen} onPress={() => onPick(lens)} />;
}

/** The user's lenses for a gate, and then its usual focal lengths. `lensId` is the chosen lens, if it is the user's. */
export default function FocalChips({ gate, lensId, focalMm, onPick }) {
  const { own, usual } = chipsOn(gate, useLensSets());
  if (!own.length && !usual.length) return null;
  return (
    <ChipRow label={own.length ? "Your lenses" : "Usual lenses"}>
      {own.map((lens) => (
        <OwnChip key={lens.id} lens={lens} chosen={lens.id === lensId} onPick={onPick} />
      ))}
      {own.length > 0 && usual.length > 0 && <View className="mx-1 my-2 w-px bg-rim" />}
      {usual.map((each) => (
        <FocalChip key={each} focalMm={each} chosen={!lensId && each === focalMm} onPick={onPick} />
      ))}
    </ChipRow>
  );
}
