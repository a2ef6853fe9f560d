import { create } from "zustand";
import { createWriter, readAll } from "./persistence";
import { STORED_KEYS } from "./storageFormat";

/** Loads all that the user has saved into a store that writes each change through. */
export async function openSavedStore(storage, notify) {
  const { values, unsafeKeys } = await readAll(storage);
  if (unsafeKeys.size) notify("Some saved data could not be read. It has not been erased.");
  const store = create(() => values);

  // A key that could not be read at start-up may answer later; what it held then joins what was done since.
  function rejoin(key, stored) {
    const current = store.getState()[key];
    if (key === "settings") {
      const changed = Object.entries(current).filter(([name, value]) => value !== values.settings[name]);
      return { ...stored, ...Object.fromEntries(changed) };
    }
    return [...stored.filter(({ id }) => !current.some((record) => record.id === id)), ...current];
  }

  const write = createWriter({
    storage,
    unsafeKeys,
    valueOf: (key) => store.getState()[key],
    onRecovered: (key, stored) => store.setState({ [key]: rejoin(key, stored) }),
    onFailure: () => notify("Could not save. Your change is kept until the app closes."),
  });
  store.subscribe((state, previous) => write(STORED_KEYS.filter((key) => state[key] !== previous[key])));
  // Damage is set aside now, so that the next launch has nothing to report.
  write(STORED_KEYS.filter((key) => unsafeKeys.get(key) === "damaged"));
  return store;
}
