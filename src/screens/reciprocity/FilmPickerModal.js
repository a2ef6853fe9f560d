import { useState } from "react";
import Button from "#components/Button";
import PickerModal from "#components/PickerModal";
import { useSaved } from "#hooks/useSaved";
import { filmKeywords } from "#photography/exposure/filmChoice";
import { FILMS, savedFilm } from "#photography/exposure/films";
import { filmSummary } from "#photography/exposure/words";
import FilmProfileModal from "./FilmProfileModal";
import { useAddFilm } from "./useAddFilm";

const isPublished = (film) => FILMS.includes(film);

const optionId = (film) => (isPublished(film) ? `published ${film.id}` : film.id);

const optionOf = (film, section) => ({
  id: optionId(film),
  title: film.name,
  subtitle: filmSummary(film),
  keywords: filmKeywords(film),
  section,
  film,
});

function filmOptions(profiles, unsavedOnly) {
  const saved = profiles.map(savedFilm);
  // Only a copy that still has the published figures stands in for its original.
  const copied = new Set(saved.flatMap(({ maker, catalogueId }) => (maker ? catalogueId : [])));
  return [
    ...(unsavedOnly ? [] : saved.map((film) => optionOf(film, "Your films"))),
    ...FILMS.filter(({ id }) => !copied.has(id)).map((film) => optionOf(film, film.maker)),
  ];
}

/** The user's films, then the published ones, which are saved when picked. `onChoose` gets a profile's id. */
export default function FilmPickerModal({ unsavedOnly, chosen, onChoose, onClose }) {
  const profiles = useSaved((state) => state.filmProfiles);
  const options = filmOptions(profiles, unsavedOnly);
  const add = useAddFilm(onChoose);
  const [entering, setEntering] = useState(false);

  function chooseEntered(id) {
    onClose();
    onChoose(id);
  }

  return (
    <>
      <PickerModal
        title={unsavedOnly ? "Published films" : "Film"}
        placeholder="HP5, Portra, slide…"
        options={options}
        chosenId={chosen ? optionId(chosen) : undefined}
        header={
          <Button variant="tinted" icon="create-outline" title="Enter my own" onPress={() => setEntering(true)} />
        }
        onPick={({ film }) => (isPublished(film) ? add(film) : onChoose(film.id))}
        onClose={onClose}
      />
      {entering && <FilmProfileModal onAdded={chooseEntered} onClose={() => setEntering(false)} />}
    </>
  );
}
