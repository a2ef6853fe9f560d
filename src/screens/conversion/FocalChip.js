import Chip from "#components/Chip";
import { mmText } from "#photography/gear/words";
import { trimmedText } from "#utils/numbers";

export default function FocalChip({ focalMm, chosen, role, className, onPick }) {
  return (
    <Chip
      title={trimmedText(focalMm, 1)}
      label={mmText(focalMm)}
      onPress={() => onPick({ focalMm })}
      chosen={chosen}
      role={role}
      className={className}
    />
  );
}
