import { editSettings, sameData } from "#utils/changes";
import { countText } from "#utils/numbers";
import { missingFrom, newcomers } from "./merging";
import { isSetAsideKey, setAsideKey } from "./persistence";
import { isPlainObject } from "./storageFormat";

const APP = "Swingback";
const MAX_BACKUP_MB = 20;

const REFUSALS = {
  oversized: `That file is larger than ${MAX_BACKUP_MB} MB, the most that a backup can be.`,
  unopened: "That file could not be opened. If it is kept online, download it first.",
  empty: "That file is empty.",
  foreign: "That file is not a Swingback backup.",
  cutOff: "That backup is cut off or damaged. Copy it again from where it came.",
  newer: "That backup is from a newer Swingback. Update the app, then restore it.",
  newerHere: "The data on this phone is from a newer Swingback. Update the app first.",
  unreadHere: "Some saved data could not be read yet. Try again in a moment.",
  tooMuchHere: `Your data is larger than ${MAX_BACKUP_MB} MB, the most that a backup can be. Export and delete old sheets.`,
};

/** The texts that could not be read and were set aside, by their keys. */
export async function readSetAside(storage) {
  const keys = (await storage.getAllKeys()).filter(isSetAsideKey).sort();
  return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])));
}

/** This phone's set-aside texts, or the `error` that keeps its data from being known in full. */
async function wholePhone(saved, storage) {
  const { newer, unread } = await saved.sync({ reread: true });
  const setAside = await readSetAside(storage).catch(() => null);
  if (newer) return { error: REFUSALS.newerHere };
  return unread.length || !setAside ? { error: REFUSALS.unreadHere } : { setAside };
}

const knownSettings = (format, settings) => Object.keys(format.blank.settings).map((name) => [name, settings[name]]);

// One record to a line keeps the file readable at half the size of full indenting.
const partText = (value) =>
  Array.isArray(value) && value.length
    ? `[\n${value.map((record) => `    ${JSON.stringify(record)}`).join(",\n")}\n  ]`
    : JSON.stringify(value);

/** The `text` of a backup file, or an `error`. */
export async function makeBackup(saved, { storage, clock }) {
  const { setAside, error } = await wholePhone(saved, storage);
  if (error) return { error };
  const { format } = saved;
  const state = saved.getState();
  const parts = [
    ["app", APP],
    ["storageVersion", format.version],
    ["madeAt", new Date(clock.now()).toISOString()],
    ...Object.keys(format.collections).map((key) => [key, state[key]]),
    ["settings", Object.fromEntries(knownSettings(format, state.settings))],
    ["setAside", setAside],
  ];
  const text = `{\n${parts.map(([name, value]) => `  "${name}": ${partText(value)}`).join(",\n")}\n}\n`;
  return new TextEncoder().encode(text).length > MAX_BACKUP_MB * 1e6 ? { error: REFUSALS.tooMuchHere } : { text };
}

async function parseBackup({ size, text: readText }, format) {
  if (size > MAX_BACKUP_MB * 1e6) return { error: REFUSALS.oversized };
  // Trimming also drops a byte-order mark.
  const text = (await readText().catch(() => null))?.trim();
  if (!text) return { error: text === "" ? REFUSALS.empty : REFUSALS.unopened };
  let file;
  try {
    file = JSON.parse(text);
  } catch {
    const opening = `{"app":"${APP}"`;
    const ours = opening.startsWith(text.slice(0, 99).replace(/\s/g, "").slice(0, opening.length));
    return { error: ours ? REFUSALS.cutOff : REFUSALS.foreign };
  }
  if (file?.app !== APP) return { error: REFUSALS.foreign };
  if (file.storageVersion > format.version) return { error: REFUSALS.newer };
  return Number.isInteger(file.storageVersion) && file.storageVersion > 0 ? { file } : { error: REFUSALS.cutOff };
}

/**
 * Reads a picked file ({ size, text() }) and changes nothing. Gives an `error`, or a `backup`: its `values` in today's
 * format, when it was made, and its `setAside` texts, among which is any part of it that is `damaged`.
 */
export async function readBackup(picked, format) {
  const { file, error } = await parseBackup(picked, format);
  if (error) return { error };
  const madeAt = Math.max(0, (typeof file.madeAt === "string" && Date.parse(file.madeAt)) || 0);
  const setAside = Object.entries(isPlainObject(file.setAside) ? file.setAside : {}).filter(
    ([key, text]) => isSetAsideKey(key) && typeof text === "string",
  );
  const values = { ...format.blank };
  let damaged = false;
  for (const key of [...Object.keys(format.collections), "settings"].filter((name) => name in file)) {
    const part = format.validPart(key, file[key]);
    values[key] = part.value;
    if (part.damaged) setAside.push([setAsideKey(key, madeAt), JSON.stringify(file[key])]);
    damaged ||= part.damaged;
  }
  const migration = await format.migrate(file.storageVersion, {});
  return { backup: { values: migration(values), madeAt, setAside, damaged } };
}

/** A line for each kind of record in a backup: how many it holds, in words, and how many are `added` to `state`. */
export function backupContents({ values }, format, state) {
  return Object.entries(format.collections).flatMap(([key, { words, naming }]) => {
    const count = (records) => (naming === "groups" ? new Set(records.map(({ name }) => name)).size : records.length);
    const held = count(values[key]);
    return held ? { key, text: countText(held, ...words), added: count(missingFrom(state[key], values[key])) } : [];
  });
}

// The phone wins: a record that it has stays as it is, and so does a setting that was changed on it.
const addBackup = (values, format) => (state) => {
  const untouched = ([name]) => sameData(state.settings[name], format.blank.settings[name]);
  const grown = Object.entries(format.collections).flatMap(([key, { naming }]) => {
    const added = newcomers(state[key], values[key], naming);
    return added.length ? [[key, [...state[key], ...added]]] : [];
  });
  return {
    ...Object.fromEntries(grown),
    ...editSettings(Object.fromEntries(knownSettings(format, values.settings).filter(untouched)))(state),
  };
};

/** Adds a backup to what is on the phone. Gives an `error`, or whether all of it was `written`. */
export async function restoreBackup({ values, setAside }, saved, { storage }) {
  const here = await wholePhone(saved, storage);
  if (here.error) return here;
  await saved.apply(addBackup(values, saved.format));
  await saved.correctCopies();
  const copies = await Promise.allSettled(
    setAside.filter(([key]) => !(key in here.setAside)).map(([key, text]) => storage.setItem(key, text)),
  );
  const { unsaved } = await saved.sync();
  return { written: unsaved.every(saved.format.isToolKey) && copies.every(({ status }) => status === "fulfilled") };
}
