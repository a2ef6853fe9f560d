import { useState } from "react";
import Card from "#components/Card";
import ListRow from "#components/ListRow";
import ToolIcon from "#components/ToolIcon";
import { useApply } from "#hooks/useSaved";
import { editBatch } from "#photography/sheets/batches";
import { piecesOf } from "#photography/sheets/sizes";
import { amountText, groupTitle } from "#photography/sheets/words";
import { missingFrom } from "#state/merging";
import SheetTicksModal from "./SheetTicksModal";

const developTitle = (sheets) => `Develop ${amountText(sheets)}`;

function badgesOf(sheets, profileName) {
  const advice = [...new Set(sheets.flatMap((sheet) => sheet.advice || []))];
  return [
    ...(profileName ? [{ text: `Timed for ${profileName}`, tone: "plain" }] : []),
    ...advice.map((words) => ({ text: `Not in this time: ${words.toLowerCase()}`, tone: "warning" })),
  ];
}

/** Says what is being developed, and lets some of it be left out. `batch` is useBatch's. */
export default function BatchCard({ batch: { id, all, chosen }, profileName }) {
  const apply = useApply();
  const [choosing, setChoosing] = useState(false);
  const several = piecesOf(all).length > 1;
  return (
    <Card className="py-3">
      <ListRow
        title={groupTitle(chosen[0])}
        subtitle={`Developing ${amountText(chosen)}`}
        badges={badgesOf(chosen, profileName)}
        leading={<ToolIcon name="sheets" tone="teal" />}
        accessibilityHint="Chooses the sheets"
        onPress={several ? () => setChoosing(true) : undefined}
      />
      {choosing && (
        <SheetTicksModal
          title="What goes in?"
          sheets={all}
          ticked={chosen}
          actionTitle={developTitle}
          onChoose={(sheets) => apply(editBatch(id, { leftOut: missingFrom(sheets, all).map((sheet) => sheet.id) }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
