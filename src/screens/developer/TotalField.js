import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import Field from "#components/Field";
import { VOLUME_UNITS } from "#photography/darkroom/volumes";
import { mlText } from "#photography/darkroom/words";
import { roundTo } from "#utils/numbers";
import ChoiceButton from "./ChoiceButton";
import { useMixEdits } from "./useMix";

const UNIT_OPTIONS = VOLUME_UNITS.map(({ id, title, symbol, ml, system }) => ({
  id,
  title,
  system,
  value: system && mlText(ml),
  keywords: `${title} ${symbol}`,
}));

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
  const { typeTotal, chooseUnit } = useMixEdits();
  const amount = roundTo(value / unit.ml, 6);
  return (
    <>
      <Field
        label="Total volume"
        accessibilityHint={unit.title}
        value={text}
        error={error}
        offers={offers}
        hint={value && (unit.system || Number(text) !== roundTo(value, 2)) ? `That is ${mlText(value)}.` : undefined}
        onChangeText={(typed) => typeTotal(typed, offers?.find((offer) => offer.text === typed)?.system)}
        beside={
          <ChoiceButton
            purpose="Volume unit"
            title={unit.symbol}
            options={UNIT_OPTIONS}
            chosenId={unit.id}
            onPick={chooseUnit}
          />
        }
      />
      <ChipRow label="Usual volumes">
        {unit.usual.map((usual) => (
          <VolumeChip key={usual} amount={usual} unit={unit} chosen={usual === amount} />
        ))}
      </ChipRow>
    </>
  );
}
