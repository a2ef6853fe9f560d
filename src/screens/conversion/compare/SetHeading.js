import { useNavigation } from "@react-navigation/native";
import ListRow from "#components/ListRow";
import SetIcon from "#components/SetIcon";
import { areaText } from "#photography/gear/words";

export default function SetHeading({ set: { id, name, gate, tone } }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      subtitle={gate ? `${gate.name} · ${areaText(gate)}` : "Choose a format to convert these"}
      leading={<SetIcon tone={tone} />}
      onPress={() => navigation.navigate("LensSet", { id })}
    />
  );
}
