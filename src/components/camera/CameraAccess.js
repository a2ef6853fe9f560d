import { Linking, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useCameraKit } from "../../hooks/useCameraKit";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useNotify } from "../../hooks/useServices";
import CameraDock from "./CameraDock";
import CameraMessage from "./CameraMessage";
import CameraPage from "./CameraPage";
import DockButton from "./DockButton";

/** The root of every camera screen. Its children mount once the devices have loaded and the camera is allowed. */
export default function CameraAccess({ children }) {
  const notify = useNotify();
  const [answer, ask] = useCameraPermission(useCameraKit()?.cameraPermission);
  if (answer?.granted) return <GestureHandlerRootView>{children}</GestureHandlerRootView>;

  const openSettings = () =>
    Platform.OS === "web"
      ? notify("In a browser, allow the camera from the icon beside the address.")
      : Linking.openSettings();

  return (
    <CameraPage>
      {answer && (
        <CameraMessage
          title="Camera access is off"
          message="Allow Swingback to use the camera, then come back. What it sees stays on this device."
        >
          <DockButton lit title="Open settings" onPress={openSettings} />
          {answer.canAskAgain && <DockButton title="Ask again" onPress={ask} />}
        </CameraMessage>
      )}
      <CameraDock />
    </CameraPage>
  );
}
