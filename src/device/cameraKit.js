// Every device that a camera screen needs, behind one import() that keeps them all out of start-up.
export { default as CameraFeed } from "./camera/CameraFeed";
export { cameraPermission } from "./camera/cameraPermission";
export { watchTilt } from "./camera/tilt";
export { gallery } from "./gallery";
export { location } from "./location";
export { photos } from "./photos";
export { shelf } from "./shelf";
