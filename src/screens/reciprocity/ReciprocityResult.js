import CorrectedTimeCard from "#components/exposure/CorrectedTimeCard";
import Figure from "#components/Figure";
import ThemedText from "#components/ThemedText";
import { apertureText } from "#photography/exposure/words";
import { trimmedText } from "#utils/numbers";
import { exposureText, spelledTime } from "#utils/timeText";

function noteOn({ fault, film, steps, lightS, beyondFilm, reciprocity }) {
  if (!reciprocity) return fault ?? (beyondFilm ? "Too long to correct" : lightS && "Needs a film");
  const { meteredS, exactS, correctedS, unknown, corrects, discouraged, extrapolated, filtration } = reciprocity;
  if (unknown) return `Unknown past ${spelledTime(film.thresholdS)}`;
  if (!corrects) return steps.length ? "No correction for the film" : "No correction";
  if (discouraged) return "Not recommended";
  if (extrapolated) return "Extrapolated";
  if (filtration) return `Corrected, with ${filtration.value}`;
  const rounded = (!film.table || correctedS === meteredS) && exposureText(exactS) !== exposureText(correctedS);
  return rounded ? `${exposureText(exactS)} before rounding` : undefined;
}

export default function ReciprocityResult({ worked }) {
  const { meteredS, lightS, correctedS, steps, reciprocity } = worked;
  const opening = reciprocity?.aperture && apertureText(reciprocity.aperture);
  const instead = opening && `Or keep ${spelledTime(lightS)} and `;
  return (
    <CorrectedTimeCard tone="red" seconds={correctedS} note={noteOn(worked)} spoken={opening && instead + opening}>
      <Figure
        testID="added-stops"
        value={correctedS && `+${trimmedText(Math.log2(correctedS / meteredS), 1)}`}
        caption={steps.length ? "Stops in all" : "Stops added"}
        className="items-end"
      />
      {opening && (
        <ThemedText variant="label" className="mt-1 w-full font-medium text-muted">
          {instead}
          <ThemedText variant="label" testID="aperture-correction" className="font-bold text-red">
            {opening}
          </ThemedText>
        </ThemedText>
      )}
    </CorrectedTimeCard>
  );
}
