import { plainTyping } from "#utils/numerals";
import { readQuantity } from "#utils/readQuantity";

// Each of the three fields takes its own part, or a whole dilution such as 1+50, which then stands for all three.

export const PART_NAMES = { partA: "Part A", partB: "Part B", water: "Water" };
const FIELDS = Object.keys(PART_NAMES);

const PART = { min: 0, max: 10000, range: "0 and 10,000 parts", example: "1, 2.5 or 1+50" };
const SIGN = / ?[+:] ?/;
// 1/50, 1-2-100 and 1 to 50.
const OTHER_SIGNS = /^(\d+)(\/| ?- ?| to )(?:(\d+)\2)?(\d+)$/;
const SMALLEST_FRACTION = 4;

function readNumber(text, part) {
  const reading = readQuantity(text, { ...PART, name: PART_NAMES[part] });
  return part === "water" && reading.value === 0 ? { error: "Water must be more than 0." } : reading;
}

function readPart(text, part) {
  const plain = plainTyping(text);
  const [, first, sign, middle, last] = OTHER_SIGNS.exec(plain) ?? [];
  const fraction = sign === "/" && !middle && Number(first) < last && last <= SMALLEST_FRACTION;
  // Half a part of concentrate is usual. Half a part of water is not, and a fiftieth of anything is a dilution.
  if (!sign || (fraction && part !== "water")) return readNumber(text, part);
  const dilution = [first, middle, last].filter(Boolean).join("+");
  const { error } = readDilution(dilution);
  const meanings = fraction ? [dilution, String(Number((first / last).toFixed(4)))] : [dilution];
  if (error) return { error };
  return {
    error: `Does “${plain}” mean ${meanings.join(" or ")}?`,
    offers: meanings.map((title) => ({ title, text: title })),
  };
}

/** A whole dilution as the `texts` of the three fields, an `error`, or {} while it is unfinished. Null for other text. */
function readDilution(text) {
  const pieces = plainTyping(text).split(SIGN);
  if (pieces.length < 2 || !pieces[0]) return null;
  if (pieces.length > FIELDS.length) return { error: "A dilution has two or three parts, as in 1+50 or 1+2+100." };
  if (pieces.includes("")) return {};
  const texts = { partA: pieces[0], partB: pieces.length > 2 ? pieces[1] : "", water: pieces.at(-1) };
  const faulty = FIELDS.find((part) => readNumber(texts[part], part).error);
  if (!faulty) return { texts };
  const { error, offers } = readNumber(texts[faulty], faulty);
  const inPlace = (offer) =>
    Object.values({ ...texts, [faulty]: offer.text })
      .filter(Boolean)
      .join("+");
  return { error, offers: offers?.map((offer) => ({ ...offer, text: inPlace(offer) })) };
}

/** The three texts, with a whole dilution in one of them shared out. */
export function spreadParts({ partA, partB, water }) {
  const whole = [partA, partB, water].flatMap((text) => readDilution(text)?.texts ?? []);
  return whole.length === 1 ? whole[0] : { partA, partB, water };
}

/** The texts after one is changed. A pasted dilution is shared out at once; one being keyed in may have more to come. */
export function withTypedPart(texts, part, text) {
  const before = readDilution(texts[part]) ? texts : spreadParts(texts);
  const keyed = readDilution(before[part]) || text.replace(SIGN, "") === before[part];
  return (
    (!keyed && readDilution(text)?.texts) || {
      partA: before.partA,
      partB: before.partB,
      water: before.water,
      [part]: text,
    }
  );
}

/** Each field's `text` to show, its reading, and whether it is `valid`. */
export function readParts(typed) {
  const texts = spreadParts(typed);
  return Object.fromEntries(
    FIELDS.map((part) => {
      const whole = readDilution(texts[part]);
      const reading = whole?.texts
        ? { error: "Give the dilution in one field only." }
        : (whole ?? readPart(texts[part], part));
      const valid = reading.value !== undefined || (part === "partB" && !whole && !reading.error);
      return [part, { ...reading, valid, text: readDilution(typed[part])?.texts ? typed[part] : texts[part] }];
    }),
  );
}
