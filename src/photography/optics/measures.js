import { paramText } from "#utils/addressParams";
import { trimmedText } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { ratioOf } from "./conversion";
import { FIRST_BASES } from "./records";

export const SIDES = [
  { value: "diagonal", title: "Diagonal", advice: "The usual measure, from corner to corner." },
  { value: "long", title: "Long side", advice: "The same width, for landscapes and panoramas." },
  { value: "short", title: "Short side", advice: "The same height, for when you crop the ends." },
];

export const PURPOSES = [
  { value: "whole", title: "Whole frame", advice: "Nothing is cut off: set this on a zoom to preview." },
  { value: "print", title: "Printed as" },
];

const BASES = [...SIDES, ...PURPOSES];

// Each usual shape, and the papers that have it.
const PAPERS = new Map([
  ["1:1", null],
  ["5:4", "8×10 and 16×20"],
  ["4:3", "12×16 and 30×40 cm"],
  ["7:5", "5×7 and 50×70 cm"],
  ["3:2", "4×6 and 8×12"],
  ["2:1", null],
  ["3:1", null],
]);

export const SHAPES = [...PAPERS.keys()];

export const shapeText = (shape) => (shape === "1:1" ? "Square" : shape);

export function adviceOn(chosen, shape) {
  if (chosen !== "print") return BASES.find(({ value }) => value === chosen).advice;
  const papers = PAPERS.get(shape);
  return `Each frame is cropped to ${shapeText(shape).toLowerCase()}${papers ? `, as for ${papers}` : ""}.`;
}

const SHAPE_EXAMPLE = "11x14 or 16:9";
const SIDE = { name: "A side", min: 1, max: 1000, range: "1 and 1000", example: SHAPE_EXAMPLE };
const LONGEST_RATIO = 6;

/** A print's shape, from its sides in either order or from their ratio: 8x10, 5:4 and 1.25 are all "5:4". */
export function readShape(text) {
  const plain = text.trim().toLowerCase();
  if (!plain) return {};
  const sizes = plain.replace(/^square$/, "1").replace(/ ?(?:in|inch|inches|cm|mm)$|["”″]/g, "");
  const [first, second = "1", ...more] = sizes.split(/[:x×*/]|by/);
  const sides = [first, second].map((side) => readQuantity(side, SIDE));
  const unread = sides.find(({ value }) => !value);
  if (unread || more.length) return { error: unread?.error ?? `Give two sides, as in ${SHAPE_EXAMPLE}.` };
  const [long, short] = sides.map(({ value }) => value).sort((a, b) => b - a);
  if (long / short > LONGEST_RATIO) return { error: `A print can be at most ${LONGEST_RATIO} times as long as high.` };
  const usual = SHAPES.find((shape) => Math.abs(ratioOf(shape) - long / short) < 0.005);
  return { value: usual ?? `${trimmedText(long, 2)}:${trimmedText(short, 2)}` };
}

/**
 * The `fields` that an address replaces, where `name` is the basis in use, and any `error` in it. An address that lists
 * focal lengths is a whole question, so it brings in no remembered measure.
 */
export function measureInAddress(params, name) {
  const { value: shape, error } = readShape(paramText(params?.shape) ?? "");
  if (shape) return { fields: { [name]: "print", shape } };
  const usual = { [name]: FIRST_BASES[name] };
  if (error) return { fields: usual, error: `The link’s print shape was not used. ${error}` };
  const basis = paramText(params?.basis)?.trim().toLowerCase();
  if (!basis) return { fields: params?.like == null ? {} : usual };
  return BASES.some(({ value }) => value === basis)
    ? { fields: { [name]: basis } }
    : { fields: usual, error: "The link’s measure was not used. It may be diagonal, long, short or whole." };
}
