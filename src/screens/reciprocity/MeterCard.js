import { useDeferredValue } from "react";
import Card from "#components/Card";
import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import FilterChips from "#components/exposure/FilterChips";
import MeteredTimeField from "#components/exposure/MeteredTimeField";
import Field from "#components/Field";
import Offers from "#components/Offers";
import ThemedText from "#components/ThemedText";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { readFilter } from "#photography/exposure/filters";
import { spelledTime } from "#utils/timeText";

// The long end of a light meter's dial.
const READINGS = [2, 4, 8, 15, 30, 60, 120, 240, 480, 900].map(spelledTime);

function ReadingChip({ time, chosen, onEdit }) {
  return <Chip title={time} chosen={chosen} onPress={() => onEdit({ time, carried: false })} />;
}

function ReadingChips({ time, onEdit }) {
  return (
    <ChipRow label="Usual readings">
      {READINGS.map((usual) => (
        <ReadingChip key={usual} time={usual} chosen={usual === time} onEdit={onEdit} />
      ))}
    </ChipRow>
  );
}

// At large text sizes a word would crowd out the label.
const UNIT_SIGNS = { factor: "×", stops: "EV" };

function FilterField({ text, unit, onEdit }) {
  return (
    <Field
      label="Filter"
      unit={UNIT_SIGNS[unit]}
      keypad="symbols"
      className="w-[42%]"
      value={text}
      aria-invalid={Boolean(readFilter(text, unit).error)}
      onChangeText={(filter) => onEdit({ filter })}
    />
  );
}

/** The filter's field is too narrow for its own message. */
function FilterDoubts({ text, unit, onEdit }) {
  const { error, offers } = readFilter(text, unit);
  useAnnouncement(error);
  return (
    <>
      {error && (
        <ThemedText variant="caption" role="alert" aria-live="polite" className="-mt-2 text-error">
          {error}
        </ThemedText>
      )}
      {offers && <Offers offers={offers} onTake={(offer) => onEdit({ filter: offer.text })} />}
    </>
  );
}

/** What the meter says, and what is in front of the lens. The usual readings give way to a time that is typed. */
export default function MeterCard({ exposure: { time, carried, filter, filterUnit, filterIds }, onEdit }) {
  const offersReadings = useDeferredValue(!time || READINGS.includes(time));
  const offersFilters = useDeferredValue(Boolean(time || filter || filterIds.length));
  return (
    <Card>
      <MeteredTimeField
        text={time}
        carried={carried}
        beside={<FilterField text={filter} unit={filterUnit} onEdit={onEdit} />}
        onEdit={onEdit}
      />
      <FilterDoubts text={filter} unit={filterUnit} onEdit={onEdit} />
      {offersReadings && <ReadingChips time={time} onEdit={onEdit} />}
      {offersFilters && <FilterChips filterIds={filterIds} onEdit={onEdit} />}
    </Card>
  );
}
