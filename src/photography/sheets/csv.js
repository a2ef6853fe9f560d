import { unparse } from "papaparse";
import { stepText } from "#photography/darkroom/words";
import { apertureText } from "#photography/gear/apertures";
import { dayStamp } from "#utils/timeText";
import { kindOf, sizeText } from "./words";

// Without it, Excel reads UTF-8 as Latin letters.
const BYTE_ORDER_MARK = "\ufeff";

// The library's own pattern misses a formula of several lines.
const FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;
// A spreadsheet would make a date, a time or another number of 1-2, 7:30 or 007. A plain count or a full date is safe.
const FIGURES = /^(?![1-9]\d{0,8}$|\d{4}-\d\d-\d\d \d\d:\d\d$)\d[\d\s.,:/%-]*(?:e\d+| ?[ap]m| [ap])?$/;
const MISREAD = new RegExp(`${FORMULA.source}|${FIGURES.source}`, "i");

const momentText = (time) => `${dayStamp(time)} ${new Date(time).toTimeString().slice(0, 5)}`;
const figure = (value) => value && Number(value.toPrecision(6));
const step = (n) => (n == null ? null : stepText(n));

const COLUMNS = {
  Noted: ({ notedAt }) => momentText(notedAt),
  Kind: kindOf,
  Holder: ({ holder }) => holder,
  Film: ({ film }) => film,
  Size: sizeText,
  Format: ({ format }) => format,
  N: ({ n }) => step(n),
  Note: ({ note }) => note,
  Lens: ({ lens }) => lens,
  Aperture: ({ aperture }) => aperture && apertureText(aperture),
  "Metered (s)": ({ meteredS }) => figure(meteredS),
  Filters: ({ filters }) => filters,
  "Filter factor": ({ filterFactor }) => filterFactor,
  "Bellows factor": ({ bellowsFactor }) => bellowsFactor,
  "Exposure (s)": ({ exposedS }) => figure(exposedS),
  "Film advice": ({ advice }) => advice,
  Developed: ({ developed }) => developed && momentText(developed.at),
  "Developed as": ({ developed }) => step(developed?.n),
  Profile: ({ developed }) => developed?.profile,
  Mix: ({ developed }) => developed?.mix,
  "Development (s)": ({ developed }) => figure(developed?.seconds),
  "Temperature (°C)": ({ developed }) => developed?.celsius && Number(developed.celsius.toFixed(2)),
};

/** The whole notebook, oldest first. */
export function sheetsCsv(sheets) {
  const cells = Object.values(COLUMNS);
  const data = [...sheets].sort((a, b) => a.notedAt - b.notedAt).map((sheet) => cells.map((cellOf) => cellOf(sheet)));
  return BYTE_ORDER_MARK + unparse({ fields: Object.keys(COLUMNS), data }, { escapeFormulae: MISREAD });
}
