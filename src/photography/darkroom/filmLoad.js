import { countText, roundTo } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { splitMix } from "./dilution";

// Makers count a roll of 135 or 120 as this many square inches, which is one 8×10 sheet.
const ROLL_AREA = 80;
const SQUARE_CM = 1 / 2.54 ** 2;

const roll = (id, rolls) => ({ id, name: id, kind: "roll", area: rolls * ROLL_AREA });
const sheet = (id, name, area) => ({ id, name, kind: "sheet", area });
const inches = (short, long) => sheet(`${short}x${long}`, `${short}×${long}`, short * long);
const centimetres = (short, long) => sheet(`${short}x${long}`, `${short}×${long} cm`, short * long * SQUARE_CM);

/** Nominal film areas in square inches: all of a sheet uses developer, not only its image. Sheets have their formats' ids. */
export const LOAD_SIZES = [
  roll("135", 1),
  roll("120", 1),
  roll("220", 2),
  sheet("quarter-plate", "Quarter plate", 3.25 * 4.25),
  centimetres(9, 12),
  inches(4, 5),
  sheet("half-plate", "Half plate", 4.75 * 6.5),
  inches(5, 7),
  centimetres(13, 18),
  inches(4, 10),
  sheet("whole-plate", "Whole plate", 6.5 * 8.5),
  centimetres(18, 24),
  inches(8, 10),
  centimetres(24, 30),
  inches(7, 17),
  inches(10, 12),
  inches(11, 14),
  inches(8, 20),
  inches(12, 20),
  inches(16, 20),
];

// The least ml of part A for a roll's area. docs/tools/developer.md says where each figure comes from.
const MINIMUMS = new Map([
  ["Rodinal", { ml: 5 }],
  ["HC-110", { ml: 6 }],
  ["HC-110 stock solution", { ml: 24 }],
  ["D-76", { ml: 118.5, slowerUnderMl: 237 }],
  ["Xtol", { ml: 100 }],
]);

const COUNT = { name: "The load", min: 0, max: 999, range: "0 and 999", example: "1 or 6" };

/** The load as it was left: its `text` and `size`, and an `error` or, if there is a load, its `area` and `words`. */
export function readLoad(text, sizeId) {
  const size = LOAD_SIZES.find(({ id }) => id === sizeId);
  const { value, error, offers } = readQuantity(text, { ...COUNT, suffix: size && new RegExp(` ?${size.kind}s?$`) });
  if (!value) return { text, size, error, offers };
  if (!Number.isInteger(value)) return { text, size, error: "Count whole rolls or sheets." };
  if (!size) return { text, error: "Choose the size of the film." };
  return { text, size, area: value * size.area, words: `${countText(value, size.kind)} of ${size.name.toLowerCase()}` };
}

/**
 * Whether a mix has enough of this developer for an `area` of film: the ml that it `has` and `wants`, and the
 * `leastTotalMl` if it is short. One that is `slower` needs 10% more time. Null where no minimum is known.
 */
export function checkLoad(mix, developer, area) {
  const minimum = MINIMUMS.get(developer);
  if (!mix || mix.partB || !minimum || !area) return null;
  const [{ ml: has, share }] = splitMix(mix);
  const rolls = area / ROLL_AREA;
  const wants = minimum.ml * rolls;
  const short = roundTo(has - wants, 6) < 0;
  return {
    developer,
    has,
    wants,
    leastTotalMl: short ? Math.ceil(roundTo(wants / share, 6)) : null,
    slower: roundTo(has / rolls) < minimum.slowerUnderMl,
  };
}
