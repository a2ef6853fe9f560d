import * as v from "valibot";
import { COPY_FIELDS, finiteField, idField, rangeField, typedField } from "#utils/storedFields";
import { LONGEST_TIME_S } from "#utils/timeText";

export const VOLUME_LIMITS = { min: 1, max: 10000 };
export const STEP_LIMITS = { min: -2, max: 2 };
export const N_FACTOR_LIMITS = { min: 0.3, max: 3 };
export const BASE_TIME_LIMITS = { min: 0.001, max: LONGEST_TIME_S };
export const TEMPERATURE_LIMITS = { min: 14, max: 30 };
export const TEMPERATURE_UNITS = ["°C", "°F"];

const partField = v.pipe(finiteField, v.minValue(0));
export const DILUTION_FIELDS = {
  partA: partField,
  partB: v.nullish(partField),
  water: v.pipe(finiteField, v.gtValue(0)),
};
export const volumeField = rangeField(VOLUME_LIMITS);
export const STEP_FIELDS = { id: idField, n: rangeField(STEP_LIMITS) };

export const partsOf = ({ partA, partB, water }) => ({ partA, partB, water });

const typedEntry = v.object({ text: v.string() });
const sumLine = { text: v.string(), seconds: v.optional(finiteField) };

export const DARKROOM_DATA = {
  collections: {
    devProfiles: {
      words: ["development profile"],
      naming: "groups",
      record: v.looseObject({
        ...STEP_FIELDS,
        name: v.string(),
        factor: rangeField(N_FACTOR_LIMITS),
        startingPoint: v.nullish(v.boolean()),
        // The profile's normal time, and the temperature that it is for. Each of its records has them.
        normalS: v.nullish(rangeField(BASE_TIME_LIMITS)),
        normalC: v.nullish(rangeField(TEMPERATURE_LIMITS)),
      }),
    },
    recipes: {
      words: ["recipe"],
      naming: "each",
      catalogue: async () =>
        new Map((await import("./readyDilutions")).DILUTIONS.map((dilution) => [dilution.id, partsOf(dilution)])),
      record: v.looseObject({
        id: idField,
        name: v.string(),
        ...DILUTION_FIELDS,
        lastVolumeMl: volumeField,
        ...COPY_FIELDS,
      }),
    },
  },
  tools: {
    // The first mix has no part B, which a newcomer typing 1+31 over it would leave in by mistake.
    mix: {
      // What was typed, or the exact volume that the app filled in.
      total: v.optional(v.union([typedEntry, v.object({ ml: volumeField })]), { ml: 500 }),
      partA: typedField("1"),
      partB: typedField(),
      water: typedField("50"),
      sourceId: v.optional(v.nullable(v.string()), "rodinal-1-50"),
      unit: v.optional(v.string(), "ml"),
      // What a bare "oz" or "gal" means. Null until the user has said.
      system: v.nullish(v.picklist(["us", "imperial"]), null),
      load: typedField(),
      size: v.optional(v.string(), "4x5"),
    },
    adjust: {
      // Any one of the profile's records.
      profileId: v.nullish(v.string(), null),
      step: v.nullish(v.looseObject(STEP_FIELDS), null),
      // What was typed, or the calculator's exact answer. Null follows the profile's normal time.
      base: v.nullish(v.union([typedEntry, v.object({ seconds: rangeField(BASE_TIME_LIMITS) })]), null),
      temperature: typedField(),
      temperatureUnit: v.optional(v.picklist(TEMPERATURE_UNITS), "°C"),
      // The local day on which the temperature was given, and the only one on which it applies.
      temperatureDay: v.nullish(v.string(), null),
    },
    calculator: {
      terms: v.optional(
        v.pipe(
          v.array(v.object({ operator: v.picklist(["+", "−", "×", "÷"]), ...sumLine })),
          v.check(([first]) => !first || first.operator === "+"),
        ),
        [],
      ),
      closed: v.optional(v.boolean(), false),
      tape: v.optional(v.array(v.object(sumLine)), []),
    },
  },
};
