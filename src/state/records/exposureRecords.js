import * as v from "valibot";
import { idField, rangeField } from "./fields";

export const EXPOSURE_COLLECTIONS = {
  filmProfiles: v.looseObject({
    id: idField,
    name: v.string(),
    exponent: rangeField({ min: 1, max: 2 }),
    thresholdS: rangeField({ min: 0, max: 36000 }),
    note: v.nullish(v.string()),
  }),
};

export const EXPOSURE_SETTINGS = {};
