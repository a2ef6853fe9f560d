import * as v from "valibot";
import { finiteField, idField, rangeField } from "#utils/storedFields";
import { FORMAT_GROUPS } from "./formats";
import { LENGTH_LIMITS } from "./lengths";

const lengthField = rangeField(LENGTH_LIMITS);
const gateChoice = { formatId: idField, cameraId: v.nullish(v.string()) };

export const LENS_COLLECTIONS = {
  lensSets: v.looseObject({ id: idField, name: v.string(), ...gateChoice, order: finiteField }),
  lenses: v.looseObject({
    id: idField,
    setId: idField,
    focalMm: lengthField,
    label: v.nullish(v.string()),
    order: finiteField,
    zoomMaxMm: v.nullish(lengthField),
    kind: v.nullish(v.string()),
    flangeMm: v.nullish(lengthField),
  }),
  customFormats: v.looseObject({
    id: idField,
    name: v.string(),
    widthMm: lengthField,
    heightMm: lengthField,
    group: v.picklist(Object.keys(FORMAT_GROUPS)),
    createdAt: v.string(),
  }),
};

export const LENS_SETTINGS = {
  defaultFormatId: v.optional(idField, "4x5"),
  distanceUnit: v.optional(v.picklist(["m", "ft"]), "m"),
  recentGates: v.optional(v.array(v.looseObject(gateChoice)), []),
  lastConversion: v.nullish(
    v.looseObject({
      ...gateChoice,
      focalMm: v.optional(lengthField),
      unit: v.picklist(["mm", "in"]),
      lensId: v.optional(v.string()),
    }),
    null,
  ),
};
