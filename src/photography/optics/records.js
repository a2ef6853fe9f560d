import * as v from "valibot";
import { GATE_CHOICE, lengthEntry } from "#photography/gear/records";

export const OPTICS_DATA = {
  tools: {
    conversion: {
      // With no gate it is the default format, and with no focal length the gate's standard lens.
      gate: v.nullish(v.looseObject(GATE_CHOICE), null),
      focal: v.nullish(lengthEntry, null),
      lensId: v.nullish(v.string(), null),
    },
  },
};
