import * as v from "valibot";
import { GATE_CHOICE, lengthEntry, storedLength } from "#photography/gear/records";
import { finiteField, typedField } from "#utils/storedFields";

const gearChoice = v.nullish(v.looseObject({ ...GATE_CHOICE, setId: v.nullish(v.string()) }), null);

// A panel's length, and the unit that the focal length was in when it was last touched.
const panelEntry = v.optional(
  v.object({ ...lengthEntry.entries, mm: v.optional(finiteField), mainUnit: lengthEntry.entries.unit }),
  { unit: "mm", mainUnit: "mm" },
);

export const OPTICS_DATA = {
  tools: {
    conversion: {
      // With no gate it is the default format, and with no focal length the gate's standard lens.
      gate: gearChoice,
      focal: v.nullish(lengthEntry, null),
      // A catalogue's lens or a saved one. Its traits let it be converted before the catalogue has loaded.
      lensId: v.nullish(v.string(), null),
      lensTraits: v.nullish(v.object({ zoomMaxMm: v.nullish(storedLength), kind: v.nullish(v.string()) }), null),
    },
    conversionPanels: {
      aperture: typedField("22"),
      distance: typedField("10"),
      extension: panelEntry,
    },
    match: {
      from: gearChoice,
      to: gearChoice,
      // Until a chip is touched, the liked lengths are From's own.
      liked: v.nullish(v.array(storedLength), null),
      added: v.optional(v.array(storedLength), []),
      // The lens chosen for each liked length, or null for none. They hold only for the `question` that they answered.
      ticks: v.nullish(
        v.object({
          question: v.string(),
          systemId: v.nullish(v.string()),
          lensIds: v.record(v.string(), v.nullable(v.string())),
        }),
        null,
      ),
    },
  },
};
