import * as v from "valibot";
import { paramText } from "#utils/addressParams";

// What a tool knows travels in the timer's address, which is stored with the timer and so outlives a kill.

export const factsAsParams = (facts) =>
  Object.fromEntries(
    Object.entries(facts).flatMap(([name, value]) => (value == null || value === "" ? [] : [[name, String(value)]])),
  );

/** The facts in an address that suit their `fields`. */
export const factsInParams = (params, fields) =>
  Object.fromEntries(
    Object.entries(fields).flatMap(([name, schema]) => {
      const text = paramText(params[name]);
      const value = text ? [text, Number(text)].find((reading) => v.is(schema, reading)) : undefined;
      return value === undefined ? [] : [[name, value]];
    }),
  );
