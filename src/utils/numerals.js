/** Brings what phone keyboards and pasted text contain down to lower-case ASCII. */
export const plainTyping = (text) =>
  text
    // Without the space, 8¼ would normalise to 81/4.
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .replace(/[²³¹⁰⁴-⁹]+/g, " $&")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, ".")
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[−–—]/g, "-")
    .replace(/[×*]/g, "x")
    .replace(/\s*[/⁄]\s*/g, "/")
    .replace(/\s+/g, " ")
    .trim();

const decimal = (text) => Number(text.replace(",", "."));

/** Every value that an unsigned numeral can mean, smallest first: none for 1.2.3, two for 1,000. */
export function readingsOf(numeral, doubtsPoint) {
  const mixed = /^(\d+)[ -](\d+)\/(\d+)$/.exec(numeral);
  if (mixed) return Number(mixed[2]) < Number(mixed[3]) ? [Number(mixed[1]) + mixed[2] / mixed[3]] : [];

  const fraction = /^(\d+)\/([^/]+)$/.exec(numeral);
  if (fraction) {
    // The 1,000 of 1/1,000 can only be a thousand.
    const divisor = readingsOf(fraction[2]).pop();
    // Only a part of one: 90/8 is a lens and its aperture, and 81/4 a slip for 8 1/4.
    return divisor > 0 && divisor >= fraction[1] ? [fraction[1] / divisor] : [];
  }

  const readings = /^(\d+[.,]?\d*|[.,]\d+)$/.test(numeral) ? [decimal(numeral)] : [];
  const grouped = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?!\2)([.,]\d+)?$/.exec(numeral);
  // The app writes decimals with a point, so 2.125 is plain. Only a trailing zero (1.500) hints at thousands.
  if (grouped && (doubtsPoint || !/^\d+\.\d\d[1-9]$/.test(numeral))) {
    readings.push(decimal(grouped[1].replace(/\D/g, "") + (grouped[3] ?? "")));
  }
  return readings;
}
