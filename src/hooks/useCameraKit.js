import { useOnDemand } from "./useOnDemand";
import { useDevices } from "./useServices";

/** { CameraFeed, cameraPermission, photos, gallery, location }. Null while it loads, so never inside CameraAccess. */
export const useCameraKit = () => useOnDemand(useDevices().cameraKit);
