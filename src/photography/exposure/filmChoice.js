import { paramText } from "#utils/addressParams";
import { addRecords, leave, removeRecord, together } from "#utils/changes";
import { freeName } from "#utils/names";
import { filmFigures, publishedFilm, savedFilm } from "./films";

/** `film` is a published one, or what the user typed. */
export const addFilmProfile = (id, film) => (state) =>
  addRecords("filmProfiles", {
    id,
    name: freeName(film.name, state.filmProfiles),
    note: film.note,
    ...filmFigures(film),
    catalogueId: film.catalogueId,
  })(state);

export const removeFilmProfile = (id) =>
  together(
    removeRecord("filmProfiles", id),
    leave("reciprocity", ({ filmId }) => (filmId === id ? { filmId: null } : {})),
  );

export const profileChoice = (filmId) => ({ filmId, publishedId: null });

/** The choice of a published film, which saves nothing: the user's copy if it has the published figures. */
export function publishedChoice(publishedId, profiles) {
  const copy = profiles.find((profile) => profile.catalogueId === publishedId && savedFilm(profile).maker);
  return copy ? profileChoice(copy.id) : { filmId: null, publishedId };
}

/** The choice that an address makes: undefined if it names no film, and null if it names one that is not here. */
export function choiceInAddress(params, profiles) {
  const [filmId, named] = [paramText(params?.profile), paramText(params?.film)];
  if (filmId) return profiles.some(({ id }) => id === filmId) ? profileChoice(filmId) : null;
  if (!named) return undefined;
  const published = publishedFilm(named.trim().toLowerCase());
  return published ? publishedChoice(published.id, profiles) : null;
}

export function chosenFilm(filmId, publishedId, profiles) {
  const profile = profiles.find(({ id }) => id === filmId);
  return profile ? savedFilm(profile) : publishedFilm(publishedId);
}

/** All that a film can be found by. HP5 Plus is as often written HP5+. */
export function filmKeywords({ name, note, catalogueId }) {
  const { maker, kind, name: publishedName = name } = publishedFilm(catalogueId) ?? {};
  return [maker, name, publishedName, publishedName.replace(/ plus/i, "+"), kind, note].join(" ");
}
