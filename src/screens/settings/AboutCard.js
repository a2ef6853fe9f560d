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
        Lens names and focal lengths come from ewalfish/gearbook-explorer and isamu/lens-database (both MIT), and most
        reciprocity tables through sangwookhan/photography-timer (Apache-2.0).
      </ThemedText>
    </Card>
  );
}
