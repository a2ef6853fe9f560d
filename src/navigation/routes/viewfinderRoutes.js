import { cameraRoute } from "./cameraRoute";

export const VIEWFINDER_ROUTES = [
  cameraRoute("Viewfinder", "viewfinder", "Viewfinder"),
  cameraRoute("Calibration", "calibration", "Calibration"),
];
