import { roundTo, trimmedText } from "#utils/numbers";
import { METERED_LIMITS } from "./inputs";

// Below this, rounding to a whole second is a visible share of the exposure.
const COARSE_BELOW_S = 10;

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

/** The metered time at which published figures stop. An exponent has no end. */
export const tableEndOf = ({ table }) => table?.at(-1)[0] ?? Infinity;

export function reciprocityExposure(film, meteredS) {
  const exactS = neededTime(film, meteredS);
  const corrects = exactS > meteredS;
  return {
    meteredS,
    exactS,
    // Rounding a fraction of a second up to a whole one could add a stop.
    correctedS: corrects && exactS >= 1 ? Math.max(meteredS, roundTo(exactS)) : exactS,
    coarse: exactS < COARSE_BELOW_S,
    stops: Math.log2(exactS / meteredS),
    corrects,
    extrapolated: meteredS > tableEndOf(film),
  };
}

/** The exponent that meets a table's last row. */
export function nearestExponent(table) {
  const [meteredS, correctedS] = table.at(-1);
  return roundTo(Math.log(correctedS) / Math.log(meteredS), 2);
}

export function filmSummary(film) {
  const model = film.table ? `Table to ${tableEndOf(film)} s` : `p = ${trimmedText(film.exponent, 3)}`;
  return `${model} · threshold\u00a0${trimmedText(film.thresholdS, 3)}\u00a0s`;
}
