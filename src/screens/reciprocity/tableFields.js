import { readCorrectedTime, readMeteredTime } from "#photography/exposure/inputs";
import { plainNumberText } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";

// A film's table as fields for FormModal, two to a row. A row that is left empty is dropped.

export const FIRST_ROWS = 3;
export const MOST_ROWS = 20;

const rowIn = (values, row) => [values[`metered${row}`], values[`corrected${row}`]];

/** The whole rows among a form's values, or only those above row `end`. */
export function tableIn(values, end = Infinity) {
  const rows = [];
  for (let row = 1; row < end && `metered${row}` in values; row++) rows.push(rowIn(values, row));
  return rows.filter((times) => times.every(Boolean));
}

/** A threshold at or past the first row would leave that row's time uncorrected. */
export function thresholdFault(values) {
  const firstS = tableIn(values)[0]?.[0];
  return values.thresholdS >= firstS ? `Threshold must be under ${spelledTime(firstS)}, where the table starts.` : null;
}

function meteredFault(values, row) {
  const [meteredS, correctedS] = rowIn(values, row);
  const [aboveS] = tableIn(values, row).at(-1) ?? [];
  if (!meteredS) return correctedS || (row === 1 && !tableIn(values).length) ? "A metered time is needed." : null;
  return meteredS <= aboveS ? `It must be longer than the ${spelledTime(aboveS)} above.` : null;
}

function correctedFault(values, row) {
  const [meteredS, correctedS] = rowIn(values, row);
  const [, aboveS] = tableIn(values, row).at(-1) ?? [];
  if (!correctedS) return meteredS ? "A corrected time is needed." : null;
  if (correctedS <= meteredS) return "It must be longer than the metered time.";
  return correctedS <= aboveS ? `It must be longer than the ${spelledTime(aboveS)} above.` : null;
}

const COLUMNS = [
  { name: "metered", label: "Metered", read: readMeteredTime, faultOf: meteredFault },
  { name: "corrected", label: "Corrected", read: readCorrectedTime, faultOf: correctedFault },
];

export const rowFields = (table, rowCount) =>
  Array.from({ length: rowCount }, (_, index) => index + 1).flatMap((row) =>
    COLUMNS.map(({ name, label, read, faultOf }, column) => ({
      name: `${name}${row}`,
      label: `${label} ${row}`,
      unit: "s",
      keypad: "symbols",
      half: true,
      optional: true,
      initial: table?.[row - 1] && plainNumberText(table[row - 1][column]),
      read,
      conflict: (values) => faultOf(values, row),
    })),
  );
