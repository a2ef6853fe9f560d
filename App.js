import { haptics } from "./src/device/haptics";
import { storage } from "./src/device/storage";
import AppShell from "./src/navigation/AppShell";
import { onDemand } from "./src/utils/onDemand";

const DEVICES = { storage, haptics, cameraKit: onDemand(() => import("./src/device/cameraKit")) };

export default function App() {
  return <AppShell devices={DEVICES} />;
}
