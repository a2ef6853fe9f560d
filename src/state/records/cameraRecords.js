import * as v from "valibot";
import { CAMERA_EQUIVALENT_LIMITS } from "../../utils/cameraLimits";
import { LENGTH_LIMITS } from "../../utils/inputRules";
import { idField, rangeField } from "./fields";

export const CAMERA_SETTINGS = {
  geotag: v.optional(v.boolean(), false),
  maskStyle: v.optional(v.picklist(["hide", "dim"]), "dim"),
  lastLensSetId: v.nullish(v.string(), null),
  lastFraming: v.nullish(
    v.looseObject({
      formatId: idField,
      cameraId: v.nullish(v.string()),
      focalMm: v.optional(rangeField(LENGTH_LIMITS)),
      lensId: v.optional(v.string()),
    }),
    null,
  ),
  monoView: v.optional(v.boolean(), false),
  portraitFrame: v.optional(v.boolean(), false),
  negativeFilm: v.optional(v.picklist(["colour", "bw"]), "colour"),
  negativeMirror: v.optional(v.boolean(), false),
  calibrations: v.optional(v.record(v.string(), rangeField(CAMERA_EQUIVALENT_LIMITS)), {}),
};
