import { useState } from "react";
import Button from "#components/Button";
import PickerModal from "#components/PickerModal";
import { pieceOf } from "#photography/sheets/records";
import { piecesOf } from "#photography/sheets/sizes";
import { exposureLine, lineOf, sizeText } from "#photography/sheets/words";
import { dayText } from "#utils/timeText";

const optionsOf = (sheets) =>
  piecesOf(sheets).map((sheet) => ({
    id: pieceOf(sheet),
    title: lineOf(sheet.holder, sheet.note?.split("\n")[0]) || dayText(sheet.notedAt),
    subtitle: lineOf(sizeText(sheet), exposureLine(sheet)),
  }));

function onPieces(sheets, pieceIds) {
  const ids = new Set(pieceIds);
  return sheets.filter((sheet) => ids.has(pieceOf(sheet)));
}

/** Chooses some of `sheets`, starting from those that are `ticked`. `actionTitle(chosen)` words the button. */
export default function SheetTicksModal({ title, sheets, ticked, actionTitle, onChoose, onClose }) {
  const [ids, setIds] = useState(() => piecesOf(ticked).map(pieceOf));
  const chosen = onPieces(sheets, ids);

  function finish() {
    onClose();
    onChoose(chosen);
  }

  return (
    <PickerModal
      title={title}
      placeholder="Holder or note"
      options={optionsOf(sheets)}
      tickedIds={ids}
      action={
        <Button
          title={chosen.length ? actionTitle(chosen) : "Tick at least one"}
          disabled={!chosen.length}
          onPress={finish}
        />
      }
      onPick={({ id }) => setIds((last) => (last.includes(id) ? last.filter((other) => other !== id) : [...last, id]))}
      onClose={onClose}
    />
  );
}
