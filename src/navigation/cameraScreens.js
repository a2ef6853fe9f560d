// One import() for all of them: on web, a library that two lazy chunks share is moved into start-up.
export { finishLeftPhotos } from "#hooks/useCaptureQueue";
export { default as Calibration } from "#screens/calibration/CalibrationScreen";
export { default as Negative } from "#screens/negative/NegativeScreen";
export { default as Viewfinder } from "#screens/viewfinder/ViewfinderScreen";
