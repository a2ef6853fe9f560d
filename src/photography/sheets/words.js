import { temperatureText } from "#photography/darkroom/temperature";
import { stepText, timerText } from "#photography/darkroom/words";
import { factorText } from "#photography/exposure/words";
import { apertureText } from "#photography/gear/apertures";
import { countText, roundTo } from "#utils/numbers";
import { exposureText } from "#utils/timeText";
import { isRoll, piecesOf } from "./sizes";

export const lineOf = (...parts) => parts.filter(Boolean).join(" · ");

export const KIND_TITLES = { sheet: "Sheet", roll: "Roll", frame: "Frame" };

export const kindOf = (sheet) => (isRoll(sheet) ? "roll" : "sheet");

export const sizeText = (sheet) => (isRoll(sheet) ? sheet.size : (sheet.format ?? sheet.size));

/** A shutter's own speed as it is engraved, 1/60 s. Undefined for any other time. */
export function speedText(seconds) {
  const divisor = roundTo(1 / seconds, 6);
  return divisor > 1 && Number.isInteger(divisor) ? `1/${divisor} s` : undefined;
}

export const shutterText = (seconds) => speedText(seconds) ?? exposureText(seconds);

/** "HP5 Plus · N−1" */
export const groupTitle = ({ film, n }) => lineOf(film || "Film not given", n == null ? "N not given" : stepText(n));

/** "2 sheets of 4×5, 1 roll of 120" */
export function amountText(sheets) {
  const sizes = new Map();
  for (const piece of piecesOf(sheets)) sizes.set(piece.size, [piece, (sizes.get(piece.size)?.[1] ?? 0) + 1]);
  return [...sizes.values()]
    .map(([piece, count]) => [countText(count, kindOf(piece)), sizeText(piece)].filter(Boolean).join(" of "))
    .join(", ");
}

export function markTitle(sheets) {
  const pieces = piecesOf(sheets);
  const kinds = [...new Set(pieces.map(kindOf))];
  return `Mark ${kinds.length === 1 ? countText(pieces.length, kinds[0]) : "them"} developed`;
}

/** "150 mm · f/32 · 1:49 · Orange". A lens goes by its length alone, since its name may hold an aperture too. */
export const exposureLine = ({ lens, aperture, exposedS, filters }) =>
  lineOf(
    lens && (/^\d\S* (?:mm|in)\b/.exec(lens)?.[0] ?? lens),
    aperture && apertureText(aperture),
    exposedS && shutterText(exposedS),
    filters,
  );

/** "Metered 4 s · Orange ×4 · Bellows ×2.25" */
export function workingLine({ meteredS, filters, filterFactor, bellowsFactor, advice }) {
  const factor = filterFactor && `×${factorText(filterFactor)}`;
  return lineOf(
    meteredS && `Metered ${shutterText(meteredS)}`,
    [filters && filters === factor ? "Filter" : filters, factor].filter(Boolean).join(" "),
    bellowsFactor && `Bellows ×${factorText(bellowsFactor)}`,
    advice,
  );
}

/** "HC-110, 500 ml at 1+63 · 7:52 · 23 °C" */
export const developmentLine = ({ mix, seconds, celsius }, unit) =>
  lineOf(mix, seconds && timerText(seconds), celsius && temperatureText(celsius, unit).replace(" ", "\u00a0"));

/** That an exposure is in the notebook, and under which holders. */
export function notedText(sheets) {
  const holders = sheets.flatMap(({ holder }) => holder || []).slice(-4);
  return `This exposure is noted${holders.length ? ` as ${holders.join(", ")}` : ""}.`;
}
