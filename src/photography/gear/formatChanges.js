import { addRecords, editRecord, editSettings, removeRecord, together } from "#utils/changes";
import { choiceOf } from "./gates";

// The widest image that each film takes.
const SMALL_FILM_MM = 35;
const ROLL_FILM_MM = 62;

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
  together(removeRecord("customFormats", id), ({ lensSets, settings }) => ({
    lensSets: lensSets.map((set) => (set.formatId === id ? { ...set, ...choiceOf(heir) } : set)),
    settings: {
      ...settings,
      defaultFormatId: settings.defaultFormatId === id ? heir.formatId : settings.defaultFormatId,
      lastConversion: settings.lastConversion?.formatId === id ? null : settings.lastConversion,
    },
  }));

// The remembered choices go too, or the new default would never be seen.
export const chooseDefaultFormat = (formatId) =>
  editSettings({ defaultFormatId: formatId, lastConversion: null, lastFraming: null, lastLensSetId: null });

const RECENT_GATES = 4;

export const noteRecentGate = (gate) => (state) => {
  const others = state.settings.recentGates.filter(
    ({ formatId, cameraId }) => formatId !== gate.formatId || cameraId !== gate.cameraId,
  );
  return editSettings({ recentGates: [choiceOf(gate), ...others].slice(0, RECENT_GATES) })(state);
};
