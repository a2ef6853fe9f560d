import { useSyncExternalStore } from "react";
import Card from "#components/Card";
import ListRow from "#components/ListRow";
import { useDevices } from "#hooks/useServices";

const HOW = {
  prompt: "It opens from your Home Screen, with no network",
  share: "Tap Share, then Add to Home Screen. That copy starts empty, so back up here and restore there.",
  menu: "Choose Install or Add to Home Screen in the browser’s menu",
};

export default function InstallRow() {
  const { installation } = useDevices();
  const offer = useSyncExternalStore(installation.subscribe, installation.offer);
  if (!offer) return null;
  const button = offer === "prompt" && { icon: "download-outline", onPress: installation.prompt };
  return (
    <Card className="py-3">
      <ListRow title="Install Swingback" subtitle={HOW[offer]} {...button} />
    </Card>
  );
}
