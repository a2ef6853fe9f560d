import { useEffect } from "react";
import { clock } from "./src/device/clock";
import { files } from "./src/device/files";
import { haptics } from "./src/device/haptics";
import { installation } from "./src/device/installation";
import { phoneKind } from "./src/device/phoneKind";
import { storage } from "./src/device/storage";
import AppShell from "./src/navigation/AppShell";
import { CAMERA_SCREENS, LATER_SCREENS } from "./src/navigation/routes";
import { onDemand } from "./src/utils/onDemand";

const DEVICES = {
  storage,
  clock,
  files,
  phoneKind,
  haptics,
  installation,
  cameraKit: onDemand(() => import("./src/device/cameraKit")),
  timerKit: onDemand(() => import("./src/device/timerKit")),
};

// After the first screen is drawn, and before a finger can reach it.
const LOAD_AHEAD_MS = 300;

// What fails here is tried again when its screen opens.
const loadAhead = () =>
  Promise.allSettled([LATER_SCREENS, CAMERA_SCREENS, DEVICES.cameraKit].map(({ load }) => load()));

export default function App() {
  useEffect(() => void setTimeout(loadAhead, LOAD_AHEAD_MS), []);
  return <AppShell devices={DEVICES} />;
}
