import Card from "#components/Card";
import ThemedText from "#components/ThemedText";
import appConfig from "../../../app.json";

export default function AboutCard() {
  return (
    <Card
      title="About Swingback"
      aside={<ThemedText variant="caption">Version {appConfig.expo.version}</ThemedText>}
      className="gap-2"
    >
      <ThemedText>Everything stays on this device. There is no account, and it all works offline.</ThemedText>
      <ThemedText variant="caption">
        Lens names come from ewalfish/gearbook-explorer and isamu/lens-database, and roll-film backs from
        jslabovitz/photo-utils (all MIT). Most image circles are from Michael Gudzinowicz’s table for
        largeformatphotography.info and from Schneider’s figures in rogerhyam/blog. Film figures come chiefly through
        sangwookhan/photography-timer (Apache-2.0), with some from gray-card/hypo (CC BY-SA 4.0).
      </ThemedText>
    </Card>
  );
}
