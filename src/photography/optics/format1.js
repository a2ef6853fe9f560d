import * as v from "valibot";
import { choiceOf } from "#photography/gear/gates";
import { GATE_CHOICE, storedLength } from "#photography/gear/records";
import { leave } from "#utils/changes";
import { traitsOf } from "./lensChoice";

export const MOVED = {
  lastConversion: v.looseObject({
    ...GATE_CHOICE,
    focalMm: v.optional(storedLength),
    unit: v.picklist(["mm", "in"]),
    lensId: v.optional(v.string()),
  }),
};

const oldIdOf = ({ system = "View", focalMm, label }) => `${system}: ${focalMm} ${label}`;

export function migration({ lastConversion: last }, { lenses }) {
  const lens = lenses.find((listed) => oldIdOf(listed) === last?.lensId);
  return leave("conversion", {
    gate: last && choiceOf(last),
    focal: last?.focalMm && { mm: last.focalMm, unit: last.unit },
    lensId: lens?.id,
    lensTraits: lens ? traitsOf(lens) : null,
  });
}
