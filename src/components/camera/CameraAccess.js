import { useState } from "react";
import { Linking, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useCameraPermission } from "#hooks/useCameraPermission";
import { useCameraKit } from "#hooks/useCaptureQueue";
import CameraDock from "./CameraDock";
import CameraFailure from "./CameraFailure";
import CameraMessage from "./CameraMessage";
import CameraPage from "./CameraPage";
import DockButton from "./DockButton";

const REFUSED = "Allow Swingback to use the camera, then come back. What it sees stays on this device.";
// A page cannot open its browser's settings.
const BROWSER_STEPS = [
  "iPhone: open Settings, Apps, Safari, Camera, and choose Ask or Allow.",
  "Android or a computer: open Site settings from the icon beside the address, or by holding the app’s icon, and allow the camera.",
].join("\n\n");

function Refusal({ canAskAgain, onAsk }) {
  const [explaining, setExplaining] = useState(false);
  const openSettings = () => (Platform.OS === "web" ? setExplaining(true) : Linking.openSettings());
  return (
    <CameraMessage title="Camera access is off" message={explaining ? BROWSER_STEPS : REFUSED}>
      {!explaining && <DockButton lit title="Open settings" onPress={openSettings} />}
      {canAskAgain && <DockButton lit={explaining} title="Ask again" onPress={onAsk} />}
    </CameraMessage>
  );
}

/** The root of every camera screen. Its children mount once the devices have loaded and the camera is allowed. */
export default function CameraAccess({ children }) {
  const [answer, ask] = useCameraPermission(useCameraKit()?.cameraPermission);
  if (answer?.granted) return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
  return (
    <CameraPage>
      {answer?.overdue && <CameraFailure onRetry={ask} />}
      {answer?.granted === false && <Refusal canAskAgain={answer.canAskAgain} onAsk={ask} />}
      <CameraDock />
    </CameraPage>
  );
}
