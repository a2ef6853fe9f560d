import Button from "../../components/Button";
import { useSaved } from "../../hooks/useSaved";
import { currentShot } from "../../state/exposureChanges";
import { givenText } from "../../utils/numberText";
import { spelledTime } from "../../utils/timeText";

/** Offers the latest answer from Bellows while the field is empty, or still holds the reading that it came from. */
export default function BellowsTimeButton({ time, onTake }) {
  const shot = useSaved(currentShot);
  if (!shot?.correctedS || shot.correctedS === time.value || !["", shot.time].includes(time.text)) return null;
  return (
    <Button
      variant="tinted"
      title={`Use ${spelledTime(shot.correctedS)} from Bellows`}
      onPress={() => onTake(givenText(shot.correctedS))}
    />
  );
}
