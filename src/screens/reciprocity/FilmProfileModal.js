import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import Notice from "#components/Notice";
import Segments from "#components/Segments";
import { useApply, useSaved } from "#hooks/useSaved";
import { removeFilmProfile } from "#photography/exposure/filmChoice";
import { filmFigures, savedFilm } from "#photography/exposure/films";
import { readExponent, readThreshold } from "#photography/exposure/inputs";
import { jumpOf } from "#photography/exposure/reciprocity";
import { editRecord } from "#utils/changes";
import { nameField, wordsField } from "#utils/names";
import { trimmedText } from "#utils/numbers";
import { exposureText } from "#utils/timeText";
import { FIRST_ROWS, MOST_ROWS, rowFields, tableIn, thresholdFault } from "./tableFields";
import { useAddFilm } from "./useAddFilm";

const MAX_NOTE_LENGTH = 200;
const MODELS = [
  { value: "exponent", title: "Formula" },
  { value: "table", title: "Table" },
];

function JumpWarning({ thresholdS, jump, onTable }) {
  const [before, metered, after] = [thresholdS, jump.meteredS, jump.correctedS].map(exposureText);
  return (
    <View className="gap-2">
      <Notice tone="warning" title={`The time jumps from ${before} to ${after}`}>
        {`${before} is left as it is, but ${metered} gets the whole exponent. A table can rise gently.`}
      </Notice>
      <Button variant="tinted" title="Use a table" onPress={onTable} />
    </View>
  );
}

function fieldsOf({ profile, profiles, model, rowCount, onModel, onRowCount }) {
  const { exponent, thresholdS = 1, note, table, silent } = profile ? savedFilm(profile) : {};
  const threshold = {
    name: "thresholdS",
    label: "Threshold",
    unit: "s",
    keypad: "symbols",
    read: readThreshold,
    initial: trimmedText(thresholdS, 6),
    hint: "Times up to this are left as they are.",
  };
  const byExponent = [
    {
      name: "exponent",
      label: "Exponent",
      unit: "p",
      read: readExponent,
      optional: silent,
      initial: exponent && !silent ? String(exponent) : "",
      hint: silent
        ? "None is published. Give your own, if you have tested this film."
        : "Metered seconds are raised to this power, such as 1.31. Look on the film’s data sheet.",
    },
    {
      ...threshold,
      below(values) {
        const jump = jumpOf(values);
        return jump && <JumpWarning thresholdS={values.thresholdS} jump={jump} onTable={() => onModel("table")} />;
      },
    },
  ];
  const cells = rowFields(table, rowCount);
  const addRow = <Button variant="tinted" icon="add" title="Add a row" onPress={() => onRowCount(rowCount + 1)} />;
  const byTable = [
    { ...threshold, conflict: thresholdFault },
    ...cells.slice(0, -1),
    { ...cells.at(-1), below: rowCount < MOST_ROWS && addRow },
  ];
  return [
    {
      ...nameField("film", profiles, { record: profile }),
      below: <Segments label="Correct by" options={MODELS} value={model} onChange={onModel} />,
    },
    ...(model === "table" ? byTable : byExponent),
    wordsField("note", "Note", note, MAX_NOTE_LENGTH),
  ];
}

function filmIn(values) {
  const { name, note, thresholdS, exponent = 1 } = values;
  const table = tableIn(values);
  return { name, note, ...filmFigures(table.length ? { thresholdS, table } : { thresholdS, exponent }) };
}

/** Edits `profile`, or adds one and gives its id to `onAdded`. */
export default function FilmProfileModal({ profile, onAdded, onClose }) {
  const apply = useApply();
  const profiles = useSaved((state) => state.filmProfiles);
  const add = useAddFilm(onAdded);
  const [model, onModel] = useState(profile?.table ? "table" : "exponent");
  const [rowCount, onRowCount] = useState(profile?.table?.length ?? FIRST_ROWS);

  function save(values) {
    if (profile) apply(editRecord("filmProfiles", profile.id, filmIn(values)));
    else add(filmIn(values));
  }

  function remove() {
    onClose();
    apply(removeFilmProfile(profile.id));
  }

  return (
    <FormModal
      title={profile ? "Edit film profile" : "New film profile"}
      fields={fieldsOf({ profile, profiles, model, rowCount, onModel, onRowCount })}
      footer={profile && <DeleteRecordButton kind="profile" name={profile.name} onDelete={remove} />}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
