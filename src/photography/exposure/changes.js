import { addRecords, editSettings, removeRecord, repointSetting, together } from "#utils/changes";
import { nearestExponent } from "./reciprocity";

/** `film` is a published one, or what the user typed. Every record has an exponent, even where a table overrules it. */
export const addFilmProfile = (id, { name, exponent, thresholdS, note, table }) =>
  addRecords("filmProfiles", { id, name, exponent: exponent ?? nearestExponent(table), thresholdS, note, table });

export const chooseFilmProfile = (id) => editSettings({ lastFilmProfileId: id });

export const chosenFilmProfile = ({ filmProfiles, settings }) =>
  filmProfiles.find(({ id }) => id === settings.lastFilmProfileId);

export const removeFilmProfile = (id) =>
  together(removeRecord("filmProfiles", id), repointSetting("lastFilmProfileId", id, null));

const EXPOSURE_LIFE_MS = 30 * 60 * 1000;

export const rememberBellows = (lastBellows, exposure) =>
  editSettings({ lastBellows, lastShot: { ...exposure, at: Date.now() } });

/** The close-up being worked on. It lapses, so that the morning's filter cannot slip into the evening's exposure. */
export const currentExposure = ({ settings: { lastShot } }) =>
  lastShot && Math.abs(Date.now() - lastShot.at) < EXPOSURE_LIFE_MS ? lastShot : null;
