import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import { useApply, useSaved } from "#hooks/useSaved";
import { removeFilmProfile } from "#photography/exposure/changes";
import { readExponent, readNote, readThreshold } from "#photography/exposure/inputs";
import { editRecord } from "#utils/changes";
import { nameField } from "#utils/names";
import { trimmedText } from "#utils/numbers";
import FilmTable from "./FilmTable";
import { useAddFilm } from "./useAddFilm";

function fieldsOf(profile, profiles) {
  const { exponent, thresholdS = 1, note, table } = profile ?? {};
  const exponentField = {
    name: "exponent",
    label: "Exponent",
    unit: "p",
    read: readExponent,
    initial: exponent && String(exponent),
    hint: "Metered seconds are raised to this power, such as 1.31. Look on the film’s data sheet.",
  };
  const thresholdField = {
    name: "thresholdS",
    label: "Threshold",
    unit: "s",
    keypad: "symbols",
    read: (text) => readThreshold(text, table),
    initial: trimmedText(thresholdS, 6),
    hint: "Times up to this are left as they are.",
  };
  return [
    nameField("film", profiles, { record: profile }),
    ...(table ? [thresholdField] : [exponentField, thresholdField]),
    { name: "note", label: "Note", unit: "optional", keypad: "text", read: readNote, initial: note, optional: true },
  ];
}

/** Edits `profile`, or adds one and gives its id to `onAdded`. */
export default function FilmProfileModal({ profile, onAdded, onClose }) {
  const apply = useApply();
  const profiles = useSaved((state) => state.filmProfiles);
  const add = useAddFilm(onAdded);

  function remove() {
    onClose();
    apply(removeFilmProfile(profile.id));
  }

  return (
    <FormModal
      title={profile ? "Edit film profile" : "New film profile"}
      fields={fieldsOf(profile, profiles)}
      footer={profile && <DeleteRecordButton kind="profile" name={profile.name} onDelete={remove} />}
      onSubmit={profile ? (typed) => apply(editRecord("filmProfiles", profile.id, typed)) : add}
      onClose={onClose}
    >
      {profile?.table && <FilmTable table={profile.table} />}
    </FormModal>
  );
}
