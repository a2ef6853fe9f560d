// A change is a pure function from the saved state to the keys that it replaces. useApply() runs it.

export const newId = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

export const addRecords =
  (key, ...records) =>
  (state) => ({ [key]: [...state[key], ...records] });

export const editRecord = (key, id, fields) => (state) => ({
  [key]: state[key].map((record) => (record.id === id ? { ...record, ...fields } : record)),
});

export const removeRecord = (key, id) => (state) => ({ [key]: state[key].filter((record) => record.id !== id) });

export const editSettings = (fields) => (state) => ({ settings: { ...state.settings, ...fields } });

/** Keeps a remembered choice in step with a record that is renamed, or deleted (`to` is null). */
export const repointSetting = (name, from, to) => (state) =>
  state.settings[name] === from ? editSettings({ [name]: to })(state) : {};

/** Several changes as one update. */
export const together =
  (...changes) =>
  (state) =>
    changes.reduce((next, change) => ({ ...next, ...change(next) }), state);
