import * as v from "valibot";
import { lengthEntry } from "#photography/gear/records";
import { COPY_FIELDS, finiteField, idField, rangeField, typedField } from "#utils/storedFields";
import { EXPONENT_LIMITS, highestThreshold, METERED_LIMITS, THRESHOLD_LIMITS } from "./inputs";

const rises = ([meteredS, correctedS], index, rows) =>
  correctedS > meteredS && (index === 0 || (meteredS > rows[index - 1][0] && correctedS > rows[index - 1][1]));

const tableField = v.pipe(v.array(v.tuple([rangeField(METERED_LIMITS), finiteField])), v.nonEmpty());
const lengthLeft = v.optional(lengthEntry, { unit: "mm" });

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
        v.check(({ table, thresholdS }) => !table || (table.every(rises) && thresholdS <= highestThreshold(table))),
      ),
    },
  },
  tools: {
    bellows: {
      lensId: v.nullish(v.string(), null),
      focal: lengthLeft,
      extension: lengthLeft,
      time: typedField(),
      filter: typedField(),
      filterUnit: v.optional(v.picklist(["factor", "stops"]), "factor"),
      editedAt: v.optional(finiteField, 0),
    },
    reciprocity: { filmId: v.nullish(v.string(), null), time: typedField(), carried: v.optional(v.boolean(), false) },
  },
};
