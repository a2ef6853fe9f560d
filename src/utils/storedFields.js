import * as v from "valibot";

export const idField = v.pipe(v.string(), v.nonEmpty());

export const finiteField = v.pipe(v.number(), v.finite());

export const rangeField = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
