// Android stores a value of any size, but cannot read one of over 2 MB back. A character takes three bytes at most.
const PART_LENGTH = 500000;
const HEAD = /^\[in (\d+) parts]$/;

const partKeys = (key, from, to) => Array.from({ length: to - from }, (_, index) => `${key}.part.${from + index}`);

function partsOf(text) {
  const parts = [];
  for (let from = 0, to; from < text.length; from = to) {
    // Half of a surrogate pair would not survive the trip.
    to = from + PART_LENGTH + Number(text.codePointAt(from + PART_LENGTH - 1) > 0xffff);
    parts.push(text.slice(from, to));
  }
  return parts;
}

/** AsyncStorage, keeping a long value in several rows. Android writes a multiSet as one transaction. */
export function withLongValues(rows) {
  const partCounts = new Map();
  return {
    ...rows,

    async getItem(key) {
      const text = await rows.getItem(key);
      const count = Number(HEAD.exec(text)?.[1] ?? 0);
      partCounts.set(key, count);
      return count ? (await Promise.all(partKeys(key, 0, count).map((part) => rows.getItem(part)))).join("") : text;
    },

    async setItem(key, text) {
      const parts = text.length > PART_LENGTH ? partsOf(text) : [];
      const spare = partKeys(key, parts.length, partCounts.get(key) ?? 0);
      await rows.multiSet([
        [key, parts.length ? `[in ${parts.length} parts]` : text],
        ...partKeys(key, 0, parts.length).map((part, index) => [part, parts[index]]),
      ]);
      if (spare.length) await rows.multiRemove(spare);
      partCounts.set(key, parts.length);
    },
  };
}
