import * as v from "valibot";
import { LENGTH_LIMITS } from "#photography/gear/lengths";
import { finiteField, idField, rangeField } from "#utils/storedFields";
import { EXPONENT_LIMITS, highestThreshold, METERED_LIMITS, THRESHOLD_LIMITS } from "./inputs";

const rises = ([meteredS, correctedS], index, rows) =>
  correctedS > meteredS && (index === 0 || (meteredS > rows[index - 1][0] && correctedS > rows[index - 1][1]));

const tableField = v.pipe(v.array(v.tuple([rangeField(METERED_LIMITS), finiteField])), v.nonEmpty());
const lengthField = v.optional(rangeField(LENGTH_LIMITS));
const unitField = v.picklist(["mm", "in"]);

export const EXPOSURE_COLLECTIONS = {
  filmProfiles: v.pipe(
    v.looseObject({
      id: idField,
      name: v.string(),
      exponent: rangeField(EXPONENT_LIMITS),
      thresholdS: rangeField(THRESHOLD_LIMITS),
      note: v.nullish(v.string()),
      // Rows of [metered, corrected] seconds, used in place of the exponent.
      table: v.nullish(tableField),
    }),
    v.check(({ table, thresholdS }) => !table || (table.every(rises) && thresholdS <= highestThreshold(table))),
  ),
};

export const EXPOSURE_SETTINGS = {
  lastFilmProfileId: v.nullish(v.string(), null),
  lastBellows: v.optional(
    v.looseObject({
      focalMm: lengthField,
      lensId: v.optional(v.string()),
      focalUnit: unitField,
      extensionUnit: unitField,
      filterUnit: v.picklist(["factor", "stops"]),
    }),
    { focalUnit: "mm", extensionUnit: "mm", filterUnit: "factor" },
  ),
  lastShot: v.nullish(
    v.looseObject({
      at: finiteField,
      extensionMm: lengthField,
      time: v.optional(v.string()),
      filter: v.optional(v.string()),
      correctedS: v.optional(rangeField(METERED_LIMITS)),
    }),
    null,
  ),
};
