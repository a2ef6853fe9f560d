import { plainTyping } from "./numerals";

const MAX_QUERY_LENGTH = 60;

const fold = (text) =>
  plainTyping(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/(\d+)[ -]([1357])\/([248])(?![\d.])/g, (_, whole, part, parts) => Number(whole) + part / parts)
    .replace(/(\d)"? ?(?:x|by) ?(?=\d)/g, "$1x")
    .replace(/(\d)(?:"|[ -](?=in(?:c|ch|che|ches)?\b)in)/g, "$1in")
    .replace(/[\s/(),·"]+/g, " ")
    .trim();

const escaped = (text) => text.replace(/[.*+?^${}|[\]\\]/g, "\\$&");

/** A word matches from the start of a word or a number, so that 50 does not find every 150, nor "et" every Petzval. */
function patternOf(word) {
  const spaced = escaped(word).replace(/[a-z](?=[a-z\d])|\d(?=[a-z])/g, "$&[ -]?");
  if (/^\d/.test(word)) return new RegExp(`(?:^|[^\\d.])${spaced}`);
  if (!/^[a-z]/.test(word)) return new RegExp(spaced);
  // A longer run of letters may lie inside a word too: "blad", "flex".
  return new RegExp(`(?:^|[^a-z])${spaced}${/^[a-z]{3,}$/.test(word) ? `|${word}` : ""}`);
}

/**
 * Indexes items once and returns a search that finds those holding every word of a query, whatever its case,
 * accents and spacing: "rz 67" finds RZ67, and "pentax67" finds Pentax 67. `textsOf` gives an item's text, or that
 * followed by its aliases, of which a query may use any one. Items that need no alias come first.
 */
export function createSearch(items, textsOf) {
  const index = items.map((item) => [textsOf(item)].flat().map(fold));

  return (query) => {
    if (query.length > MAX_QUERY_LENGTH) return [];
    // The S of Sironar-S belongs to its name; alone it would match nearly anything.
    const patterns = fold(query)
      .replace(/([a-z])-(?=[a-z])/g, "$1")
      .split(/[ -]+/)
      .map(patternOf);
    const byText = [];
    const byAlias = [];
    index.forEach(([text, ...aliases], at) => {
      const unmet = patterns.filter((pattern) => !pattern.test(text));
      if (!unmet.length) byText.push(items[at]);
      else if (aliases.some((alias) => unmet.every((pattern) => pattern.test(alias)))) byAlias.push(items[at]);
    });
    return [...byText, ...byAlias];
  };
}
