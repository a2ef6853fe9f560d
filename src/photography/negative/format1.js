import * as v from "valibot";
import { leave } from "#utils/changes";
import { filmKindField } from "./records";

export const MOVED = { negativeFilm: filmKindField, negativeMirror: v.boolean() };

export const migration = ({ negativeFilm, negativeMirror }) =>
  leave("negative", { film: negativeFilm ?? "colour", mirror: Boolean(negativeMirror) });
