import { FORMATS } from "./formats";

const MAJOR_FORMATS = ["35mm", "6x4.5", "6x6", "6x7", "6x8", "6x9", "6x12", "6x17", "4x5", "5x7", "8x10"];

/** The format after this one, among the major formats and those that the user made or has a set for. */
export function nextFormatId(formatId, lensSets, customFormats) {
  const wanted = new Set([formatId, ...MAJOR_FORMATS, ...lensSets.map((set) => set.formatId)]);
  const ids = [...FORMATS.filter(({ id }) => wanted.has(id)), ...customFormats].map(({ id }) => id);
  return ids[(ids.indexOf(formatId) + 1) % ids.length];
}
