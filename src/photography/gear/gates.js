import { paramText } from "#utils/addressParams";
import { CAMERAS } from "./cameras";
import { FORMATS } from "./formats";

// From 6×12 up, roll film is shot through large-format lenses.
const PANORAMIC_FROM_MM = 112;

const takesViewLenses = ({ group, sheet, widthMm, heightMm }) =>
  group === "large" || group === "back" || Boolean(sheet) || Math.max(widthMm, heightMm) >= PANORAMIC_FROM_MM;

/**
 * A gate is the image area behind a lens: a format's, or a camera's own where it differs. Its width is the long side.
 * Returns null for a format that does not exist.
 */
export function gateOf({ formatId, cameraId }, customFormats = []) {
  const format = [...FORMATS, ...customFormats].find(({ id }) => id === formatId);
  if (!format) return null;
  const camera = CAMERAS.find((candidate) => candidate.id === cameraId && candidate.formatId === formatId);
  const sides = camera?.gateMm ?? [format.widthMm, format.heightMm];
  const widthMm = Math.max(...sides);
  return {
    formatId,
    cameraId: camera?.id,
    camera,
    name: camera?.name ?? format.name,
    formatName: format.name,
    // As said in a sentence: "150 mm on 4×5".
    shortName: FORMATS.includes(format) ? format.name.replace(/ (in|cm)$/, "") : format.name,
    group: format.group,
    widthMm,
    heightMm: Math.min(...sides),
    takesViewLenses: camera ? camera.kind === "view" : takesViewLenses(format),
  };
}

/** A set's own gate, then one for each back or mask. All have its camera and its `setId`. None if its format is lost. */
export function gatesOfSet(set, customFormats) {
  const own = gateOf(set, customFormats);
  if (!own) return [];
  const camera = set.ownCamera
    ? { name: own.name, kind: own.takesViewLenses ? "view" : "roll", ...own.camera, ...set.ownCamera }
    : own.camera;
  const backs = [...new Set(set.backs)].filter((formatId) => formatId !== set.formatId);
  return [own, ...backs.flatMap((formatId) => gateOf({ formatId }, customFormats) ?? [])].map((gate) => ({
    ...gate,
    camera,
    cameraId: own.cameraId,
    name: camera?.name ?? gate.name,
    takesViewLenses: own.takesViewLenses,
    setId: set.id,
  }));
}

/** The part of a gate that is stored. */
export const choiceOf = ({ formatId, cameraId }) => ({ formatId, cameraId });

/** The part of a gate that goes in an address. */
export const gateParams = ({ formatId, cameraId }) => ({ format: formatId, ...(cameraId && { camera: cameraId }) });

/** The format and camera that an address asks for, if any. */
export const choiceInAddress = (params) =>
  params?.format == null ? undefined : { formatId: paramText(params.format), cameraId: paramText(params.camera) };

export const UNKNOWN_FORMAT = "The link names a format that is not on this device. Choose one.";
