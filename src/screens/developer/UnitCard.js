import { useState } from "react";
import Card from "#components/Card";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { VOLUME_UNITS } from "#photography/darkroom/volumes";
import { mlText } from "#photography/darkroom/words";
import { useMixEdits } from "./useMix";

const UNIT_OPTIONS = VOLUME_UNITS.map(({ id, title, symbol, ml, system }) => ({
  id,
  title,
  system,
  value: system && mlText(ml),
  keywords: `${title} ${symbol}`,
}));

export default function UnitCard({ unit }) {
  const { chooseUnit } = useMixEdits();
  const [picking, setPicking] = useState(false);
  return (
    <Card className="py-3">
      <ListRow
        title="Volume unit"
        subtitle={unit.title}
        label={`Volume unit: ${unit.symbol}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerModal
          title="Volume unit"
          options={UNIT_OPTIONS}
          chosenId={unit.id}
          onPick={chooseUnit}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
