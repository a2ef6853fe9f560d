import * as v from "valibot";
import { COPY_FIELDS, finiteField, idField, rangeField } from "#utils/storedFields";
import { LENGTH_LIMITS } from "./lengths";

export const storedLength = rangeField(LENGTH_LIMITS);
const positive = v.pipe(finiteField, v.gtValue(0));

export const GATE_CHOICE = { formatId: idField, cameraId: v.nullish(v.string()) };

/** A length field as it was left: its `unit`, and the `text` that was typed or the `mm` that were filled in. */
export const lengthEntry = v.object({
  unit: v.picklist(["mm", "in"]),
  text: v.optional(v.string()),
  mm: v.optional(storedLength),
});

/** The figures that a saved lens takes from the catalogue, or from a lens in another set. */
export const lensFigures = ({ focalMm, zoomMaxMm, kind, flangeMm, circleMm, circleAtF, sourced, aperture }) => ({
  focalMm,
  zoomMaxMm,
  kind,
  flangeMm,
  circleMm,
  circleAtF,
  sourced,
  aperture,
});

export const FIRST_FORMAT_ID = "4x5";

export const GEAR_DATA = {
  collections: {
    customFormats: {
      words: ["custom format"],
      naming: "each",
      usedBy: ["lensSets", "settings"],
      record: v.looseObject({
        id: idField,
        name: v.string(),
        widthMm: storedLength,
        heightMm: storedLength,
        group: v.picklist(["35mm", "medium", "large"]),
        createdAt: v.string(),
      }),
    },
    lenses: {
      words: ["lens", "lenses"],
      usedBy: ["lensSets"],
      catalogue: async () =>
        new Map((await import("./lensCatalogue")).ALL_LENSES.map((lens) => [lens.id, lensFigures(lens)])),
      record: v.looseObject({
        id: idField,
        setId: idField,
        focalMm: storedLength,
        label: v.nullish(v.string()),
        order: finiteField,
        zoomMaxMm: v.nullish(storedLength),
        kind: v.nullish(v.string()),
        flangeMm: v.nullish(storedLength),
        circleMm: v.nullish(positive),
        // The stop at which the circle was measured, where it is not f/22.
        circleAtF: v.nullish(positive),
        sourced: v.nullish(v.boolean()),
        aperture: v.nullish(positive),
        pupilRatio: v.nullish(positive),
        unit: v.nullish(v.picklist(["mm", "in"])),
        // The id of the first record of a lens that is in several sets.
        sameAs: v.nullish(idField),
        ...COPY_FIELDS,
      }),
    },
    lensSets: {
      words: ["lens set"],
      naming: "each",
      record: v.looseObject({
        id: idField,
        name: v.string(),
        ...GATE_CHOICE,
        order: finiteField,
        // The formats of its roll backs and masks.
        backs: v.nullish(v.array(idField)),
        ownCamera: v.nullish(
          v.looseObject({
            name: v.optional(v.string()),
            minDrawMm: v.optional(storedLength),
            maxDrawMm: v.optional(storedLength),
          }),
        ),
      }),
    },
  },
  settings: { defaultFormatId: v.optional(idField, FIRST_FORMAT_ID) },
  tools: {
    gear: {
      distanceUnit: v.optional(v.picklist(["m", "ft"]), "m"),
      recentGates: v.optional(v.array(v.looseObject(GATE_CHOICE)), []),
      // The format of the back that is on each set, by the set's id.
      backsInUse: v.optional(v.record(v.string(), idField), {}),
    },
  },
};
