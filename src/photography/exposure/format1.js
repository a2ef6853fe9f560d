import * as v from "valibot";
import { storedLength } from "#photography/gear/records";
import { fillRecords, leave, sameData, together } from "#utils/changes";
import { finiteField } from "#utils/storedFields";
import { filmFigures, FILMS } from "./films";

const unitField = v.picklist(["mm", "in"]);

export const MOVED = {
  lastFilmProfileId: v.string(),
  lastBellows: v.looseObject({
    focalMm: v.optional(storedLength),
    lensId: v.optional(v.string()),
    focalUnit: unitField,
    extensionUnit: unitField,
    filterUnit: v.picklist(["factor", "stops"]),
  }),
  lastShot: v.looseObject({
    at: finiteField,
    extensionMm: v.optional(storedLength),
    time: v.optional(v.string()),
    filter: v.optional(v.string()),
  }),
};

// The figures that format 1 was released with, where they have been corrected since.
const AS_RELEASED = {
  "pancro-400": (film) => ({ ...film, thresholdS: 0.5 }),
  "chs-100-ii": (film) => ({ ...film, table: film.table.slice(0, 4) }),
};
const releasedFigures = (film) => filmFigures(AS_RELEASED[film.id]?.(film) ?? film);

// A saved film is a published one only if its name and all its figures agree.
function copiedFields(saved) {
  const agrees = (film) => film.name === saved.name && sameData(releasedFigures(film), filmFigures(saved));
  const film = !saved.catalogueId && FILMS.find(agrees);
  return film && { catalogueId: film.id };
}

function bellowsLeft({ lastBellows, lastShot }) {
  const { lensId, focalMm, focalUnit = "mm", extensionUnit = "mm", filterUnit = "factor" } = lastBellows ?? {};
  const { at: editedAt = 0, extensionMm, time = "", filter = "" } = lastShot ?? {};
  const focal = { unit: focalUnit, mm: focalMm };
  const extension = { unit: extensionUnit, mm: extensionMm };
  return { lensId, focal, measure: extensionMm && "extension", extension, time, filter, filterUnit, editedAt };
}

export const migration = (old) =>
  together(
    fillRecords("filmProfiles", copiedFields),
    leave("bellows", bellowsLeft(old)),
    leave("reciprocity", { filmId: old.lastFilmProfileId }),
  );
