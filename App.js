import { clock } from "./src/device/clock";
import { files } from "./src/device/files";
import { haptics } from "./src/device/haptics";
import { installation } from "./src/device/installation";
import { phoneKind } from "./src/device/phoneKind";
import { storage } from "./src/device/storage";
import AppShell from "./src/navigation/AppShell";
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

export default function App() {
  return <AppShell devices={DEVICES} />;
}
