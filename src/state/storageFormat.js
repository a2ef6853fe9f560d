import * as v from "valibot";
import { leftKey, together } from "#utils/changes";

export const isPlainObject = (value) => value !== null && typeof value === "object" && !Array.isArray(value);

function validRecords(stored, schema) {
  if (!Array.isArray(stored)) return { value: [], damaged: true };
  const ids = new Set();
  const value = stored.filter((record) => v.is(schema, record) && !ids.has(record.id) && ids.add(record.id));
  return { value, damaged: value.length < stored.length };
}

function validFields(stored, schemas) {
  let damaged = !isPlainObject(stored);
  const value = damaged ? {} : { ...stored };
  for (const [name, schema] of Object.entries(schemas)) {
    const { success, output } = v.safeParse(schema, value[name]);
    value[name] = success ? output : v.getDefault(schema);
    damaged ||= !success;
  }
  return { value, damaged };
}

const defaultsOf = (schemas) =>
  Object.fromEntries(Object.entries(schemas).map(([name, schema]) => [name, v.getDefault(schema)]));

/**
 * The storage format that `data` describes. `data` has a `version`, the `migrations` that load the change from each
 * earlier version to the next, `collections` of records, and the fields of `settings`, the `phone` and its `tools`.
 */
export function storageFormat({ version, migrations, collections, settings, phone, tools }) {
  const toolFields = Object.fromEntries(Object.entries(tools).map(([tool, schemas]) => [leftKey(tool), schemas]));
  const fields = { ...toolFields, phone, settings };
  const keys = [...Object.keys(collections), ...Object.keys(fields)];
  const blank = Object.fromEntries(keys.map((key) => [key, key in collections ? [] : defaultsOf(fields[key])]));

  /** All that is valid in a key's value, and whether anything had to be left out. Unknown fields are kept. */
  const validPart = (key, stored) =>
    key in collections ? validRecords(stored, collections[key].record) : validFields(stored, fields[key]);

  function decode(key, text) {
    if (text == null) return { value: blank[key], damaged: false };
    try {
      return validPart(key, JSON.parse(text));
    } catch {
      return validPart(key, null);
    }
  }

  /** The change that brings data of an earlier version up to this one. It is safe to run twice. */
  async function migrate(from, context) {
    const steps = [];
    for (let at = from; at < version; at++) steps.push(await migrations[at](context));
    return (state) => {
      // What a tool or the phone holds already is newer than anything that a migration can find for it.
      const newer = [...Object.keys(toolFields), "phone"].filter((key) => state[key] !== blank[key]);
      return { ...together(...steps)(state), ...Object.fromEntries(newer.map((key) => [key, state[key]])) };
    };
  }

  return {
    version,
    collections,
    blank,
    // In the order of writing: whatever a record points at comes before it.
    keys,
    isToolKey: (key) => key in toolFields,
    usersOf: (key) => collections[key]?.usedBy ?? [],
    usedBy: (user) => Object.keys(collections).filter((key) => collections[key].usedBy?.includes(user)),
    validPart,
    decode,
    migrate,
  };
}
