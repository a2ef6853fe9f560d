import * as v from "valibot";
import { STEP_LIMITS, TEMPERATURE_LIMITS } from "#photography/darkroom/records";
import { finiteField, idField, rangeField } from "#utils/storedFields";

const moment = rangeField({ min: 0, max: 8.64e15 });
const words = v.nullish(v.string());
const amount = v.nullish(v.pipe(finiteField, v.gtValue(0)));
const step = v.nullish(rangeField(STEP_LIMITS));

// A sheet points at no lens, film or format. It holds their names, so it outlives them.

/** What an exposure tool knows of a sheet. */
export const EXPOSURE_FACTS = {
  film: words,
  // A roll's film size, or a sheet's format id.
  size: words,
  format: words,
  lens: words,
  meteredS: amount,
  filters: words,
  filterFactor: amount,
  bellowsFactor: amount,
  advice: words,
};

/** What the darkroom tools know. `profileId` only helps to find a profile again once it is renamed. */
export const DEVELOPMENT_FACTS = {
  mix: words,
  celsius: v.nullish(rangeField(TEMPERATURE_LIMITS)),
  n: step,
  profile: words,
  profileId: words,
  baseS: amount,
};

const development = v.nullish(v.object({ at: moment, seconds: amount, ...DEVELOPMENT_FACTS }));

export const SHEETS_DATA = {
  collections: {
    sheets: {
      words: ["sheet"],
      record: v.object({
        id: idField,
        notedAt: moment,
        ...EXPOSURE_FACTS,
        holder: words,
        // Frames of one roll share this.
        rollId: words,
        aperture: amount,
        exposedS: amount,
        // The end of the timer that it was exposed by.
        timedAt: v.nullish(finiteField),
        n: step,
        note: words,
        developed: development,
      }),
    },
  },
  phone: {
    // Sheets on their way through the darkroom tools. `run` is what their timer did, once that has been put away.
    batches: v.optional(
      v.array(v.object({ id: idField, sheetIds: v.array(idField), leftOut: v.array(idField), run: development })),
      [],
    ),
  },
  // The film that N adjust was last opened for. Its base time would be wrong for another.
  tools: { sheets: { baseFilm: v.nullish(v.string(), null) } },
};

export const isWaiting = (sheet) => !sheet.developed;

/** The sheet or the roll that a record is on. */
export const pieceOf = (sheet) => sheet.rollId ?? sheet.id;
