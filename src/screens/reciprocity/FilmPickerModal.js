import { useState } from "react";
import Button from "#components/Button";
import PickerModal from "#components/PickerModal";
import { useSaved } from "#hooks/useSaved";
import { FILMS } from "#photography/exposure/films";
import { filmSummary } from "#photography/exposure/reciprocity";
import FilmProfileModal from "./FilmProfileModal";
import { useAddFilm } from "./useAddFilm";

const MAKERS = new Map(FILMS.map(({ id, maker }) => [id, maker]));

const optionOf = (film, section) => ({
  id: film.maker ? `published ${film.id}` : film.id,
  title: film.name,
  subtitle: filmSummary(film),
  // HP5 Plus is as often written HP5+.
  keywords: [film.maker ?? MAKERS.get(film.catalogueId), film.name, film.name.replace(/ plus/i, "+"), film.note].join(
    " ",
  ),
  section,
  film,
});

function filmOptions(profiles, unsavedOnly) {
  const copied = new Set(profiles.map(({ catalogueId }) => catalogueId));
  return [
    ...(unsavedOnly ? [] : profiles.map((profile) => optionOf(profile, "Your films"))),
    ...FILMS.filter(({ id }) => !copied.has(id)).map((film) => optionOf(film, film.maker)),
  ];
}

/** The user's films, then the published ones, which are saved when picked. `onChoose` gets a profile's id. */
export default function FilmPickerModal({ unsavedOnly, chosenId, onChoose, onClose }) {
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
        placeholder="HP5, Tri-X, Fomapan…"
        options={options}
        chosenId={chosenId}
        footer={
          <Button variant="tinted" icon="create-outline" title="Enter my own" onPress={() => setEntering(true)} />
        }
        onPick={({ film }) => (film.maker ? add(film) : onChoose(film.id))}
        onClose={onClose}
      />
      {entering && <FilmProfileModal onAdded={chooseEntered} onClose={() => setEntering(false)} />}
    </>
  );
}
