import { nearestExponent } from "../maths/reciprocity";
import { addRecords, editSettings, removeRecord, repointSetting, together } from "./changes";

/** `film` is a published one, or what the user typed. Every record has an exponent, even where a table overrules it. */
export const addFilmProfile = (id, { name, exponent, thresholdS, note, table }) =>
  addRecords("filmProfiles", { id, name, exponent: exponent ?? nearestExponent(table), thresholdS, note, table });

export const chooseFilmProfile = (id) => editSettings({ lastFilmProfileId: id });

export const chosenFilmProfile = ({ filmProfiles, settings }) =>
  filmProfiles.find(({ id }) => id === settings.lastFilmProfileId);

export const removeFilmProfile = (id) =>
  together(removeRecord("filmProfiles", id), repointSetting("lastFilmProfileId", id, null));

const SHOT_LIFE_MS = 30 * 60 * 1000;

export const rememberBellows = (lastBellows, shot) =>
  editSettings({ lastBellows, lastShot: { ...shot, at: Date.now() } });

/** The close-up being worked on. It lapses, so that the morning's filter cannot slip into the evening's exposure. */
export const currentShot = ({ settings: { lastShot } }) =>
  lastShot && Math.abs(Date.now() - lastShot.at) < SHOT_LIFE_MS ? lastShot : null;
