import Button from "#components/Button";
import { useResumed } from "#hooks/useResumed";
import { useSaved } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { closeUp, hasLapsed } from "#photography/exposure/closeUp";
import { plainNumberText } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";

/** Offers the latest answer from Bellows while the field is empty, or still holds the reading that it came from. */
export default function BellowsTimeButton({ time, onTake }) {
  const { clock } = useDevices();
  const [left] = useResumed("bellows");
  const { carriedS } = closeUp(
    left,
    useSaved((state) => state.lenses),
  );
  if (!carriedS || hasLapsed(left, clock.now()) || carriedS === time.value || !["", left.time].includes(time.text))
    return null;
  return (
    <Button
      variant="tinted"
      title={`Use ${spelledTime(carriedS)} from Bellows`}
      onPress={() => onTake(plainNumberText(carriedS))}
    />
  );
}
