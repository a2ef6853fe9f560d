import { useEffect, useState } from "react";
import { AppState, Linking, Platform } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import Notice from "#components/Notice";
import SwitchRow from "#components/SwitchRow";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useSetting } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";

const REFUSED = {
  title: "Location access is off",
  until: Platform.OS === "web" ? "you allow it for this site, in the browser’s settings" : "you allow it",
};
const SWITCHED_OFF = { title: "This phone’s location is off", until: "you switch it on in the phone’s settings" };
const NO_ANSWER = { title: "Location did not answer", until: "it does", remedy: "ask" };

/** What keeps photos from having a place, or null, after the location's "check" or "ask". */
async function obstacleAfter(step, cameraKit) {
  try {
    const { location } = await cameraKit.load();
    const { status, canAskAgain } = await location[step]();
    if (!(await location.isSwitchedOn())) return SWITCHED_OFF;
    return status === "denied" ? { ...REFUSED, remedy: canAskAgain ? "ask" : "settings" } : null;
  } catch {
    return NO_ANSWER;
  }
}

/** The switch is the user's wish, so it stays on whatever the system answers. */
export default function GeotaggingCard() {
  const { cameraKit } = useDevices();
  const [geotag, setGeotag] = useSetting("geotag");
  const [found, setFound] = useState(null);
  const obstacle = geotag ? found : null;
  const ask = () => obstacleAfter("ask", cameraKit).then(setFound);
  useAnnouncement(obstacle?.title);

  useEffect(() => {
    if (!geotag) return undefined;
    const check = () => obstacleAfter("check", cameraKit).then(setFound);
    const subscription = AppState.addEventListener("change", (state) => state === "active" && check());
    check();
    return () => subscription.remove();
  }, [geotag, cameraKit]);

  function choose(on) {
    setGeotag(on);
    setFound(null);
    if (on) ask();
  }

  return (
    <Card title="Photos">
      <SwitchRow title="Geotagging" subtitle="Write where you stood into each photo" value={geotag} onChange={choose} />
      {obstacle && (
        <Notice tone="warning" title={obstacle.title}>
          {`Photos are saved without a place until ${obstacle.until}.`}
        </Notice>
      )}
      {obstacle?.remedy === "ask" && <Button variant="tinted" title="Ask again" onPress={ask} />}
      {obstacle?.remedy === "settings" && (
        <Button variant="tinted" title="Open settings" onPress={() => Linking.openSettings()} />
      )}
    </Card>
  );
}
