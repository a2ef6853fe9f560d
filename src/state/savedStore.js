import { createStore } from "zustand";
import { catalogueCorrections } from "./corrections";
import { missingFrom } from "./merging";
import { createPersistence } from "./persistence";
import { storageFormat } from "./storageFormat";

const RETRY_MS = { first: 500, longest: 30000 };

const MESSAGES = {
  newer: "Your data is from a newer Swingback. Update the app: this version will save nothing.",
  unreadable: "Some saved data could not be read. It has not been erased.",
  unsaved: "Could not save. Swingback will keep trying.",
  recovered: "Your changes are saved now.",
  notDeleted: "Not deleted: some saved data that may need it could not be read yet.",
};

/** Loads all that is saved on `devices.storage`, as `data` describes it, into a store that writes each change through. */
export async function openSavedStore(data, devices, notify) {
  const format = storageFormat(data);
  const store = createStore(() => format.blank);
  const status = createStore(() => ({ newer: false, settled: true, unread: [], damaged: [], unsaved: [] }));
  const persistence = createPersistence(devices, format, store);
  let queue = Promise.resolve();
  let retry = { ms: RETRY_MS.first };
  let closed = false;
  let failureTold = false;

  function report(outcome) {
    const before = status.getState();
    const unreadable = ({ unread, damaged }) => unread.length + damaged.length > 0;
    if (outcome.newer && !before.newer) notify(MESSAGES.newer);
    if (unreadable(outcome) && !unreadable(before)) notify(MESSAGES.unreadable);
    if (failureTold && !outcome.unsaved.length) notify(MESSAGES.recovered);
    failureTold &&= outcome.unsaved.length > 0;
    status.setState(outcome);

    clearTimeout(retry.timer);
    retry =
      outcome.settled || closed
        ? { ms: RETRY_MS.first }
        : { timer: setTimeout(sync, retry.ms), ms: Math.min(retry.ms * 2, RETRY_MS.longest) };
    return outcome;
  }

  /** Writes whatever is unsaved. With `reread`, also takes in whatever another tab has saved. */
  function sync({ reread = false } = {}) {
    queue = queue.then(() => persistence.sync({ reread })).then(report);
    return queue;
  }

  function removesOnUnread(key, before, after) {
    const { unread } = status.getState();
    const related = [...format.usersOf(key), ...format.usedBy(key)];
    return (
      key in format.collections && related.some((other) => unread.includes(other)) && missingFrom(after, before)[0]
    );
  }

  /** Makes a change at once. Resolves to whether it was written, and only then says `successMessage`. */
  async function apply(change, successMessage) {
    const before = store.getState();
    const after = { ...before, ...change(before) };
    const keys = format.keys.filter((key) => after[key] !== before[key]);
    if (keys.some((key) => removesOnUnread(key, before[key], after[key]))) {
      notify(MESSAGES.notDeleted);
      return false;
    }
    if (!keys.length && !successMessage) return true;
    store.setState(after);

    const { unsaved, unread, newer } = await sync();
    const failed = keys.length ? unsaved.filter((key) => keys.includes(key)) : unsaved;
    const lost = failed.some((key) => !format.isToolKey(key));
    // Where a tool was left is written at every key press, so its failure is told once.
    if (lost || (failed.length && !failureTold && !newer && !unread.length)) {
      notify(newer ? MESSAGES.newer : MESSAGES.unsaved);
      failureTold = !newer;
    }
    if (!lost && successMessage) notify(successMessage);
    return !lost;
  }

  await sync();
  return {
    format,
    status,
    getState: store.getState,
    subscribe: store.subscribe,
    apply,
    sync,
    // A catalogue that fails to load is tried again at the next launch.
    correctCopies: () => catalogueCorrections(format.collections, store.getState()).then(apply, () => false),
    close() {
      closed = true;
      clearTimeout(retry.timer);
    },
  };
}
