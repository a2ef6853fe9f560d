import { foldedName } from "#utils/names";
import { holderAfter, holderKey } from "./holders";
import { isWaiting } from "./records";
import { isRoll } from "./sizes";

/** Thousands of sheets share a few films, holders and days, so each is worked on once. */
export function oncePerValue(work) {
  const known = new Map();
  return (value) => known.get(value) ?? known.set(value, work(value)).get(value);
}

/** HP5 Plus, "hp5plus" and HP5+ are one film. */
export const filmKey = oncePerValue((film) =>
  foldedName(film ?? "")
    .replace(/\+/g, "plus")
    .replace(/[ -]/g, ""),
);

const sideKey = oncePerValue(holderKey);

/** The last of the sheets that pass `test`. A restore can leave them in any order. */
export const latest = (sheets, test, timeOf = ({ notedAt }) => notedAt) =>
  sheets.reduce((last, sheet) => (test(sheet) && (!last || timeOf(sheet) >= timeOf(last)) ? sheet : last), undefined);

// Holders of different sizes are different holders, whatever is written on them.

export const nextHolder = (sheets, size) =>
  holderAfter(latest(sheets, (sheet) => sheet.holder && sheet.size === size)?.holder ?? "");

/** The other sheet that still waits in this side of a holder, if any. */
export function occupantOf(sheets, { id, size, holder }) {
  if (!holder) return undefined;
  const side = holderKey(holder);
  return sheets.find(
    (other) => isWaiting(other) && other.id !== id && other.size === size && sideKey(other.holder ?? "") === side,
  );
}

/** The last frame noted on a roll of this film and size that still waits, if any. */
export const openRollOf = (sheets, film, size) =>
  latest(
    sheets,
    (sheet) => sheet.size === size && isRoll(sheet) && isWaiting(sheet) && filmKey(sheet.film) === filmKey(film),
  );

const runKey = (run) => (run ? `${run.at}|${run.seconds}|${run.celsius}|${run.mix}` : "");

/** Sheets by film and N, oldest first. Those that are developed go by their development too, newest first. */
export function groupsOf(sheets) {
  const groups = new Map();
  for (const sheet of [...sheets].sort((a, b) => a.notedAt - b.notedAt)) {
    const key = `${filmKey(sheet.film)}|${sheet.n ?? ""}|${runKey(sheet.developed)}`;
    if (groups.has(key)) groups.get(key).push(sheet);
    else groups.set(key, [sheet]);
  }
  return [...groups.values()].sort(([a], [b]) => (b.developed?.at ?? 0) - (a.developed?.at ?? 0));
}

/** Adds or replaces a sheet. A roll has one film and one development, so its other frames follow. */
export const storeSheet =
  (sheet) =>
  ({ sheets }) => {
    const { id, rollId, film, size, n, developed } = sheet;
    const kept = sheets.map((other) => {
      if (other.id === id) return sheet;
      return rollId && other.rollId === rollId ? { ...other, film, size, n, developed } : other;
    });
    return { sheets: kept.includes(sheet) ? kept : [...kept, sheet] };
  };

export function markDeveloped(sheets, developed) {
  const ids = new Set(sheets.map(({ id }) => id));
  return (state) => ({
    sheets: state.sheets.map((sheet) => (ids.has(sheet.id) && isWaiting(sheet) ? { ...sheet, developed } : sheet)),
  });
}
