import { recordInUse } from "#photography/darkroom/devProfiles";
import { timeFieldText } from "#photography/darkroom/words";
import { hasEnded, isProcess, standingOf } from "#photography/timer/countdown";
import { setTimer } from "#photography/timer/records";
import { editPhone, editRecord, leave, leftIn, together } from "#utils/changes";
import { notedFor, sheetOfTimer } from "./exposed";
import { factsInParams } from "./facts";
import { filmKey, latest, markDeveloped } from "./notebook";
import { DEVELOPMENT_FACTS, isWaiting } from "./records";

// A batch is the sheets of a group as they stood when Develop was tapped. Its id goes from tool to tool as `batch`.

/** A batch's sheets that still wait: `all` of them, and those that are `chosen` for the tank. */
export function sheetsOfBatch({ sheetIds, leftOut }, sheets) {
  const [ids, out] = [new Set(sheetIds), new Set(leftOut)];
  const all = sheets.filter((sheet) => isWaiting(sheet) && ids.has(sheet.id));
  return { all, chosen: all.filter(({ id }) => !out.has(id)) };
}

export const editBatch = (id, fields) =>
  editPhone(({ batches }) => ({
    batches: batches.map((batch) => (batch.id === id ? { ...batch, ...fields } : batch)),
  }));

export const dropBatch = (id) => editPhone(({ batches }) => ({ batches: batches.filter((batch) => batch.id !== id) }));

/** How a film was last developed, counting sheets that are in the tank now. */
function lastRunOf(film, { sheets, phone }) {
  const unmarked = unmarkedBatches(phone.batches, sheets, phone.timer).map((batch) => ({
    ...batch.sheets[0],
    developed: batch.run,
  }));
  return latest(
    [...sheets, ...unmarked],
    (sheet) => sheet.developed?.baseS && filmKey(sheet.film) === filmKey(film),
    ({ developed }) => developed.at,
  )?.developed;
}

/** Sets N adjust as it was when this film was last developed. The first time, a profile that names the film will do. */
const recallAdjustment = (film) => (state) => {
  if (!film) return {};
  const last = lastRunOf(film, state);
  const inUse = recordInUse(state);
  const records = inUse ? [inUse, ...state.devProfiles] : state.devProfiles;
  const naming = (words) => records.find(({ name }) => filmKey(name).includes(filmKey(words)));
  const used = records.find(({ id }) => id === last?.profileId) ?? records.find(({ name }) => name === last?.profile);
  const profile = used ?? naming(film) ?? naming(film.replace(/\s*(plus|\+)$/i, "")) ?? inUse;
  const { baseFilm } = leftIn(state, "sheets");
  const adjustment = leave("adjust", {
    profileId: profile?.id ?? null,
    ...(baseFilm && filmKey(baseFilm) !== filmKey(film) && { base: null }),
    ...(last && { base: { text: timeFieldText(last.baseS) } }),
    ...(profile?.normalS && (used || !last) && { base: null }),
  });
  return together(adjustment, leave("sheets", { baseFilm: film }))(state);
};

/** Starts a batch. Sheets that are in the tank already, or have been through it, begin as left out. */
export const beginBatch = (id, sheets) =>
  together(recallAdjustment(sheets[0].film), (state) => {
    const { batches, timer } = state.phone;
    const chosenIn = (batch) => sheetsOfBatch(batch, state.sheets).chosen;
    const timed = batches.filter((batch) => (batch.run || batch.id === timer?.params.batch) && chosenIn(batch).length);
    const taken = new Set(timed.flatMap(chosenIn).map((sheet) => sheet.id));
    const sheetIds = sheets.map((sheet) => sheet.id);
    const leftOut = sheetIds.filter((sheetId) => taken.has(sheetId));
    const batch = { id, sheetIds, leftOut: leftOut.length < sheetIds.length ? leftOut : [] };
    return editPhone({ batches: [...timed, batch] })(state);
  });

/** Whether a timer's film is out of the developer. */
export const hasDeveloped = (timer, now) =>
  Boolean(timer) && isProcess(timer) && (hasEnded(timer, now) || standingOf(timer, now).index > timer.mainStep);

/** What such a timer has done to its film. */
export const runOf = ({ params, steps, mainStep, runsFrom }) => ({
  at: runsFrom,
  seconds: steps[mainStep].seconds,
  ...factsInParams(params, DEVELOPMENT_FACTS),
});

/** The batches that have been timed and not marked, that of `timer` among them: each `id`, `run` and `sheets`. */
export const unmarkedBatches = (batches, sheets, timer) =>
  batches.flatMap((batch) => {
    const run = timer?.params.batch === batch.id ? runOf(timer) : batch.run;
    const chosen = run ? sheetsOfBatch(batch, sheets).chosen : [];
    return chosen.length ? { id: batch.id, run, sheets: chosen } : [];
  });

export const finishBatch = ({ id, run, sheets }) => together(markDeveloped(sheets, run), dropBatch(id));

const keepOutcome = (now) => (state) => {
  const { timer } = state.phone;
  if (hasDeveloped(timer, now)) return editBatch(timer.params.batch, { run: runOf(timer) })(state);
  const [sheet] = timer && hasEnded(timer, now) ? notedFor(state.sheets, timer) : [];
  if (!sheet || sheet.timedAt) return {};
  const { exposedS, timedAt } = sheetOfTimer(timer);
  return editRecord("sheets", sheet.id, { exposedS, timedAt })(state);
};

/**
 * Puts the timer away, or starts the `next` in its place. A development stays on offer in Sheets, and a sheet that was
 * noted ahead of its exposure gets the time that ran, and is not taken for the next one's.
 */
export const replaceTimer = (next, now) => together(keepOutcome(now), setTimer(next));
