import { trimmedText } from "#utils/numbers";
import { plainTyping, readingsOf } from "#utils/numerals";
import { readQuantity } from "#utils/readQuantity";
import { LENGTH_UNITS } from "#utils/units";

export const LENGTH_LIMITS = { min: 1, max: 2000 };

const lengthRule = (name, unit = "mm") => ({
  ...LENGTH_LIMITS,
  name,
  unit,
  units: LENGTH_UNITS,
  range: unit === "in" ? "1 and 2000 mm (0.04 and 78.7 in)" : "1 and 2000 mm",
  example: unit === "in" ? "6, 8 1/4 or 150 mm" : "150, 15 cm or 6 in",
});

/** A bellows extension, a film side or the like, in mm. */
export const readLength = (text, name, unit) => readQuantity(text, lengthRule(name, unit));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const NAMED_APERTURE = String.raw`(?:f\/?|1:) ?${NUMBER}`;
const PAIR = new RegExp(`^(${NUMBER}) ?(mm)?/(${NUMBER}) ?(mm)?$`);
// As engraved: 1:5.6 f=150mm, or 150 mm f/5.6.
const ENGRAVING = {
  prefix: new RegExp(`^(?:${NAMED_APERTURE},? )?f ?= ?`),
  suffix: new RegExp(`(?:,? |(?=f))${NAMED_APERTURE}$`),
};
// Few lenses are shorter than this and none is slower, so of 150/5.6 or 2.8/80 only one can be the focal length.
const FOCAL_OR_APERTURE = 25;

/** A focal length in mm, with or without its aperture. */
export function readFocal(text, unit = "mm") {
  const [, first, firstUnit, second, secondUnit] = PAIR.exec(plainTyping(text)) ?? [];
  // In inches, 81/4 is a slip for 8 1/4.
  const paired = first && (firstUnit ?? secondUnit ?? unit) === "mm";
  const focals = paired ? [first, second].filter((numeral) => readingsOf(numeral)[0] >= FOCAL_OR_APERTURE) : [];
  return readQuantity(focals.length === 1 ? `${focals[0]} mm` : text, {
    ...lengthRule("Focal length", unit),
    ...ENGRAVING,
  });
}

const APERTURE_SPAN = new RegExp(`((?:f|/|1:) ?${NUMBER}) ?- ?${NUMBER}(?![\\d/])`);
const ZOOM = /^(.*?\d ?[a-z"]*?) ?(?:-|to) ?(\d.*)$/;

/**
 * A lens's own length, as { focalMm, zoomMaxMm, unit }: 150, 7 1/4 in, or 18-55 for a zoom. Its `unit` is "in" or "mm",
 * whichever it was given in.
 */
export function readFocalSpan(text, fieldUnit = "mm") {
  const plain = plainTyping(text);
  const given = plain.match(/[a-z]+|"/g)?.find((word) => LENGTH_UNITS.has(word)) ?? fieldUnit;
  const unit = LENGTH_UNITS.get(given) === LENGTH_UNITS.get("in") ? "in" : "mm";
  // Tried first, because 8-1/4 is one length.
  const prime = readFocal(text, fieldUnit);
  if (prime.value) return { value: { focalMm: prime.value, zoomMaxMm: undefined, unit } };

  const ends = ZOOM.exec(plain.replace(APERTURE_SPAN, "$1"))?.slice(1);
  if (!ends) return prime;
  const [from, to] = ends.map((end) => readFocal(end, given));
  if (from.error || to.error) return { error: from.error ?? to.error };
  if (from.value >= to.value) return { error: "Put a zoom’s shorter length first, as in 18-55." };
  return { value: { focalMm: from.value, zoomMaxMm: to.value, unit } };
}

export const readExtension = (text, unit) => readLength(text, "Bellows extension", unit);

/** A distance or a size in the scene, in mm. */
export const readDistance = (text, name, unit = "m") =>
  readQuantity(text, {
    name,
    unit,
    units: LENGTH_UNITS,
    min: 10,
    max: 1e7,
    range: "1 cm and 10,000 m",
    example: "10 m or 30 ft",
  });

/** What a field in this unit holds for a length in mm. */
export const lengthFieldText = (mm, unit) => trimmedText(mm / LENGTH_UNITS.get(unit), 2);

/** A field for FormModal. */
export const lengthField = (name, label, initialMm) => ({
  name,
  label,
  unit: "mm",
  read: (text) => readLength(text, label),
  initial: initialMm ? lengthFieldText(initialMm, "mm") : "",
});

export const focalField = (initialMm) => ({ ...lengthField("focalMm", "Focal length", initialMm), read: readFocal });

/**
 * A length field with a unit switch, from its `entry`: { unit } with typed `text` or filled-in `mm`. Switching converts
 * a length that the app filled in, but re-reads one that was just typed: "12", then "in", means 12 in.
 */
export function lengthInput(read, entry, onEntry) {
  const { unit, mm } = entry;
  // A filled-in length is kept exactly, whatever its text rounds to.
  const text = mm ? lengthFieldText(mm, unit) : (entry.text ?? "");
  return {
    ...(mm ? { value: mm } : read(text, unit)),
    text,
    unit,
    type: (typed) => onEntry({ unit, text: typed }),
    switchUnit: (next) => onEntry({ ...entry, unit: next }),
  };
}

/** The entry for a length in an address, which gives millimetres whatever `unit` the field was left in. */
export function entryInAddress(text, unit = "mm") {
  const { value } = readLength(text, "");
  return value ? { mm: value, unit } : { text, unit: text ? "mm" : unit };
}
