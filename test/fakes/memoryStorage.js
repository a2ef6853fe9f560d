/** AsyncStorage's calls, in memory. Strings are stored as they are, and anything else as JSON. */
export function memoryStorage(stored = {}) {
  const texts = new Map(
    Object.entries(stored).map(([key, value]) => [key, typeof value === "string" ? value : JSON.stringify(value)]),
  );
  return {
    texts,
    read: (key) => JSON.parse(texts.get(key) ?? "null"),
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
    getAllKeys: async () => [...texts.keys()],
    watch: () => () => {},
  };
}

/** The same storage, but a call of `method` fails while `refuses(key)` says so. */
export const failing = (storage, method, refuses = () => true) => ({
  ...storage,
  [method]: (key, text) => (refuses(key) ? Promise.reject(new Error("disk")) : storage[method](key, text)),
});
