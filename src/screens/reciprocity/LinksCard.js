import { useNavigation } from "@react-navigation/native";
import Card from "#components/Card";
import IconWell from "#components/IconWell";
import ListRow from "#components/ListRow";
import ToolIcon from "#components/ToolIcon";

function ToolWell({ icon, tone }) {
  return (
    <IconWell tone={tone} size={44}>
      <ToolIcon name={icon} tone={tone} size={24} />
    </IconWell>
  );
}

function ToolLink({ route, time, icon, tone, ...row }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...row}
      leading={<ToolWell icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(route, time && { time })}
    />
  );
}

/** A time that has its `bellowsCounted` is not offered to Bellows, which would count them twice. */
export default function LinksCard({ time, bellowsCounted }) {
  return (
    <Card>
      <ToolLink
        route="FilmProfiles"
        icon="reciprocity"
        tone="red"
        title="Film Profiles"
        subtitle="Add, edit or delete films"
      />
      {!bellowsCounted && (
        <ToolLink
          route="Bellows"
          time={time}
          icon="bellows"
          tone="amber"
          title="Bellows or a filter?"
          subtitle="Add them to this time first"
        />
      )}
    </Card>
  );
}
