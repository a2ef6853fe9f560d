import ChipRow from "#components/ChipRow";
import { usualFocalsFor } from "#photography/optics/usualFocals";
import FocalChip from "#screens/conversion/FocalChip";

export default function FocalChips({ gate, focalMm, onPick }) {
  return (
    <ChipRow label="Usual lenses">
      {usualFocalsFor(gate).map((usual) => (
        <FocalChip key={usual} focalMm={usual} chosen={usual === focalMm} onPick={onPick} />
      ))}
    </ChipRow>
  );
}
