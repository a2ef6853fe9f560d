import { useState } from "react";
import { View } from "react-native";
import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import Notice from "#components/Notice";
import Segments from "#components/Segments";
import SwitchRow from "#components/SwitchRow";
import ThemedText from "#components/ThemedText";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useResumedField } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { N_STEPS } from "#photography/darkroom/nSteps";
import { stepText } from "#photography/darkroom/words";
import { nextHolder, occupantOf, openRollOf, storeSheet } from "#photography/sheets/notebook";
import { pieceOf } from "#photography/sheets/records";
import { sheetFields } from "#photography/sheets/sheetFields";
import { isRoll } from "#photography/sheets/sizes";
import { KIND_TITLES, kindOf, lineOf, shutterText, workingLine } from "#photography/sheets/words";
import { newId, removeRecord } from "#utils/changes";
import { dayText } from "#utils/timeText";
import FilmChoice from "./FilmChoice";

const STEP_OPTIONS = N_STEPS.map((n) => ({ value: n, title: stepText(n) }));

const recalledText = ({ note, film, notedAt }) => lineOf(note?.split("\n")[0].slice(0, 60), film, dayText(notedAt));

function ExposedWarning({ occupant }) {
  const title = `${occupant.holder} is already exposed`;
  useAnnouncement(title);
  return (
    <Notice tone="warning" title={title}>
      {recalledText(occupant)}
    </Notice>
  );
}

function StepChoice({ n, onChange }) {
  return (
    <View className="gap-1">
      <ThemedText variant="caption">{n == null ? "Development · N not given" : "Development"}</ThemedText>
      <Segments
        label="Development"
        options={STEP_OPTIONS}
        value={n}
        onChange={(next) => onChange(next === n ? undefined : next)}
      />
    </View>
  );
}

/** Edits a `sheet`, or saves one that `isNew`. `remark` goes above the button. */
export default function SheetFormModal({ sheet, isNew, remark, onClose }) {
  const { clock } = useDevices();
  const apply = useApply();
  const sheets = useSaved((state) => state.sheets);
  const [unit] = useResumedField("adjust", "temperatureUnit");
  const [choices, setChoices] = useState({});
  const choose = (more) => setChoices({ ...choices, ...more });

  // A tool has worked its lens and time out, so they are shown and not asked for.
  const fromTool = Boolean(isNew && sheet.exposedS && sheet.meteredS);
  const { film, size, format } = { ...sheet, ...choices };
  const onRoll = isRoll({ size });
  const openRoll = isNew ? openRollOf(sheets, film, size) : undefined;
  const sameRoll = Boolean(openRoll) && (choices.sameRoll ?? fromTool);
  const sharesRoll = sheet.rollId && sheets.some(({ id, rollId }) => rollId === sheet.rollId && id !== sheet.id);
  const kind = sameRoll || (onRoll && sharesRoll) ? "frame" : kindOf({ size });
  const { n } = { ...(sameRoll ? openRoll : sheet), ...choices };
  const isDeveloped = choices.isDeveloped ?? Boolean(sheet.developed);
  const fields = sheetFields(isNew ? { ...sheet, holder: nextHolder(sheets, size) } : sheet, unit);
  const known = lineOf(fromTool && shutterText(sheet.exposedS), fromTool && sheet.lens, workingLine(sheet));

  function store({ holder, mix, seconds, celsius, ...typed }) {
    const developed = isDeveloped ? { at: clock.now(), ...sheet.developed, mix, seconds, celsius } : undefined;
    const rollId = sameRoll ? pieceOf(openRoll) : onRoll ? (sheet.rollId ?? newId()) : undefined;
    const name = [KIND_TITLES[kind], holder].filter(Boolean).join(" ");
    apply(
      storeSheet({ ...sheet, ...typed, film, size, format, holder, rollId, n, developed }),
      `${name} ${isNew ? "noted" : "saved"}`,
    );
  }

  function belowHolder({ holder }) {
    const occupant = !isDeveloped && occupantOf(sheets, { id: sheet.id, size, holder });
    return (
      <View className="gap-3">
        {occupant ? <ExposedWarning occupant={occupant} /> : null}
        <StepChoice n={n} onChange={(next) => choose({ n: next })} />
      </View>
    );
  }

  const belowNote = (
    <View className="gap-3">
      <FilmChoice film={film} size={size} format={format} onChoose={choose} />
      {known ? <ThemedText variant="caption">{known}</ThemedText> : null}
      {openRoll && (
        <SwitchRow
          title="On the same roll"
          subtitle={`As ${recalledText(openRoll)}`}
          value={sameRoll}
          onChange={(on) => choose({ sameRoll: on })}
        />
      )}
      {!isNew && (
        <SwitchRow
          title="Developed"
          subtitle={lineOf(
            `Noted ${dayText(sheet.notedAt)}`,
            isDeveloped && sheet.developed && `developed ${dayText(sheet.developed.at)}`,
          )}
          value={isDeveloped}
          onChange={(on) => choose({ isDeveloped: on })}
        />
      )}
    </View>
  );

  function remove() {
    onClose();
    apply(removeRecord("sheets", sheet.id), "Deleted");
  }

  return (
    <FormModal
      title={isNew ? `Note a ${sameRoll ? "frame" : kind}` : `Edit ${kind}`}
      fields={[
        ...(onRoll ? [] : [fields.holder]),
        { ...fields.aperture, below: belowHolder },
        ...(fromTool ? [] : [fields.lens, fields.exposedS]),
        { ...fields.note, below: belowNote },
        ...(isDeveloped ? [fields.mix, fields.seconds, fields.celsius] : []),
      ]}
      changed={Object.keys(choices).length > 0}
      footer={
        !isNew && <DeleteRecordButton kind={kind} name={lineOf(sheet.holder, recalledText(sheet))} onDelete={remove} />
      }
      onSubmit={store}
      onClose={onClose}
    >
      {remark ? (
        <ThemedText variant="caption" className="font-bold text-ink">
          {remark}
        </ThemedText>
      ) : null}
    </FormModal>
  );
}
