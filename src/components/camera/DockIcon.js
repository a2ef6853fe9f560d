import { View } from "react-native";
import IconButton from "#components/IconButton";
import { uprightStyle } from "./UprightLayer";

export default function DockIcon({ turns, ...button }) {
  return (
    <View style={uprightStyle(turns)}>
      <IconButton className="h-14 w-14 bg-night-card" {...button} />
    </View>
  );
}
