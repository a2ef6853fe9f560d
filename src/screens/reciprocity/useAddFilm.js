import { useApply } from "#hooks/useSaved";
import { addFilmProfile } from "#photography/exposure/filmChoice";
import { newId } from "#utils/changes";

/** Returns add(film), which saves a profile and gives its id to `onAdded`. */
export function useAddFilm(onAdded) {
  const apply = useApply();
  return (film) => {
    const id = newId();
    apply(addFilmProfile(id, film));
    onAdded(id);
  };
}
