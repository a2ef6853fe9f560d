import { memo } from "react";
import { View } from "react-native";
import IconButton from "../IconButton";
import { levelled } from "./levelled";

export default memo(function DockIcon({ turns, ...button }) {
  return (
    <View style={levelled(turns)}>
      <IconButton className="h-14 w-14 bg-night-card" {...button} />
    </View>
  );
});
