import { AppState } from "react-native";
import { createCaptureQueue } from "#capture/captureQueue";
import { isAway } from "#utils/isAway";
import { useOnDemand } from "./useOnDemand";
import { useDevices, useServices, useSlice } from "./useServices";

/** All that device/cameraKit.js exports. Null while it loads, so never inside CameraAccess. */
export const useCameraKit = () => useOnDemand(useDevices().cameraKit);

async function whenInFront() {
  if (!isAway()) return;
  let subscription;
  await new Promise((resolve) => {
    subscription = AppState.addEventListener("change", (state) => state === "active" && resolve());
  });
  subscription.remove();
}

const QUEUES = new WeakMap();

function queueOf(services, kit) {
  const { saved, devices, toasts } = services;
  const app = { saved, clock: devices.clock, notify: toasts.getState().notify, whenInFront };
  if (!QUEUES.has(services)) QUEUES.set(services, createCaptureQueue(kit, app));
  return QUEUES.get(services);
}

/** Deals with the photos that an earlier launch left, with no camera screen open. */
export async function finishLeftPhotos(services) {
  const { caughtUp, tray } = queueOf(services, await services.devices.cameraKit.load());
  await caughtUp;
  tray.remind();
}

/** The launch's one queue, which goes on saving after a camera screen has closed. */
export const useCaptureQueue = () => queueOf(useServices(), useCameraKit());

export const useCaptureStatus = (selector) => useSlice(useCaptureQueue().status, selector);

/** Whether any press still needs the camera. */
export const useShooting = () => useCaptureStatus(({ untaken }) => untaken.length > 0);
