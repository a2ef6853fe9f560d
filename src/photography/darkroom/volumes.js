import { roundTo, trimmedText } from "#utils/numbers";
import { plainTyping } from "#utils/numerals";
import { readQuantity } from "#utils/readQuantity";
import { unitTable } from "#utils/units";
import { VOLUME_LIMITS } from "./records";

const METRIC = [
  [1, "ml mls cc ccm millilitre millilitres milliliter milliliters"],
  [10, "cl centilitre centilitres centiliter centiliters"],
  [100, "dl decilitre decilitres deciliter deciliters"],
  [1000, "l ltr litre litres liter liters"],
];

// Both gallons are exact by definition.
const SYSTEMS = {
  us: {
    name: "US",
    title: "US",
    short: "US",
    gallonMl: 3785.411784,
    ounces: 128,
    words: /\(?\b(?:u\.s\b\.?|usa?|american)\)?/g,
  },
  imperial: {
    name: "imperial",
    title: "Imperial",
    short: "Imp.",
    gallonMl: 4546.09,
    ounces: 160,
    words: /\(?\b(?:imperial|imp\.?|u\.k\b\.?|uk|british)\)?/g,
  },
};

const MEASURES = [
  { symbol: "fl oz", plural: "fluid ounces", usual: [8, 10, 16, 20, 32], spellings: "oz ozs ounce ounces" },
  { symbol: "pt", plural: "pints", inGallon: 8, usual: [0.5, 1, 2, 4], spellings: "pt pts pint pints" },
  { symbol: "qt", plural: "quarts", inGallon: 4, usual: [0.5, 1, 2, 4], spellings: "qt qts quart quarts" },
  { symbol: "gal", plural: "gallons", inGallon: 1, usual: [0.25, 0.5, 1, 2], spellings: "gal gals gallon gallons" },
];
const MEASURE = new RegExp(`\\b(?:${MEASURES.map(({ spellings }) => spellings.replace(/ /g, "|")).join("|")})\\b`);
const FLUID = /\b(?:fluid|liquid|fl\.?)/g;

const MILLILITRES = { id: "ml", title: "Millilitres", symbol: "ml", ml: 1, usual: [250, 300, 500, 600, 1000] };

/** The units of the total's control, each with its size in `ml` and its `usual` amounts. */
export const VOLUME_UNITS = [
  MILLILITRES,
  ...Object.entries(SYSTEMS).flatMap(([system, { title, short, gallonMl, ounces }]) =>
    MEASURES.map(({ symbol, plural, inGallon = ounces, usual, spellings }) => ({
      id: `${system}-${spellings.split(" ")[0]}`,
      title: `${title} ${plural}`,
      symbol: `${short} ${symbol}`,
      ml: gallonMl / inGallon,
      system,
      usual,
      spellings,
    })),
  ),
];

const VOLUME = {
  ...VOLUME_LIMITS,
  name: "Total volume",
  range: "1 and 10,000 ml",
  example: "500 ml, 1.5 l or 16 US fl oz",
  doubtsPoint: true,
};
// The key of the control's unit, which nobody can type.
const CHOSEN = "";

function readIn(system, text, unit) {
  const customary = VOLUME_UNITS.filter((each) => system && each.system === system).map(({ ml, spellings }) => [
    ml,
    spellings,
  ]);
  return readQuantity(text, { ...VOLUME, unit: CHOSEN, units: unitTable(...METRIC, ...customary, [unit.ml, CHOSEN]) });
}

const inSystem = (system, text) => text.replace(MEASURE, `${SYSTEMS[system].name} $&`);

function whichSystem(text, unit) {
  const readings = Object.keys(SYSTEMS).map((system) => ({ system, ...readIn(system, text, unit) }));
  if (!readings.some(({ value }) => value)) return { error: readings[0].error };
  return {
    error: "US or imperial? They differ. You are asked only once.",
    offers: readings.map(({ system }) => ({ title: inSystem(system, text), text: inSystem(system, text), system })),
  };
}

/**
 * A volume in ml, and the `system` that it was given in, if not metric. A typed unit wins over the control's `unit`. A
 * bare "oz" or "gal" is in `knownSystem`, or else a question whose offers each have their `system`.
 */
export function readVolume(typed, unit = MILLILITRES, knownSystem = null) {
  const spaced = plainTyping(typed).replace(/(\d)(?=[a-z])/g, "$1 ");
  const words = [...Object.values(SYSTEMS).map((system) => system.words), FLUID];
  const text = plainTyping(words.reduce((rest, word) => rest.replace(word, " "), spaced));
  if (!MEASURE.test(text)) return readIn(null, typed, unit);

  const named = Object.keys(SYSTEMS).filter((system) => spaced.match(SYSTEMS[system].words));
  if (named.length > 1) return { error: "Give US or imperial measures, not both." };
  const system = named[0] ?? knownSystem;
  return system ? { ...readIn(system, text, unit), system } : whichSystem(text, unit);
}

/** The total's `text`, `unit` and reading. A volume that the app filled in is kept exactly, whatever its text rounds to. */
export function readTotal({ total: { ml, text }, unit: unitId, system }) {
  const unit = VOLUME_UNITS.find(({ id }) => id === unitId) ?? MILLILITRES;
  const reading = ml
    ? { value: ml, text: trimmedText(ml / unit.ml, ml < unit.ml ? 4 : 2) }
    : { ...readVolume(text, unit, system), text };
  return { unit, system: unit.system, ...reading };
}

export function ouncesText(ml, system) {
  const ounces = (ml / SYSTEMS[system].gallonMl) * SYSTEMS[system].ounces;
  const rounded = roundTo(ounces, ounces < 10 ? 2 : 1);
  return `${ml && !rounded ? "<0.01" : rounded} fl oz`;
}
