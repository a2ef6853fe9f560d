import { readDistance } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";
import { plainNumberText, trimmedText } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { LENGTH_UNITS } from "#utils/units";
import { extentOf } from "./conversion";

/** The largest blur on the film that still looks sharp in a print. */
export const blurCircle = (frame) => extentOf(frame) / 1500;

export const hyperfocalDistance = (focalMm, fNumber, frame) => focalMm ** 2 / (fNumber * blurCircle(frame)) + focalMm;

/** Where sharpness begins and ends for a thin lens, in mm from it. The far end is Infinity from the hyperfocal on. */
export function sharpRange(focalMm, hyperfocalMm, distanceMm) {
  const product = distanceMm * (hyperfocalMm - focalMm);
  return [
    product / (hyperfocalMm + distanceMm - 2 * focalMm),
    distanceMm < hyperfocalMm ? product / (hyperfocalMm - distanceMm) : Infinity,
  ];
}

/** A distance in "m" or "ft", to so many figures. */
export const depthText = (mm, unit, figures = 3) =>
  mm === Infinity ? "∞" : `${Number((mm / LENGTH_UNITS.get(unit)).toPrecision(figures))} ${unit}`;

/** Both ends of a range, with more figures up close, where three would not tell them apart. */
export function rangeTexts(range, unit) {
  const texts = [3, 4, 5].map((figures) => range.map((mm) => depthText(mm, unit, figures)));
  return texts.find(([near, far]) => near !== far) ?? texts[0];
}

/** How far the standard moves between the nearest and the farthest thing in focus, in mm. */
export const readSpread = (text, unit) =>
  readQuantity(text, {
    name: "Focus spread",
    unit,
    units: LENGTH_UNITS,
    min: 0.1,
    max: 100,
    range: unit === "in" ? "0.1 and 100 mm (0.004 and 3.9 in)" : "0.1 and 100 mm",
    example: unit === "in" ? "1/8 or 4 mm" : "4 or 1/8 in",
  });

/** Hansma's f-number, at which defocus and diffraction together blur the least. */
export const stopForSpread = (spreadMm) => Math.sqrt(375 * spreadMm);

export const stopText = (fNumber) => `f/${trimmedText(fNumber, fNumber < 10 ? 1 : 0)}`;

const DIAL_MARKS = [1, 1.4, 2, 2.8, 4, 5.6, 8, 11, 16, 22, 32, 45, 64, 90, 128, 180];

/** An f-number as it is set on a shutter, to the nearest third of a stop: f/32 + 2/3. */
export function dialText(fNumber) {
  const thirds = Math.round(6 * Math.log2(fNumber));
  const mark = `f/${DIAL_MARKS[Math.floor(thirds / 3)]}`;
  return thirds % 3 ? `${mark} + ${thirds % 3}/3` : mark;
}

// An address gives millimetres, and the field reads metres or feet, so refused text must name its unit.
function distanceFieldText(text, unit) {
  const { value } = readDistance(text, "Distance", "mm");
  if (!value) return /\d$/.test(text) ? `${text} mm` : text;
  const metres = plainNumberText(value / 1000);
  return unit === "m" ? metres : `${metres} m`;
}

const entryInMm = (text) => ({ text, unit: "mm", mainUnit: "mm" });

/** The panels' fields that an address replaces. A lens in an address comes with no remembered extension or circle. */
export function panelsInAddress(params, distanceUnit) {
  const [aperture, distance, spread] = [params?.aperture, params?.distance, params?.spread].map(paramText);
  return {
    ...((params?.format ?? params?.focal) != null && { extension: entryInMm(""), circle: null }),
    ...(aperture != null && { aperture }),
    ...(distance != null && { distance: distanceFieldText(distance.trim(), distanceUnit) }),
    ...(spread != null && { spread: entryInMm(spread) }),
  };
}
