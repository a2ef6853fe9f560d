import { lengthInput, readExtension, readFocal } from "#photography/gear/lengths";
import { bellowsDraw } from "./bellows";
import { readFilter } from "./filters";
import { METERED_LIMITS, readMeteredTime } from "./inputs";

const EXPOSURE_LIFE_MS = 30 * 60 * 1000;

/** A close-up lapses, so that the morning's filter cannot slip into the evening's exposure. */
export const hasLapsed = ({ editedAt }, now) => Math.abs(now - editedAt) >= EXPOSURE_LIFE_MS;

/** The inputs of the close-up that Bellows was `left` on, and what follows. Reciprocity can take its `carriedS`. */
export function closeUp(left, lenses, edit) {
  const focal = lengthInput(readFocal, left.focal, (entry) => edit({ focal: entry, lensId: entry.mm && left.lensId }));
  const extension = lengthInput(readExtension, left.extension, (entry) => edit({ extension: entry }));
  const time = { ...readMeteredTime(left.time), text: left.time, type: (text) => edit({ time: text }) };
  const filter = {
    ...readFilter(left.filter, left.filterUnit),
    text: left.filter,
    unit: left.filterUnit,
    type: (text) => edit({ filter: text }),
    switchUnit: (filterUnit) => edit({ filterUnit }),
  };
  // A lens that has been given another focal length since is no longer the one in the field.
  const saved = lenses.find(
    ({ id, focalMm, zoomMaxMm }) => id === left.lensId && [focalMm, zoomMaxMm].includes(focal.value),
  );
  const lens = focal.value ? { ...saved, focalMm: focal.value } : null;
  const chooseLens = ({ lensId, focalMm }) => edit({ lensId, focal: { unit: focal.unit, mm: focalMm } });

  const draw = lens && extension.value ? bellowsDraw(lens, extension.value) : null;
  const factor = draw?.factor && !filter.error ? draw.factor * (filter.value ?? 1) : undefined;
  const correctedS = factor && time.value && factor * time.value;
  const carriedS = correctedS <= METERED_LIMITS.max ? correctedS : undefined;
  return { lens, focal, chooseLens, extension, time, filter, draw, factor, correctedS, carriedS };
}
