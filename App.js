import { haptics } from "./src/device/haptics";
import { storage } from "./src/device/storage";
import AppShell from "./src/navigation/AppShell";

const DEVICES = { storage, haptics };

export default function App() {
  return <AppShell devices={DEVICES} />;
}
