import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import Segments from "#components/Segments";
import { useApply } from "#hooks/useSaved";
import { chooseBack } from "#photography/gear/lensChanges";

// As many letters as a small phone's segments hold.
const ROOM = 20;

/** Switches a set's back for every tool, unless it is given a `formatId` and an `onChange` of its own. */
export default function BackChoice({ set, label, formatId, onChange }) {
  const apply = useApply();
  if (!set || set.gates.length < 2) return null;
  const options = set.gates.map((gate) => ({ value: gate.formatId, title: gate.shortName }));
  const name = label ?? `Back on ${set.name}`;
  const chosen = formatId ?? set.gate.formatId;
  const choose = onChange ?? ((next) => apply(chooseBack(set.id, next)));
  if (options.map(({ title }) => title).join(" ").length <= ROOM)
    return <Segments label={name} options={options} value={chosen} onChange={choose} />;
  return (
    <ChipRow label={name}>
      {options.map(({ value, title }) => (
        <Chip key={value} title={title} chosen={value === chosen} className="max-w-48" onPress={() => choose(value)} />
      ))}
    </ChipRow>
  );
}
