import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import Field from "#components/Field";
import { plainNumberText } from "#utils/numbers";
import { useMixEdits } from "./useMix";

const USUAL_VOLUMES = [250, 300, 500, 600, 1000];

function VolumeChip({ ml, chosen }) {
  const { fillTotal } = useMixEdits();
  return <Chip title={String(ml)} label={`${ml} ml`} chosen={chosen} onPress={() => fillTotal(ml)} />;
}

export default function TotalField({ text, value, error, offers }) {
  const { typeTotal } = useMixEdits();
  return (
    <>
      <Field
        label="Total volume"
        unit="ml"
        value={text}
        error={error}
        offers={offers}
        hint={value && text.trim() !== plainNumberText(value) ? `That is ${plainNumberText(value)} ml.` : undefined}
        onChangeText={typeTotal}
      />
      <ChipRow label="Usual volumes">
        {USUAL_VOLUMES.map((ml) => (
          <VolumeChip key={ml} ml={ml} chosen={ml === value} />
        ))}
      </ChipRow>
    </>
  );
}
