const MAX_QUERY_LENGTH = 60;

const fold = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f"“”″′]/g, "")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/(\d) ?(?:[x×*]|by) ?(?=\d)/g, "$1x")
    // The S of Sironar-S belongs to its name; alone it would match nearly anything.
    .replace(/([a-z])-(?=[a-z])/g, "$1")
    .replace(/[\s\-–/(),·]+/g, " ")
    .trim();

/**
 * Indexes items once and returns a search that finds those holding every word of a query, whatever its case,
 * accents and spacing: "rz 67" finds RZ67, and "pentax67" finds Pentax 67.
 */
export function createSearch(items, textOf) {
  const texts = items.map((item) => fold(textOf(item)));
  const squeezed = texts.map((text) => text.replace(/ /g, ""));

  const finderOf = (word) => {
    if (!/^\d/.test(word)) return (index) => squeezed[index].includes(word);
    // A number matches from its first digit, so that 50 does not find every 150.
    const pattern = new RegExp(`(^|[^\\d.])${word.replace(/[^a-z\d]/g, "\\$&").replace(/\d(?=[a-z])/g, "$& ?")}`);
    return (index) => pattern.test(texts[index]);
  };

  return (query) => {
    if (query.length > MAX_QUERY_LENGTH) return [];
    const finders = fold(query).split(" ").map(finderOf);
    return items.filter((_, index) => finders.every((finds) => finds(index)));
  };
}
