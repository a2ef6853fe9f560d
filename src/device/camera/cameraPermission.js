import { Camera } from "expo-camera";
import { askOnlyIfNeeded } from "../askOnlyIfNeeded";

export const cameraPermission = {
  check: Camera.getCameraPermissionsAsync,
  ask: () => askOnlyIfNeeded(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
};
