import * as v from "valibot";
import { DARKROOM_COLLECTIONS, DARKROOM_SETTINGS } from "#photography/darkroom/records";
import { EXPOSURE_COLLECTIONS, EXPOSURE_SETTINGS } from "#photography/exposure/records";
import { CAMERA_SETTINGS } from "#photography/framing/records";
import { LENS_COLLECTIONS, LENS_SETTINGS } from "#photography/gear/records";

const COLLECTIONS = { ...LENS_COLLECTIONS, ...EXPOSURE_COLLECTIONS, ...DARKROOM_COLLECTIONS };
const SETTINGS = { ...LENS_SETTINGS, ...EXPOSURE_SETTINGS, ...DARKROOM_SETTINGS, ...CAMERA_SETTINGS };

export const VERSION_KEY = "storageVersion";
export const STORAGE_VERSION = 1;

// In the order of writing: sets leave a custom format before that format goes.
export const STORED_KEYS = [...Object.keys(COLLECTIONS), "settings"];

function validRecords(stored, schema) {
  if (!Array.isArray(stored)) return { value: [], damaged: true };
  const ids = new Set();
  const value = stored.filter((record) => v.is(schema, record) && !ids.has(record.id) && ids.add(record.id));
  return { value, damaged: value.length < stored.length };
}

function validSettings(stored) {
  let damaged = stored === null || typeof stored !== "object" || Array.isArray(stored);
  const value = damaged ? {} : { ...stored };
  for (const [name, schema] of Object.entries(SETTINGS)) {
    const { success, output } = v.safeParse(schema, value[name]);
    value[name] = success ? output : v.getDefault(schema);
    damaged ||= !success;
  }
  return { value, damaged };
}

export const defaultOf = (key) => (key === "settings" ? validSettings({}).value : []);

/** All that is valid in a key's stored text, and whether anything had to be left out. Unknown fields are kept. */
export function decodeStored(key, text) {
  if (text == null) return { value: defaultOf(key), damaged: false };
  try {
    const stored = JSON.parse(text);
    return key === "settings" ? validSettings(stored) : validRecords(stored, COLLECTIONS[key]);
  } catch {
    return { value: defaultOf(key), damaged: true };
  }
}
