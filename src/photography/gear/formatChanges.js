import { addRecords, editRecord, editSettings, fillRecords, leave, removeRecord, together } from "#utils/changes";
import { choiceOf, fittingBacks, oversizeBacks } from "./gates";
import { quotedNames } from "./words";

// The widest image that each film takes.
const SMALL_FILM_MM = 35;
const ROLL_FILM_MM = 62;

const RECENT_GATES = 4;
const FORGOTTEN_LENS = { gate: null, focal: null, lensId: null, lensTraits: null };

function formatFields({ name, sides }) {
  const heightMm = Math.min(...sides);
  const group = heightMm <= SMALL_FILM_MM ? "35mm" : heightMm <= ROLL_FILM_MM ? "medium" : "large";
  return { name, widthMm: Math.max(...sides), heightMm, group };
}

export const addCustomFormat = (id, format) =>
  addRecords("customFormats", { id, ...formatFields(format), createdAt: new Date().toISOString() });

const dropOversizeBacks = fillRecords(
  "lensSets",
  (set, { customFormats }) =>
    oversizeBacks(set, customFormats).length > 0 && { backs: fittingBacks(set, customFormats) },
);

/** What to tell the user of a change to a format that leaves backs too large for their cameras, if it does. */
export function droppedBacksText(change, state) {
  const { lensSets, customFormats } = change(state);
  const losers = lensSets.filter(
    (set, at) => oversizeBacks({ ...set, backs: state.lensSets[at].backs }, customFormats)[0],
  );
  return losers.length ? `A back no longer fits ${quotedNames(losers)}, and was taken off` : undefined;
}

export const editCustomFormat = (id, format) =>
  together(editRecord("customFormats", id, formatFields(format)), dropOversizeBacks);

/** `heir` is the gate that takes over the format's sets, and its place as the default. An unused format needs none. */
export const removeCustomFormat = (id, heir) =>
  together(
    removeRecord("customFormats", id),
    fillRecords("lensSets", ({ formatId }) => formatId === id && choiceOf(heir)),
    fillRecords("lensSets", ({ backs }) => backs?.includes(id) && { backs: backs.filter((back) => back !== id) }),
    dropOversizeBacks,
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
