import { editSettings } from "./changes";

export const calibrateCamera = (cameraId, equivalentMm) => (state) =>
  editSettings({ calibrations: { ...state.settings.calibrations, [cameraId]: equivalentMm } })(state);

export const forgetCalibration = (cameraId) => (state) =>
  editSettings({
    calibrations: Object.fromEntries(Object.entries(state.settings.calibrations).filter(([id]) => id !== cameraId)),
  })(state);
