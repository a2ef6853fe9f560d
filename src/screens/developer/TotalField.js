import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import Field from "#components/Field";
import { mlText } from "#photography/darkroom/words";
import { roundTo } from "#utils/numbers";
import { useMixEdits } from "./useMix";

function VolumeChip({ amount, unit, chosen }) {
  const { fillTotal } = useMixEdits();
  return (
    <Chip
      title={String(amount)}
      label={`${amount} ${unit.symbol}`}
      chosen={chosen}
      onPress={() => fillTotal(amount * unit.ml)}
    />
  );
}

export default function TotalField({ text, unit, value, error, offers }) {
  const { typeTotal } = useMixEdits();
  const amount = roundTo(value / unit.ml, 6);
  return (
    <>
      <Field
        label="Total volume"
        unit={unit.symbol}
        accessibilityHint={unit.title}
        value={text}
        error={error}
        offers={offers}
        hint={value && (unit.system || Number(text) !== roundTo(value, 2)) ? `That is ${mlText(value)}.` : undefined}
        onChangeText={(typed) => typeTotal(typed, offers?.find((offer) => offer.text === typed)?.system)}
      />
      <ChipRow label="Usual volumes">
        {unit.usual.map((usual) => (
          <VolumeChip key={usual} amount={usual} unit={unit} chosen={usual === amount} />
        ))}
      </ChipRow>
    </>
  );
}
