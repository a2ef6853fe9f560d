import CorrectedTimeCard from "#components/CorrectedTimeCard";
import Figure from "#components/Figure";
import { trimmedText } from "#utils/numbers";
import { exposureText } from "#utils/timeText";

function noteOn({ corrects, extrapolated, coarse, exactS, correctedS }) {
  if (!corrects) return "No correction";
  if (extrapolated) return "Extrapolated";
  const exact = exposureText(exactS);
  return coarse && exact !== exposureText(correctedS) ? `${exact} before rounding` : null;
}

export default function ReciprocityResult({ exposure }) {
  return (
    <CorrectedTimeCard tone="red" seconds={exposure?.correctedS} note={exposure && noteOn(exposure)}>
      <Figure testID="added-stops" value={exposure && `+${trimmedText(exposure.stops, 1)}`} caption="Stops added" />
    </CorrectedTimeCard>
  );
}
