import { entryInAddress } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";
import { leave, leftIn, removeRecord, together } from "#utils/changes";
import { usualMeasure } from "./bellows";
import { EXPOSURE_FIELDS } from "./records";

// Bellows and Reciprocity each keep the exposure that they last showed, so that neither takes up the other's unasked.
// While one has been opened from the other, they share it: every edit is written to both.

const EXPOSURE_LIFE_MS = 30 * 60 * 1000;

export const OTHER_TOOL = { bellows: "reciprocity", reciprocity: "bellows" };

const MEASURES = ["extension", "added", "magnification", "subject"];

const isFilled = (entry) => Boolean(typeof entry === "string" ? entry.trim() : (entry.mm ?? entry.text?.trim()));

const hasAny = (exposure, names) => names.some((name) => isFilled(exposure[name]));

export const isBlank = (exposure) => !exposure.filterIds.length && !hasAny(exposure, ["time", "filter", ...MEASURES]);

/** An exposure lapses, so that the morning's filter cannot slip into the evening's. */
export const hasLapsed = ({ editedAt }, now) => Math.abs(now - editedAt) >= EXPOSURE_LIFE_MS;

const noLens = ({ focal }) => ({ lensId: null, focal: { unit: focal.unit } });

const noExtension = ({ extension, added, subject, image }) => ({
  measure: null,
  extension: { unit: extension.unit },
  added: { unit: added.unit },
  magnification: "",
  subject: { unit: subject.unit },
  image: { unit: image.unit },
});

/** The fields that start a new exposure. Bellows keeps its lens, and Reciprocity its film. */
export const newExposure = (tool, exposure) => ({
  time: "",
  carried: false,
  filter: "",
  filterIds: [],
  ...noExtension(exposure),
  ...(tool === "reciprocity" && noLens(exposure)),
});

/** The fields that take one step of the working away. */
export function withoutStep(exposure, stepId) {
  if (stepId === "bellows") return { ...noExtension(exposure), ...noLens(exposure) };
  return stepId === "typed" ? { filter: "" } : { filterIds: exposure.filterIds.filter((id) => id !== stepId) };
}

export const withFilterSwitched = (exposure, id) =>
  exposure.filterIds.includes(id) ? withoutStep(exposure, id) : { filterIds: [...exposure.filterIds, id] };

/** The fields for a saved lens. It starts on its own measure, unless the user had chosen one that suits any lens. */
export function withLens(exposure, lens, lensBefore) {
  const chosen = ![null, "extension", usualMeasure(lensBefore)].includes(exposure.measure ?? null);
  const usual = usualMeasure(lens);
  return {
    lensId: lens.id,
    focal: { unit: lens.unit ?? "mm", mm: lens.focalMm },
    measure: chosen ? exposure.measure : isFilled(exposure[usual]) ? usual : null,
  };
}

const PARAMETERS = {
  bellows: ["time", "filter", "focal", "extension", "added", "magnification"],
  reciprocity: ["time", "filter", "film", "profile"],
};

/** The fields that a tool opens with. An address that gives any figure starts a new exposure. */
export function openingFields(tool, left, params, now) {
  const given = PARAMETERS[tool].filter((name) => params?.[name] != null);
  if (!given.length) return hasLapsed(left, now) ? newExposure(tool, left) : {};

  const fields = { ...newExposure(tool, left), editedAt: now };
  for (const name of given.filter((parameter) => parameter in EXPOSURE_FIELDS)) {
    const text = paramText(params[name]);
    fields[name] = typeof left[name] === "string" ? text : entryInAddress(text, left[name].unit);
    if (name === "time") fields.carried = params.from === "bellows";
    if (name === "filter") fields.filterUnit = "factor";
    if (MEASURES.includes(name)) fields.measure = name;
    // A remembered lens would bring its flange or its pupils to the address's figures.
    if (name === "focal" || MEASURES.includes(name)) fields.lensId = null;
  }
  return fields;
}

const shareFrom = (tool) => (state) => {
  const exposure = leftIn(state, tool);
  const names = hasAny(exposure, ["focal", ...MEASURES])
    ? Object.keys(EXPOSURE_FIELDS)
    : ["time", "filter", "filterIds", "editedAt", ...(exposure.filter ? ["filterUnit"] : [])];
  return leave(OTHER_TOOL[tool], (other) => ({
    ...newExposure(OTHER_TOOL[tool], other),
    ...Object.fromEntries(names.map((name) => [name, exposure[name]])),
  }))(state);
};

/** Edits a tool's exposure at the time `now`. `edit` is the fields to replace, or a function from the exposure to them. */
export function editExposure(tool, edit, { now, shared }) {
  const own = leave(tool, (left) => {
    const exposure = hasLapsed(left, now) ? { ...left, ...newExposure(tool, left) } : left;
    return { ...exposure, ...(typeof edit === "function" ? edit(exposure) : edit), editedAt: now };
  });
  return shared ? together(own, shareFrom(tool)) : own;
}

/** Brings back an exposure that has lapsed on screen. */
export const reviveExposure = (tool, when) =>
  together(leave(tool, { editedAt: when.now }), editExposure(tool, {}, when));

export const removeFilter = (id) =>
  together(
    removeRecord("filters", id),
    ...Object.keys(OTHER_TOOL).map((tool) => leave(tool, (exposure) => withoutStep(exposure, id))),
  );
