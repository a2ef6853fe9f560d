import { View } from "react-native";
import { PAGE_COLUMN } from "#theme/tokens";

/** Page margins, centred and capped on tablets. */
export default function PageColumn({ style, ...props }) {
  return <View style={{ ...PAGE_COLUMN, ...style }} {...props} />;
}
