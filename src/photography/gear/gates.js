import { paramText } from "#utils/addressParams";
import { byId } from "#utils/changes";
import { CAMERAS } from "./cameras";
import { FORMATS } from "./formats";

const FORMATS_BY_ID = byId(FORMATS);
const CAMERAS_BY_ID = byId(CAMERAS);

// From 6×12 up, roll film is shot through large-format lenses.
const PANORAMIC_FROM_MM = 112;

const takesViewLenses = ({ group, sheet, widthMm, heightMm }) =>
  group === "large" || group === "back" || Boolean(sheet) || Math.max(widthMm, heightMm) >= PANORAMIC_FROM_MM;

/**
 * A gate is the image area behind a lens: a format's, or a camera's own where it differs. Its width is the long side.
 * Returns null for a format that does not exist.
 */
export function gateOf({ formatId, cameraId }, customFormats = []) {
  const format = FORMATS_BY_ID.get(formatId) ?? customFormats.find(({ id }) => id === formatId);
  if (!format) return null;
  const listed = CAMERAS_BY_ID.get(cameraId);
  const camera = listed?.formatId === formatId ? listed : undefined;
  const sides = camera?.gateMm ?? [format.widthMm, format.heightMm];
  const widthMm = Math.max(...sides);
  return {
    formatId,
    cameraId: camera?.id,
    camera,
    name: camera?.name ?? format.name,
    formatName: format.name,
    // As said in a sentence: "150 mm on 4×5".
    shortName: FORMATS_BY_ID.has(formatId) ? format.name.replace(/ (in|cm)$/, "") : format.name,
    group: format.group,
    widthMm,
    heightMm: Math.min(...sides),
    takesViewLenses: camera ? camera.kind === "view" : takesViewLenses(format),
  };
}

/**
 * A set's own gate, then one for each back or mask. All have its camera, its `ownFormatId` and its `setId`.
 * None if its format is lost.
 */
export function gatesOfSet(set, customFormats) {
  const own = gateOf(set, customFormats);
  if (!own) return [];
  const { ownCamera } = set;
  const onBellows = own.takesViewLenses || Boolean(!own.camera && (ownCamera?.minDrawMm || ownCamera?.maxDrawMm));
  const camera = ownCamera
    ? { name: own.name, kind: onBellows ? "view" : "roll", formatId: own.formatId, ...own.camera, ...ownCamera }
    : own.camera;
  const backs = [...new Set(set.backs)].filter((formatId) => formatId !== set.formatId);
  return [own, ...backs.flatMap((formatId) => gateOf({ formatId }, customFormats) ?? [])].map((gate) => ({
    ...gate,
    camera,
    cameraId: own.cameraId,
    name: camera?.name ?? gate.name,
    takesViewLenses: onBellows,
    ownFormatId: own.formatId,
    setId: set.id,
  }));
}

// Holders for one camera differ a little: on 4×5, a Polaroid 550 shows 126 mm where sheet film shows 120.
const HOLDER_SLACK = 1.05;

/** Whether a gate is small enough to be a back or a mask on a camera of this format. */
export function fitsAsBack(back, formatId, customFormats) {
  const { widthMm, heightMm } = gateOf({ formatId }, customFormats) ?? back;
  return back.widthMm <= widthMm * HOLDER_SLACK && back.heightMm <= heightMm * HOLDER_SLACK;
}

/** The gates of a set's backs that are too large for its format. */
export const oversizeBacks = (set, customFormats) =>
  gatesOfSet(set, customFormats)
    .slice(1)
    .filter((back) => !fitsAsBack(back, set.formatId, customFormats));

/** A set's `backs`, less any that is too large for its format or has become that format. */
export function fittingBacks(set, customFormats) {
  const gone = [set, ...oversizeBacks(set, customFormats)].map(({ formatId }) => formatId);
  return set.backs?.filter((formatId) => !gone.includes(formatId));
}

/** The part of a gate that is stored. */
export const choiceOf = ({ formatId, cameraId }) => ({ formatId, cameraId });

/** The part of a gate that goes in an address. */
export const gateParams = ({ formatId, cameraId }) => ({ format: formatId, ...(cameraId && { camera: cameraId }) });

/** The format and camera that an address asks for, if any. */
export const choiceInAddress = (params) =>
  params?.format == null ? undefined : { formatId: paramText(params.format), cameraId: paramText(params.camera) };

export const UNKNOWN_FORMAT = "The link names a format that is not on this device. Choose one.";
