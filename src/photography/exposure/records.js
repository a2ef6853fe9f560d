import * as v from "valibot";
import { lengthEntry } from "#photography/gear/records";
import { COPY_FIELDS, finiteField, idField, rangeField, typedField } from "#utils/storedFields";

export const METERED_LIMITS = { min: 0.001, max: 36000 };
export const THRESHOLD_LIMITS = { min: 0, max: METERED_LIMITS.max };
export const EXPONENT_LIMITS = { min: 1, max: 2 };
export const MOST_FILTER_STOPS = 20;

const rises = ([meteredS, correctedS], index, rows) =>
  correctedS > meteredS && (index === 0 || (meteredS > rows[index - 1][0] && correctedS > rows[index - 1][1]));

const tableField = v.pipe(v.array(v.tuple([rangeField(METERED_LIMITS), finiteField])), v.nonEmpty());
const lengthLeft = v.optional(lengthEntry, { unit: "mm" });
const choiceLeft = v.nullish(v.string(), null);

/** One exposure, as it was typed. */
export const EXPOSURE_FIELDS = {
  time: typedField(),
  // The time came by an address that had counted the bellows already.
  carried: v.optional(v.boolean(), false),
  filter: typedField(),
  filterUnit: v.optional(v.picklist(["factor", "stops"]), "factor"),
  filterIds: v.optional(v.array(idField), []),
  lensId: choiceLeft,
  focal: lengthLeft,
  // Which of the next four counts. With none, the lens decides.
  measure: v.nullish(v.picklist(["extension", "added", "magnification", "subject"]), null),
  extension: lengthLeft,
  added: lengthLeft,
  magnification: typedField(),
  subject: lengthLeft,
  // The subject's width on the film.
  image: lengthLeft,
  editedAt: v.optional(finiteField, 0),
};

export const EXPOSURE_DATA = {
  collections: {
    filmProfiles: {
      words: ["film"],
      naming: "each",
      catalogue: async () => {
        const { FILMS, filmFigures } = await import("./films");
        return new Map(FILMS.map((film) => [film.id, filmFigures(film)]));
      },
      record: v.pipe(
        v.looseObject({
          id: idField,
          name: v.string(),
          exponent: rangeField(EXPONENT_LIMITS),
          thresholdS: rangeField(THRESHOLD_LIMITS),
          note: v.nullish(v.string()),
          // Rows of [metered, corrected] seconds, used in place of the exponent.
          table: v.nullish(tableField),
          ...COPY_FIELDS,
        }),
        v.check(({ table, thresholdS }) => !table || (table.every(rises) && thresholdS <= table[0]?.[0])),
      ),
    },
    filters: {
      words: ["filter"],
      naming: "each",
      record: v.looseObject({
        id: idField,
        name: v.string(),
        factor: rangeField({ min: 1, max: 2 ** MOST_FILTER_STOPS }),
      }),
    },
  },
  tools: {
    bellows: EXPOSURE_FIELDS,
    // The film is a saved profile, or else a published one that has not been saved.
    reciprocity: { ...EXPOSURE_FIELDS, filmId: choiceLeft, publishedId: choiceLeft },
  },
};
