import * as v from "valibot";
import { editPhone, leave, together } from "#utils/changes";
import { calibrationsField, framingField } from "./records";

export const MOVED = {
  lastFraming: framingField,
  monoView: v.boolean(),
  portraitFrame: v.boolean(),
  calibrations: calibrationsField,
};

export const migration = ({ lastFraming, monoView, portraitFrame, calibrations }, { phoneKind }) =>
  together(
    leave("viewfinder", { framing: lastFraming, mono: Boolean(monoView), portrait: Boolean(portraitFrame) }),
    editPhone(Object.keys(calibrations ?? {}).length ? { calibrations: { [phoneKind]: calibrations } } : {}),
  );
