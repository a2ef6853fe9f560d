import { haptics } from "./src/device/haptics";
import { installation } from "./src/device/installation";
import { storage } from "./src/device/storage";
import AppShell from "./src/navigation/AppShell";
import { onDemand } from "./src/utils/onDemand";

const DEVICES = { storage, haptics, installation, cameraKit: onDemand(() => import("./src/device/cameraKit")) };

export default function App() {
  return <AppShell devices={DEVICES} />;
}
