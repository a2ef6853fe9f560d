import { createCaptureQueue } from "#capture/captureQueue";
import { useOnDemand } from "./useOnDemand";
import { useDevices, useNotify, useServices, useSlice } from "./useServices";

/** { CameraFeed, cameraPermission, photos, gallery, location }. Null while it loads, so never inside CameraAccess. */
export const useCameraKit = () => useOnDemand(useDevices().cameraKit);

const QUEUES = new WeakMap();

function queueOf(services, kit, notify) {
  if (!QUEUES.has(services)) QUEUES.set(services, createCaptureQueue(kit, notify));
  return QUEUES.get(services);
}

/** The launch's one queue, which goes on saving after a camera screen has closed. */
export const useCaptureQueue = () => queueOf(useServices(), useCameraKit(), useNotify());

export const useCaptureStatus = (selector) => useSlice(useCaptureQueue().status, selector);

/** Whether any press still needs the camera. */
export const useShooting = () => useCaptureStatus(({ untaken }) => untaken.length > 0);
