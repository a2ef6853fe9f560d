import * as v from "valibot";
import { finiteField, idField, rangeField } from "#utils/storedFields";
import { BASE_TIME_LIMITS, N_FACTOR_LIMITS, VOLUME_LIMITS } from "./inputs";

const partField = v.pipe(finiteField, v.minValue(0));
const dilution = { partA: partField, partB: v.nullish(partField), water: v.pipe(finiteField, v.gtValue(0)) };
const volumeField = rangeField(VOLUME_LIMITS);
const step = { id: idField, n: rangeField({ min: -2, max: 2 }) };

export const DARKROOM_COLLECTIONS = {
  devProfiles: v.looseObject({
    ...step,
    name: v.string(),
    factor: rangeField(N_FACTOR_LIMITS),
    startingPoint: v.nullish(v.boolean()),
  }),
  recipes: v.looseObject({ id: idField, name: v.string(), ...dilution, lastVolumeMl: volumeField }),
};

export const DARKROOM_SETTINGS = {
  lastMix: v.nullish(v.looseObject({ ...dilution, totalMl: volumeField, sourceId: v.nullish(v.string()) }), null),
  lastDevProfileName: v.nullish(v.string(), null),
  lastDevStep: v.nullish(v.looseObject(step), null),
  lastBaseTimeS: v.nullish(rangeField(BASE_TIME_LIMITS), null),
};
