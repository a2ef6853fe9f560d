import { Camera } from "expo-camera";
import { askOnlyIfNeeded } from "#device/askOnlyIfNeeded";

export const cameraPermission = {
  check: Camera.getCameraPermissionsAsync,
  ask: () => askOnlyIfNeeded(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
};
