import Button from "#components/Button";
import { useSaved } from "#hooks/useSaved";
import { currentExposure } from "#photography/exposure/changes";
import { plainNumberText } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";

/** Offers the latest answer from Bellows while the field is empty, or still holds the reading that it came from. */
export default function BellowsTimeButton({ time, onTake }) {
  const exposure = useSaved(currentExposure);
  if (!exposure?.correctedS || exposure.correctedS === time.value || !["", exposure.time].includes(time.text))
    return null;
  return (
    <Button
      variant="tinted"
      title={`Use ${spelledTime(exposure.correctedS)} from Bellows`}
      onPress={() => onTake(plainNumberText(exposure.correctedS))}
    />
  );
}
