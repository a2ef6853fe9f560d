import { countText, trimmedText } from "#utils/numbers";
import { LENGTH_UNITS } from "#utils/units";

/** A length that was typed or engraved keeps its decimal. */
export const mmText = (mm) => `${trimmedText(mm, 1)} mm`;

/** A worked-out focal length is whole, unless that would round a tiny one away. */
export const wholeFocalText = (mm) => trimmedText(mm, mm < 1 ? 2 : 0);

export const areaText = ({ widthMm, heightMm }) => `${trimmedText(widthMm, 1)} × ${mmText(heightMm)}`;

export const lensCountText = (count) => countText(count, "lens", "lenses");

/** One figure for a prime, and both ends for a zoom: 55–100. */
export const spanText = ({ focalMm, zoomMaxMm }, textOf = (mm) => trimmedText(mm, 1)) =>
  zoomMaxMm ? `${textOf(focalMm)}–${textOf(zoomMaxMm)}` : textOf(focalMm);

const SMALLER_UNITS = { m: "cm", ft: "in" };

/** Lengths in the scene, in "m" or "ft", or in centimetres or inches when small: 7.9 × 6.2 m. */
export function sceneText(lengthsMm, unit) {
  const shown = Math.max(...lengthsMm) < 1000 ? SMALLER_UNITS[unit] : unit;
  return `${lengthsMm.map((mm) => trimmedText(mm / LENGTH_UNITS.get(shown), 1)).join(" × ")} ${shown}`;
}

const EIGHTHS = ["", ..."⅛¼⅜½⅝¾⅞"];

/** Inches as they are engraved: 7¼, or 6.3 where no eighth is near. */
export function inchesText(mm) {
  const inches = mm / LENGTH_UNITS.get("in");
  const eighths = Math.round(inches * 8);
  if (Math.abs(inches - eighths / 8) > 0.01) return trimmedText(inches, 2);
  return `${Math.floor(eighths / 8) || ""}${EIGHTHS[eighths % 8]}`;
}

// Makers rounded freely: a 300 mm lens was sold as 12 in, and a 210 as 8¼ or 8½.
const NOMINAL_SLACK = 0.03;

/** The lengths in inches that a lens may go by, for search. */
export function inchNames({ focalMm }) {
  const inches = focalMm / LENGTH_UNITS.get("in");
  const rounded = new Set([1, 2, 4, 8].map((parts) => Math.round(inches * parts) / parts));
  return [...rounded].flatMap((name) => (Math.abs(name / inches - 1) <= NOMINAL_SLACK ? `${name} inches` : []));
}

/** A lens's length in its own unit: "150 mm", "18–55 mm" or "7¼ in". */
export const focalText = (lens) => (lens.unit === "in" ? `${spanText(lens, inchesText)} in` : `${spanText(lens)} mm`);

/** Whose figure a lens's circle is: "sourced" or "approximate" from the catalogue, or else "yours". */
export function circleSourceOf({ catalogueId, edited, sourced }) {
  if (!catalogueId || edited?.includes("circleMm")) return "yours";
  return sourced ? "sourced" : "approximate";
}

/** "105 mm SMC Pentax 67 f/2.4", or just "105 mm". */
export const lensNameText = (lens) => [focalText(lens), lens.label].filter(Boolean).join(" ");

const MOST_NAMES = 3;

/** Records in a sentence: “Hills”, “Studio” and 2 more. */
export function quotedNames(records) {
  const names = records.map(({ name }) => `“${name}”`);
  if (names.length > MOST_NAMES) names.splice(MOST_NAMES - 1, Infinity, `${names.length - MOST_NAMES + 1} more`);
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}
