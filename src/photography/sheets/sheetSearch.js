import { createSearch } from "#utils/search";
import { dayStamp, dayText } from "#utils/timeText";
import { oncePerValue } from "./notebook";
import { exposureLine, kindOf } from "./words";

const SLICE = 100;
// A step is matched as a figure: as words, "N-1" would find any N beside any 1.
const STEP = /(?:^|\s)n ?([-−–+]) ?(\d)(?=\s|$)/i;
const SPACED_HOLDER = /(\d) ([ab])\b/gi;

const dayWords = oncePerValue((midnight) => `${dayStamp(midnight)} ${dayText(midnight)}`);

function searchedText(sheet) {
  const { holder, note, film, format, size, lens, notedAt, developed } = sheet;
  const shortFilm = film?.replace(/ plus/i, "+");
  const own = [
    holder,
    note,
    film,
    shortFilm !== film && shortFilm,
    kindOf(sheet),
    format ?? size,
    sheet.rollId && size,
  ];
  const day = dayWords(new Date(notedAt).setHours(0, 0, 0, 0));
  return [...own, lens, exposureLine(sheet), day, developed?.mix, developed?.profile].filter(Boolean).join(" · ");
}

/** A search whose index is made a slice at a time: `prepare` does the next, and says whether any is left. */
export function createSheetSearch(sheets) {
  const slices = [];

  function prepare() {
    const from = slices.length * SLICE;
    if (from < sheets.length) slices.push(createSearch(sheets.slice(from, from + SLICE), searchedText));
    return from + SLICE < sheets.length;
  }

  function find(query) {
    if (!query.trim()) return sheets;
    while (prepare());
    const [, sign, steps] = STEP.exec(query) ?? [];
    const words = query.replace(STEP, " ").replace(SPACED_HOLDER, "$1$2");
    const found = slices.flatMap((search) => search(words));
    return sign ? found.filter(({ n }) => n === (sign === "+" ? 1 : -1) * steps) : found;
  }

  return { prepare, find };
}
