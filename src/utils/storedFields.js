import * as v from "valibot";

export const idField = v.pipe(v.string(), v.nonEmpty());

export const finiteField = v.pipe(v.number(), v.finite());

export const rangeField = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** A field's text as it was left, whether or not it can be read. */
export const typedField = (initial = "") => v.optional(v.string(), initial);

/** What a record has when it was copied from a catalogue. */
export const COPY_FIELDS = { catalogueId: v.nullish(v.string()), edited: v.nullish(v.array(v.string())) };
