import * as v from "valibot";
import { finiteField, idField, rangeField } from "./fields";

const partField = v.pipe(finiteField, v.minValue(0));

export const DARKROOM_COLLECTIONS = {
  devProfiles: v.looseObject({
    id: idField,
    name: v.string(),
    n: rangeField({ min: -2, max: 2 }),
    factor: rangeField({ min: 0.3, max: 3 }),
  }),
  recipes: v.looseObject({
    id: idField,
    name: v.string(),
    partA: partField,
    partB: v.nullish(partField),
    water: v.pipe(finiteField, v.gtValue(0)),
    lastVolumeMl: rangeField({ min: 1, max: 10000 }),
  }),
};

export const DARKROOM_SETTINGS = {};
