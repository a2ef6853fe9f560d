import { decodeStored, defaultOf, STORAGE_VERSION, STORED_KEYS, VERSION_KEY } from "./storageFormat";

/** Reads every key once. `unsafeKeys` hold something that did not reach memory. */
export async function readAll(storage) {
  const values = {};
  const unsafeKeys = new Map();
  await Promise.all(
    STORED_KEYS.map(async (key) => {
      try {
        const { value, damaged } = decodeStored(key, await storage.getItem(key));
        values[key] = value;
        if (damaged) unsafeKeys.set(key, "damaged");
      } catch {
        values[key] = defaultOf(key);
        unsafeKeys.set(key, "unread");
      }
    }),
  );
  return { values, unsafeKeys };
}

/**
 * Returns write(keys), which stores the newest value of each key, one write at a time. A key that fails is tried
 * again with the next write. An unsafe key is never written over until its old text is set aside.
 */
export function createWriter({ storage, unsafeKeys, valueOf, onRecovered, onFailure }) {
  const waiting = new Set();
  let queue = Promise.resolve();
  let versionRecorded = false;

  async function setAside(key) {
    const text = await storage.getItem(key);
    if (text != null) await storage.setItem(`${key}.setAside.${Date.now()}`, text);
    if (unsafeKeys.get(key) === "unread") onRecovered(key, decodeStored(key, text).value);
    unsafeKeys.delete(key);
  }

  async function recordVersion() {
    if ((await storage.getItem(VERSION_KEY)) == null) await storage.setItem(VERSION_KEY, String(STORAGE_VERSION));
    versionRecorded = true;
  }

  async function flush() {
    let failed = false;
    for (const key of STORED_KEYS) {
      if (!waiting.delete(key)) continue;
      try {
        if (unsafeKeys.has(key)) await setAside(key);
        await storage.setItem(key, JSON.stringify(valueOf(key)));
        if (!versionRecorded) await recordVersion();
      } catch {
        waiting.add(key);
        failed = true;
      }
    }
    if (failed) onFailure();
  }

  return (keys) => {
    keys.forEach((key) => waiting.add(key));
    queue = queue.then(flush);
  };
}
