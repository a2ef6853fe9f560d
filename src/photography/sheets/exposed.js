import { exposureFacts } from "#photography/exposure/exposure";
import { roundTo } from "#utils/numbers";
import { factsAsParams, factsInParams } from "./facts";
import { EXPOSURE_FACTS } from "./records";
import { filmSizeOf } from "./sizes";

const SAME_EXPOSURE_MS = 30 * 60 * 1000;

const WORKING = ["meteredS", "filterFactor", "bellowsFactor"];

/** All that a sheet can take from what workOut gives. */
export function sheetOfExposure(worked) {
  const facts = exposureFacts(worked);
  return {
    film: facts.filmName,
    ...(worked.lens?.gate && filmSizeOf(worked.lens.gate)),
    lens: facts.lensName,
    meteredS: facts.meteredS,
    filters: facts.filterNames.join(", ") || undefined,
    filterFactor: facts.filterFactor && roundTo(facts.filterFactor, 3),
    bellowsFactor: facts.bellowsFactor && roundTo(facts.bellowsFactor, 3),
    advice: facts.developmentChange,
    exposedS: facts.correctedS,
  };
}

/** The timer's parameters for an exposure. */
export function timerParamsOf(worked, seconds) {
  const { exposedS, ...facts } = sheetOfExposure(worked);
  return factsAsParams({ seconds: seconds ?? exposedS, title: facts.film ?? facts.lens ?? "Exposure", ...facts });
}

/** The same sheet from a timer that has ended, with the time that it really ran for. */
export const sheetOfTimer = ({ params, steps, mainStep, endsAt }) => ({
  ...factsInParams(params, EXPOSURE_FACTS),
  exposedS: steps[mainStep].seconds,
  timedAt: endsAt,
});

/** The sheets that have been noted from the same exposure, since shortly before `time`. */
export function notedAlike(sheets, known, time) {
  if (!WORKING.some((name) => known[name])) return [];
  const compared = [...WORKING, ...["film", "lens"].filter((name) => known[name])];
  return sheets.filter(
    (sheet) => sheet.notedAt > time - SAME_EXPOSURE_MS && compared.every((name) => sheet[name] === known[name]),
  );
}

/** The sheets that an ended timer is noted as: from its own screen, or else the first that was noted ahead of it. */
export function notedFor(sheets, timer) {
  const known = sheetOfTimer(timer);
  const own = sheets.filter(({ timedAt }) => timedAt === known.timedAt);
  if (own.length) return own;
  return notedAlike(sheets, known, known.timedAt - known.exposedS * 1000)
    .filter(({ timedAt }) => !timedAt)
    .slice(0, 1);
}
