import { createCaptureQueue } from "../capture/captureQueue";
import { useCameraKit } from "./useCameraKit";
import { useNotify, useServices } from "./useServices";

const QUEUES = new WeakMap();

function queueOf(services, kit, notify) {
  if (!QUEUES.has(services)) QUEUES.set(services, createCaptureQueue(kit, notify));
  return QUEUES.get(services);
}

/** The launch's one queue, which goes on saving after a camera screen has closed. */
export const useCaptureQueue = () => queueOf(useServices(), useCameraKit(), useNotify());

export function useCaptureStatus(selector) {
  const { status: useStatus } = useCaptureQueue();
  return useStatus(selector);
}

/** Whether any press still needs the camera. */
export const useShooting = () => useCaptureStatus(({ unshot }) => unshot.length > 0);
