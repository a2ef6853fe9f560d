import { roundTo } from "#utils/numbers";
import { METERED_LIMITS } from "./records";

// Below this, rounding a table's time to a whole second would undo much of its correction.
const TENTHS_BELOW_S = 10;

/** The longest metered time that needs no correction. Under 1 s, a power would shorten the time. */
export const onsetOf = ({ table, thresholdS }) => Math.max(thresholdS, table ? METERED_LIMITS.min : 1);

function fromTable(film, meteredS) {
  const onsetS = onsetOf(film);
  const rows = [[onsetS, onsetS], ...film.table];
  const next = rows.findIndex(([rowS]) => rowS >= meteredS);
  const [[fromS, fromCorrectedS], [toS, toCorrectedS]] = next < 0 ? rows.slice(-2) : rows.slice(next - 1);
  const slope = toS > fromS ? Math.log(toCorrectedS / fromCorrectedS) / Math.log(toS / fromS) : 1;
  // Past the table, a slope under 1 would in the end fall below the metered time.
  return toCorrectedS * (meteredS / toS) ** (next < 0 ? Math.max(1, slope) : slope);
}

/** The film's curve: the unrounded time that it needs. */
export function neededTime(film, meteredS) {
  if (meteredS <= onsetOf(film)) return meteredS;
  return film.table ? fromTable(film, meteredS) : meteredS ** film.exponent;
}

/** The metered time at which a film's figures stop. Most exponents have no end. */
export const figuresEndOf = ({ table, endS }) => table?.at(-1)[0] ?? endS ?? Infinity;

/** The stops to open by in place of a longer time, between the maker's rows. Unknown past the last. */
function apertureStops({ apertures, thresholdS }, seconds) {
  const rows = [[thresholdS, 0], ...(apertures ?? [])];
  const next = rows.findIndex(([rowS]) => rowS >= seconds);
  if (next < 1) return undefined;
  const [[fromS, fromStops], [toS, toStops]] = rows.slice(next - 1);
  return fromStops + ((toStops - fromStops) * Math.log(seconds / fromS)) / Math.log(toS / fromS);
}

/** The maker's row that is nearest to a time, in stops, as { value, givenForS }. None if the threshold is nearer. */
function adviceAt({ thresholdS }, rows = [], seconds) {
  const gapOf = ([rowS]) => Math.abs(Math.log(seconds / rowS));
  const [givenForS, value] = rows.reduce((best, row) => (gapOf(row) <= gapOf(best) ? row : best), [thresholdS]);
  return value && { value, givenForS };
}

function timeFor(film, meteredS) {
  const exactS = neededTime(film, meteredS);
  const corrects = exactS > meteredS;
  const roundedS = roundTo(exactS, film.table && exactS < TENTHS_BELOW_S ? 1 : 0);
  // Rounding a fraction of a second could add a stop.
  const correctedS = corrects && exactS >= 1 ? Math.max(meteredS, roundedS) : exactS;
  return { exactS, correctedS, corrects, extrapolated: meteredS > figuresEndOf(film) };
}

/**
 * What a film needs for a metered time: `correctedS`, unless it is `unknown`, with the maker's `filtration` and
 * `development`; or else the metered time at a wider `aperture`, which has its own { stops, filtration }.
 */
export function reciprocityOf(film, meteredS) {
  const unknown = Boolean(film.silent) && meteredS > film.thresholdS;
  const time = unknown ? {} : timeFor(film, meteredS);
  const stops = apertureStops(film, meteredS);
  return {
    meteredS,
    unknown,
    ...time,
    // Colour shifts with the time on the shutter, and the tables of development go by the meter.
    filtration: adviceAt(film, film.filtration, time.correctedS ?? meteredS),
    development: adviceAt(film, film.development, meteredS),
    // Less than this cannot be set on a lens.
    aperture: stops > 1 / 6 ? { stops, filtration: adviceAt(film, film.filtration, meteredS) } : undefined,
    // A maker's table ends where its advice does.
    discouraged: Boolean(film.limitS && time.extrapolated),
  };
}

/** Where an exponent leaves a late threshold with a jump of over a third of a stop: the second after it, corrected. */
export function jumpOf({ exponent, thresholdS }) {
  if (!(thresholdS ** (exponent - 1) > 2 ** (1 / 3))) return null;
  const meteredS = Math.floor(thresholdS) + 1;
  return { meteredS, correctedS: timeFor({ exponent, thresholdS }, meteredS).correctedS };
}
