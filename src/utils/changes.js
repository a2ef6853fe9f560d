// A change is a pure function from the saved state to the keys that it replaces. useApply() runs it.

export const newId = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Whether two values would be stored alike. A missing value counts as null. */
export const sameData = (one, other) => one === other || JSON.stringify(one ?? null) === JSON.stringify(other ?? null);

const changedNames = (before, fields) => Object.keys(fields).filter((name) => !sameData(before[name], fields[name]));

export const addRecords =
  (key, ...records) =>
  (state) => ({ [key]: [...state[key], ...records] });

// A copy from a catalogue lists what the user has `edited`, so that no correction overrules it.
function editedRecord(record, fields) {
  const edited = record.catalogueId ? [...new Set([...(record.edited ?? []), ...changedNames(record, fields)])] : [];
  return { ...record, ...fields, ...(edited.length > 0 && { edited }) };
}

export const editRecord = (key, id, fields) => (state) => ({
  [key]: state[key].map((record) => (record.id === id ? editedRecord(record, fields) : record)),
});

/** Gives each record the fields that `fieldsOf` finds for it, if any. It does not count as the user's edit. */
export const fillRecords = (key, fieldsOf) => (state) => {
  const found = state[key].map((record) => fieldsOf(record, state));
  return found.some(Boolean) ? { [key]: state[key].map((record, index) => ({ ...record, ...found[index] })) } : {};
};

export const removeRecord = (key, id) => (state) => ({ [key]: state[key].filter((record) => record.id !== id) });

const editFields = (key, edit) => (state) => {
  const fields = typeof edit === "function" ? edit(state[key]) : edit;
  return changedNames(state[key], fields).length ? { [key]: { ...state[key], ...fields } } : {};
};

// Each of these three takes the fields to replace, or a function from the current fields to them.

export const editSettings = (fields) => editFields("settings", fields);

/** For what belongs to this phone alone, and is never in a backup. */
export const editPhone = (fields) => editFields("phone", fields);

/** Notes where a tool is left. */
export const leave = (tool, fields) => editFields(leftKey(tool), fields);

export const leftKey = (tool) => `left.${tool}`;

export const leftIn = (state, tool) => state[leftKey(tool)];

/** Several changes as one update. */
export const together =
  (...changes) =>
  (state) =>
    changes.reduce((next, change) => ({ ...next, ...change(next) }), state);
