import { plainNumberText, roundTo } from "#utils/numbers";

export const SYRINGE_ML = 1;

/** Each part that was given, with its `share` of the whole, its unrounded `ml`, and whether it needs a `syringe`. */
export function splitMix({ totalMl, partA, partB, water }) {
  const given = Object.entries({ partA, partB, water }).filter(([, parts]) => parts != null);
  const allParts = partA + (partB ?? 0) + water;
  return given.map(([part, parts]) => {
    const share = parts / allParts;
    const ml = totalMl * share;
    // Float dust must not make an exact 1 ml count as less.
    return { part, share, ml, syringe: ml > 0 && roundTo(ml, 10) < SYRINGE_ML };
  });
}

export const hasConcentrate = ({ partA, partB }) => partA > 0 || partB > 0;

export const sameDilution = (one, other) =>
  one.partA === other.partA && (one.partB ?? 0) === (other.partB ?? 0) && one.water === other.water;

/** What the Developer's fields hold for a dilution. */
export const partTexts = ({ partA, partB, water }) => ({
  partA: plainNumberText(partA),
  partB: partB == null ? "" : plainNumberText(partB),
  water: plainNumberText(water),
});
