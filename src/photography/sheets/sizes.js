import { LOAD_SIZES } from "#photography/darkroom/filmLoad";
import { FORMATS } from "#photography/gear/formats";
import { gateOf } from "#photography/gear/gates";
import { pieceOf } from "./records";

export const ROLL_SIZES = ["135", "120", "220", "127"];

const ROLL_OF_GROUP = { "35mm": "135", medium: "120", back: "120" };
const SMALL_SHEETS = FORMATS.filter(({ sheet }) => sheet).map(({ id }) => id);

export const isRoll = ({ size }) => ROLL_SIZES.includes(size);

/** The `size` of film behind a gate, and its `format` in words. A sensor has neither. */
export function filmSizeOf({ formatId, group, shortName: format }) {
  if (group === "sensor") return {};
  if (formatId === "4x4") return { size: "127", format };
  return { size: (!SMALL_SHEETS.includes(formatId) && ROLL_OF_GROUP[group]) || formatId, format };
}

/** Every size of sheet, the user's own first. */
export const sheetSizes = (customFormats) =>
  [...customFormats, ...FORMATS]
    .filter(({ group, sheet }) => sheet || group === "large")
    .map(({ id }) => filmSizeOf(gateOf({ formatId: id }, customFormats)));

/** One record for each piece of film, however many frames of a roll are noted. */
export const piecesOf = (sheets) => [...new Map(sheets.map((sheet) => [pieceOf(sheet), sheet])).values()];

const AREAS = new Map(LOAD_SIZES.map(({ id, area }) => [id, area]));

/** In square inches, or undefined if any size's is not known. */
export const filmAreaOf = (sheets) => piecesOf(sheets).reduce((sum, { size }) => sum + AREAS.get(size), 0) || undefined;
