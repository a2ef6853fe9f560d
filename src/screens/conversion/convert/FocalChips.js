import { memo } from "react";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import { usualFocalsFor } from "../../../maths/usualFocals";

const FocalChip = memo(function FocalChip({ focalMm, chosen, onPick }) {
  return <Chip title={String(focalMm)} label={`${focalMm} mm`} chosen={chosen} onPress={() => onPick({ focalMm })} />;
});

export default function FocalChips({ gate, focalMm, onPick }) {
  return (
    <ChipRow label="Usual lenses">
      {usualFocalsFor(gate).map((usual) => (
        <FocalChip key={usual} focalMm={usual} chosen={usual === focalMm} onPick={onPick} />
      ))}
    </ChipRow>
  );
}
