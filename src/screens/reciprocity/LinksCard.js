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

/** There is no `onBellows` with no exposure to take there, or where they are counted already. */
export default function LinksCard({ onBellows }) {
  const navigation = useNavigation();
  return (
    <Card>
      {onBellows && (
        <ListRow
          title="Bellows or a filter?"
          subtitle="Take this exposure to Bellows"
          leading={<ToolWell icon="bellows" tone="amber" />}
          onPress={onBellows}
        />
      )}
      <ListRow
        title="Film Profiles"
        subtitle="Add, edit or delete films"
        leading={<ToolWell icon="reciprocity" tone="red" />}
        onPress={() => navigation.navigate("FilmProfiles")}
      />
    </Card>
  );
}
