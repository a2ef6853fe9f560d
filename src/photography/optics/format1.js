import * as v from "valibot";
import { choiceOf } from "#photography/gear/gates";
import { GATE_CHOICE, storedLength } from "#photography/gear/records";
import { leave } from "#utils/changes";

export const MOVED = {
  lastConversion: v.looseObject({
    ...GATE_CHOICE,
    focalMm: v.optional(storedLength),
    unit: v.picklist(["mm", "in"]),
    lensId: v.optional(v.string()),
  }),
};

const oldIdOf = ({ system = "View", focalMm, label }) => `${system}: ${focalMm} ${label}`;

export const migration = ({ lastConversion: last }, { lenses }) =>
  leave("conversion", {
    gate: last && choiceOf(last),
    focal: last?.focalMm && { mm: last.focalMm, unit: last.unit },
    lensId: lenses.find((lens) => oldIdOf(lens) === last?.lensId)?.id,
  });
