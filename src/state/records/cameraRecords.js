import * as v from "valibot";

export const CAMERA_SETTINGS = {
  geotag: v.optional(v.boolean(), false),
  maskStyle: v.optional(v.picklist(["hide", "dim"]), "dim"),
  lastLensSetId: v.nullish(v.string(), null),
};
