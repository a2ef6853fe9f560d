import * as v from "valibot";

export const filmKindField = v.picklist(["colour", "bw"]);

export const NEGATIVE_DATA = {
  tools: { negative: { film: v.optional(filmKindField, "colour"), mirror: v.optional(v.boolean(), false) } },
};
