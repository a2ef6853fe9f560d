import { addRecords, leave, leftIn, removeRecord, together } from "#utils/changes";
import { freeName } from "#utils/names";
import { filmFigures } from "./films";

/** `film` is a published one, or what the user typed. */
export const addFilmProfile = (id, film) => (state) =>
  addRecords("filmProfiles", {
    id,
    name: freeName(film.name, state.filmProfiles),
    note: film.note,
    ...filmFigures(film),
    catalogueId: film.id,
  })(state);

export const chooseFilmProfile = (filmId) => leave("reciprocity", { filmId });

export const chosenFilmProfile = (state) =>
  state.filmProfiles.find(({ id }) => id === leftIn(state, "reciprocity").filmId);

export const removeFilmProfile = (id) =>
  together(
    removeRecord("filmProfiles", id),
    leave("reciprocity", ({ filmId }) => (filmId === id ? { filmId: null } : {})),
  );
