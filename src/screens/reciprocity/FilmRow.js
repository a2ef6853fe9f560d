import { useState } from "react";
import ListRow from "#components/ListRow";
import ThemedText from "#components/ThemedText";
import { filmSummary } from "#photography/exposure/reciprocity";
import FilmPickerModal from "./FilmPickerModal";

/** Shows the chosen film, and opens the picker. */
export default function FilmRow({ film, onChoose }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        title={film?.name ?? "Choose a film"}
        subtitle={film ? filmSummary(film) : "Film profile"}
        label={film ? `Film: ${film.name}` : "Choose a film"}
        onPress={() => setPicking(true)}
      />
      {film?.note ? (
        <ThemedText variant="caption" className="-mt-2">
          {film.note}
        </ThemedText>
      ) : null}
      {picking && <FilmPickerModal chosenId={film?.id} onChoose={onChoose} onClose={() => setPicking(false)} />}
    </>
  );
}
