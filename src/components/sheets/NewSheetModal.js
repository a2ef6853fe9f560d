import { useState } from "react";
import { useDefaultGate } from "#hooks/useGate";
import { useLensSets } from "#hooks/useLensSets";
import { useSetting } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { notedAlike } from "#photography/sheets/exposed";
import { latest } from "#photography/sheets/notebook";
import { filmSizeOf } from "#photography/sheets/sizes";
import { notedText } from "#photography/sheets/words";
import { leftIn, newId } from "#utils/changes";
import SheetFormModal from "./SheetFormModal";

/** The back that is on the set last used, or else the default format. */
function useGateInUse() {
  const sets = useLensSets();
  const defaultGate = useDefaultGate();
  const [lastSetId] = useSetting("lastLensSetId");
  const set = sets.find(({ id }) => id === lastSetId) ?? sets.find(({ formatId }) => formatId === defaultGate.formatId);
  return set?.gate ?? defaultGate;
}

const lastFilm = (state) =>
  latest(state.sheets, ({ film }) => film)?.film ??
  state.filmProfiles.find(({ id }) => id === leftIn(state, "reciprocity").filmId)?.name;

function draftOf(known, state, gate, now) {
  const alike = notedAlike(state.sheets, known, now);
  return {
    // Its id is settled now, so that saving twice makes one sheet.
    sheet: {
      id: newId(),
      notedAt: now,
      ...(!known.size && filmSizeOf(gate)),
      ...known,
      film: known.film ?? lastFilm(state),
    },
    remark: alike.length > 0 && `${notedText(alike)} Save adds another.`,
  };
}

/** Notes a sheet, starting from all that is `known` of it. Open while mounted. */
export default function NewSheetModal({ known, onClose }) {
  const { saved, devices } = useServices();
  const gate = useGateInUse();
  const [draft] = useState(() => draftOf(known ?? {}, saved.getState(), gate, devices.clock.now()));
  return <SheetFormModal isNew {...draft} onClose={onClose} />;
}
