import * as v from "valibot";
import { choiceOf } from "#photography/gear/gates";
import { editPhone, leave, together } from "#utils/changes";
import { calibrationsField, framingField } from "./records";

export const MOVED = {
  lastFraming: framingField,
  monoView: v.boolean(),
  portraitFrame: v.boolean(),
  calibrations: calibrationsField,
};

const keepFraming = (lastFraming) => (state) => {
  const set = state.lensSets.find(({ id }) => id === state.settings.lastLensSetId);
  const framing = { ...lastFraming, setId: set?.id, setGate: set && choiceOf(set) };
  return leave("viewfinder", lastFraming ? { framing } : {})(state);
};

export const migration = ({ lastFraming, monoView, portraitFrame, calibrations }, { phoneKind }) =>
  together(
    keepFraming(lastFraming),
    leave("viewfinder", { ...(monoView && { mono: true }), ...(portraitFrame && { portrait: true }) }),
    editPhone(Object.keys(calibrations ?? {}).length ? { calibrations: { [phoneKind]: calibrations } } : {}),
  );
