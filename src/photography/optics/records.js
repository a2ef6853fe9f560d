import * as v from "valibot";
import { GATE_CHOICE, lengthEntry, storedLength } from "#photography/gear/records";
import { finiteField, typedField } from "#utils/storedFields";

const gearChoice = v.nullish(v.looseObject({ ...GATE_CHOICE, setId: v.nullish(v.string()) }), null);

// A panel's length, and the unit that the focal length was in when it was last touched.
const panelEntry = v.optional(
  v.object({ ...lengthEntry.entries, mm: v.optional(finiteField), mainUnit: lengthEntry.entries.unit }),
  { unit: "mm", mainUnit: "mm" },
);

const basisField = (initial) => v.optional(v.picklist(["diagonal", "long", "short", "whole", "print"]), initial);

export const FIRST_BASES = { basis: "diagonal", sensorBasis: "whole" };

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
      spread: panelEntry,
      // An image circle typed for a `lens` that has none: its id, or else its focal length.
      circle: v.nullish(v.object({ lens: v.string(), text: v.string() }), null),
    },
    measure: {
      basis: basisField(FIRST_BASES.basis),
      // Matching to a sensor is previewing, so it has a basis of its own.
      sensorBasis: basisField(FIRST_BASES.sensorBasis),
      shape: v.optional(v.pipe(v.string(), v.regex(/^[1-9]\d*(\.\d+)?:[1-9]\d*(\.\d+)?$/)), "5:4"),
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
          cameraKey: v.nullish(v.string()),
          lensIds: v.record(v.string(), v.nullable(v.string())),
        }),
        null,
      ),
    },
  },
};
