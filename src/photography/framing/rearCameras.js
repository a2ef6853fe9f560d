import { cameraField, fillOf } from "./fields";

// A rear camera is { id, equivalentMm }, and `assumed` when the phone did not report it. The device selects it by
// `lens` and `zoom`; `maxZoom` is there only where zoom is a known ratio. An optic is a camera at one zoom.

export const ASSUMED_MAIN = { id: "main", equivalentMm: 26, assumed: true };
export const ASSUMED_ULTRA_WIDE = { id: "ultraWide", equivalentMm: 13, assumed: true };

export const REAR_CAMERA_NAMES = { ultraWide: "Ultra-wide", main: "Main", telephoto: "Telephoto" };

/** The 35 mm equivalents that a phone's camera can have. */
export const CAMERA_EQUIVALENT_LIMITS = { min: 8, max: 400 };

/** A camera that has not opened by now is not going to. */
export const OPENING_LIMIT_MS = 8000;

export const JPEG_QUALITY = 0.95;

// Android's telephotos take over at one of these.
const ZOOM_STEPS = [2, 3, 4, 5, 7, 10];
// A zoom this close to the next camera would only delay the change to it.
const NEXT_CAMERA_GAP = 1.2;
// A longer optic takes over once the frame fills no more than this of it, and stays until the frame overflows.
const TAKE_OVER_FILL = 0.92;

export const isCameraLike = (equivalentMm) =>
  equivalentMm >= CAMERA_EQUIVALENT_LIMITS.min && equivalentMm <= CAMERA_EQUIVALENT_LIMITS.max;

/** Widest first. A calibration always wins, and `nominalMm` keeps what it replaced. */
export const withCalibrations = (cameras, calibrations) =>
  cameras
    .map((camera) => ({
      ...camera,
      nominalMm: camera.equivalentMm,
      ...(calibrations[camera.id] && { equivalentMm: calibrations[camera.id], assumed: false }),
    }))
    .sort((a, b) => a.equivalentMm - b.equivalentMm);

export const opticsOf = (cameras) =>
  cameras.flatMap((camera, index) => {
    const longestMm = (cameras[index + 1]?.equivalentMm ?? Infinity) / NEXT_CAMERA_GAP;
    const zoomed = ZOOM_STEPS.filter((zoom) => zoom <= camera.maxZoom)
      .map((zoom) => ({ ...camera, id: `${camera.id}×${zoom}`, zoom, equivalentMm: camera.equivalentMm * zoom }))
      .filter(({ equivalentMm }) => equivalentMm < longestMm);
    return [camera, ...zoomed];
  });

/** The longest optic that holds the whole of a film's field, or the widest when none does. */
export function opticFor(film, optics, aspect, currentId) {
  const current = optics.findIndex(({ id }) => id === currentId);
  const holds = ({ equivalentMm }, index) =>
    fillOf(film, cameraField(equivalentMm, aspect)) <= (index > current ? TAKE_OVER_FILL : 1);
  return optics.findLast(holds) ?? optics[0];
}
