import { STORED_DATA } from "#photography/storedData";
import { makeBackup, readBackup, restoreBackup } from "#state/backup";
import { openSavedStore } from "#state/savedStore";
import { fakeClock } from "../fakes/fakeClock";
import { pickedFile } from "../fakes/fakeFiles";

export const COLLECTION_KEYS = Object.keys(STORED_DATA.collections);

/** Opens the app's store with no screens. It retries a failure by itself only when told to keep `retrying`. */
export async function launch(storage, { retrying, phoneKind = "test phone" } = {}) {
  const notify = jest.fn();
  const devices = { storage, clock: fakeClock(), phoneKind };
  const saved = await openSavedStore(STORED_DATA, devices, notify);
  if (!retrying) saved.close();
  return {
    ...saved,
    notify,
    said: () => notify.mock.calls.flat(),
    state: saved.getState,
    backUp: () => makeBackup(saved, devices),
    async restore(text) {
      const { backup, error } = await readBackup(pickedFile(text), saved.format);
      return error ? { error } : restoreBackup(backup, saved, devices);
    },
  };
}
