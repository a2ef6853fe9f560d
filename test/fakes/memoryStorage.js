/** AsyncStorage's three calls, in memory. Strings are stored as they are, and anything else as JSON. */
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
  };
}
