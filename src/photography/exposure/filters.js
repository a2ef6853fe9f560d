import { tidy } from "#utils/numbers";
import { plainTyping } from "#utils/numerals";
import { readQuantity } from "#utils/readQuantity";
import { unitTable } from "#utils/units";
import { MOST_FILTER_STOPS } from "./records";
import { stopsText } from "./words";

const coloured = (id, name, factor) => ({ id, name, title: `${name} filter`, factor });
const neutral = (density, stops) => ({ id: `nd-${density}`, name: `ND ${density}`, factor: 2 ** stops });

// Starting points for panchromatic film in daylight, model-recalled. An exposure keeps these ids, so they never change.
export const FILTERS = [
  coloured("yellow", "Yellow", 2),
  coloured("orange", "Orange", 4),
  coloured("red", "Red", 8),
  coloured("green", "Green", 4),
  { id: "polariser", name: "Polariser", factor: 2.5 },
  neutral("0.3", 1),
  neutral("0.6", 2),
  neutral("0.9", 3),
  neutral("1.8", 6),
  neutral("3.0", 10),
];

/** The filters with these ids. One that has gone has no factor, so that no time is given without it. */
export const filtersOf = (ids, ownFilters) =>
  ids.map((id) => [...ownFilters, ...FILTERS].find((filter) => filter.id === id) ?? { id, name: "Missing filter" });

const AT_HAND = 3;

/** The few that get a chip: the user's own first, and then whichever others are on the lens. */
export function filtersAtHand(ids, ownFilters) {
  const first = [...ownFilters, ...FILTERS].slice(0, AT_HAND).map(({ id }) => id);
  return filtersOf([...new Set([...first, ...ids])], ownFilters);
}

// Makers round log 2, so that ND 0.9 is three stops and ND 3.0 is ten.
const DENSITY_PER_STOP = 0.3;

const example = "4x, 1 2/3 stops or ND 0.9";
const RULES = {
  factor: {
    name: "A filter factor",
    min: 1,
    max: 1e6,
    range: "1 and 1,000,000",
    units: unitTable([1, "x"]),
    prefix: /^x/,
    example,
  },
  stops: {
    name: "A filter",
    min: 0,
    max: MOST_FILTER_STOPS,
    range: "0 and 20 stops",
    units: unitTable([1, "stop stops ev"]),
    example,
  },
  density: { name: "A density", min: 0, max: 6, range: "0 and 6.0", example },
};

const stopsOfDensity = (density) => tidy(density / DENSITY_PER_STOP);
const FACTOR_OF = {
  factor: (factor) => factor,
  stops: (stops) => 2 ** stops,
  density: (density) => 2 ** stopsOfDensity(density),
};

function readAs(kind, text) {
  const reading = readQuantity(text, RULES[kind]);
  return reading.value === undefined ? reading : { value: FACTOR_OF[kind](reading.value) };
}

const kindTyped = (plain) => (plain.includes("x") ? "factor" : /^\+|stop|ev/.test(plain) ? "stops" : null);

const offerOf = (text) => ({ title: text, text });

function densityOffer(density) {
  const text = `ND ${density.toFixed(1)}`;
  return { title: `${text} (${stopsText(stopsOfDensity(density))})`, text };
}

/** What stands beside the letters ND: a density if it has a decimal point, and otherwise a factor. */
function readNeutral(mark) {
  const kind = kindTyped(mark) ?? (/^\d?[.,]\d{0,2}$/.test(mark) ? "density" : null);
  if (kind) return readAs(kind, mark);
  const reading = readAs("factor", mark);
  const { value } = reading;
  if (!value) return reading;

  // ND1000 is the trade's name for ten stops.
  const stops = Math.round(Math.log2(value));
  if (stops && Math.abs(Math.log2(value) - stops) < 0.04) return { value: 2 ** stops };
  // Some makers count stops instead: ND10, or ND110.
  const counted = value > 100 ? value - 100 : value;
  if (counted > MOST_FILTER_STOPS) return reading;
  const density = counted <= 3 ? counted : counted / 10;
  return {
    error: `Makers mean different things by ND${value}. Which is it?`,
    offers: [offerOf(stopsText(counted)), value > 100 ? offerOf(`×${value}`) : densityOffer(density)],
  };
}

/** A filter, as its factor. Typing ×4, +2, 2 stops or ND 0.6 overrules `unit`, which is "factor" or "stops". */
export function readFilter(text, unit) {
  const plain = plainTyping(text);
  const [, after, before] = /^nd[ -]?(.+)$|^(.+?) ?nd$/.exec(plain) ?? [];
  if (after ?? before) return readNeutral(after ?? before);

  const reading = readAs(kindTyped(plain) ?? unit, text);
  // A bare 0.9 or 3.0 is how a density is engraved.
  const tenths = /^[0-5]?[.,]\d$/.test(plain) && Number(plain.replace(/\D/, ""));
  if (!tenths || (tenths % 3 && tenths % 10)) return reading;
  const offers = [densityOffer(tenths / 10)];
  if (unit === "stops" || tenths % 10) return { ...reading, offers };
  return {
    error: `“${plain}” could be a factor or a density. Which is it?`,
    offers: [offerOf(`×${reading.value}`), ...offers],
  };
}
