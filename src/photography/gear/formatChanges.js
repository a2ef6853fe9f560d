import { addRecords, editRecord, editSettings, fillRecords, leave, removeRecord, together } from "#utils/changes";
import { choiceOf } from "./gates";

// The widest image that each film takes.
const SMALL_FILM_MM = 35;
const ROLL_FILM_MM = 62;

const RECENT_GATES = 4;
const FORGOTTEN_LENS = { gate: null, focal: null, lensId: null };

function formatFields({ name, sides }) {
  const heightMm = Math.min(...sides);
  const group = heightMm <= SMALL_FILM_MM ? "35mm" : heightMm <= ROLL_FILM_MM ? "medium" : "large";
  return { name, widthMm: Math.max(...sides), heightMm, group };
}

export const addCustomFormat = (id, format) =>
  addRecords("customFormats", { id, ...formatFields(format), createdAt: new Date().toISOString() });

export const editCustomFormat = (id, format) => editRecord("customFormats", id, formatFields(format));

/** `heir` is the gate that takes over the format's sets, and its place as the default. An unused format needs none. */
export const removeCustomFormat = (id, heir) =>
  together(
    removeRecord("customFormats", id),
    fillRecords("lensSets", ({ formatId }) => formatId === id && choiceOf(heir)),
    editSettings(({ defaultFormatId }) => (defaultFormatId === id ? { defaultFormatId: heir.formatId } : {})),
    leave("conversion", ({ gate }) => (gate?.formatId === id ? FORGOTTEN_LENS : {})),
  );

// The remembered choices go too, or the new default would never be seen.
export const chooseDefaultFormat = (formatId) =>
  together(
    editSettings({ defaultFormatId: formatId, lastLensSetId: null }),
    leave("conversion", FORGOTTEN_LENS),
    leave("viewfinder", { framing: null }),
  );

export const noteRecentGate = (gate) =>
  leave("gear", ({ recentGates }) => {
    const others = recentGates.filter(
      ({ formatId, cameraId }) => formatId !== gate.formatId || cameraId !== gate.cameraId,
    );
    return { recentGates: [choiceOf(gate), ...others].slice(0, RECENT_GATES) };
  });
