import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import { spelledTime } from "#utils/timeText";

// The long end of a light meter's dial.
const METER_TIMES = [2, 4, 8, 15, 30, 60, 120, 240, 480, 900];

function TimeChip({ seconds, chosen, onPick }) {
  const title = spelledTime(seconds);
  return <Chip title={title} chosen={chosen} onPress={() => onPick(title)} />;
}

/** `onPick` gets the time as text for its field. */
export default function TimeChips({ seconds, onPick }) {
  return (
    <ChipRow label="Usual readings">
      {METER_TIMES.map((usual) => (
        <TimeChip key={usual} seconds={usual} chosen={usual === seconds} onPick={onPick} />
      ))}
    </ChipRow>
  );
}
