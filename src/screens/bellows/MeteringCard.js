import { View } from "react-native";
import AfterAnswer from "#components/AfterAnswer";
import Button from "#components/Button";
import Card from "#components/Card";
import FilterChips from "#components/exposure/FilterChips";
import MeteredTimeField from "#components/exposure/MeteredTimeField";
import Field from "#components/Field";
import ThemedText from "#components/ThemedText";
import UnitSegments from "#components/UnitSegments";
import { nearestShutterMark } from "#photography/exposure/bellows";
import { readFilter } from "#photography/exposure/filters";
import { factorText, stopsText, thirdsText } from "#photography/exposure/words";
import { spelledTime } from "#utils/timeText";

function FilterField({ text, unit, onEdit }) {
  const { value, error, offers } = readFilter(text, unit);
  return (
    <Field
      label="Filter"
      narrow
      // Stops come in thirds.
      keypad={unit === "stops" ? "symbols" : "decimal"}
      value={text}
      error={error}
      offers={offers}
      hint={value && `That is ×${factorText(value)}, or ${stopsText(Math.log2(value))}.`}
      onChangeText={(filter) => onEdit({ filter })}
      beside={
        <UnitSegments
          label="Filter given as"
          units={["factor", "stops"]}
          value={unit}
          onChange={(filterUnit) => onEdit({ filterUnit })}
        />
      }
    />
  );
}

const workingOf = ({ meteredS, steps, correctedS }) =>
  `${[spelledTime(meteredS), ...steps.map(({ factor }) => factorText(factor))].join(" × ")} = ${spelledTime(correctedS)}`;

function shutterAdvice(seconds) {
  const { mark, stops } = nearestShutterMark(seconds);
  const thirds = thirdsText(stops);
  const aperture = thirds === "0" ? "" : `, ${stops > 0 ? "open" : "close"} ${thirds} stop`;
  return `Nearest speed: ${mark > 1 ? `1/${mark}` : "1 s"}${aperture}`;
}

function Working({ worked }) {
  return (
    <View accessible className="rounded-field bg-amber-tint px-3 py-2">
      <ThemedText tabular variant="label" className="text-center font-bold text-amber">
        {workingOf(worked)}
      </ThemedText>
      {worked.correctedS < 1 && (
        <ThemedText variant="caption" className="text-center">
          {shutterAdvice(worked.correctedS)}
        </ThemedText>
      )}
    </View>
  );
}

export default function MeteringCard({ exposure, begun, worked, onEdit, onHandOver }) {
  const carries = Boolean(worked.correctedS) && !worked.beyondFilm;
  return (
    <Card>
      <MeteredTimeField text={exposure.time} onEdit={onEdit} />
      <FilterField text={exposure.filter} unit={exposure.filterUnit} onEdit={onEdit} />
      {begun && (
        <>
          <FilterChips filterIds={exposure.filterIds} onEdit={onEdit} />
          <AfterAnswer>{carries && <Working worked={worked} />}</AfterAnswer>
          <Button
            variant="tinted"
            icon="arrow-forward"
            title="Correct for reciprocity"
            disabled={!carries}
            onPress={onHandOver}
          />
          <ThemedText variant="caption" className="-mt-1 text-center">
            {worked.beyondFilm
              ? "Reciprocity takes times of up to 10 hours."
              : "It comes last, after bellows and filter."}
          </ThemedText>
        </>
      )}
    </Card>
  );
}
