import { View } from "react-native";
import { usePalette } from "#hooks/usePalette";
import { onDemand } from "#utils/onDemand";
import { deferred } from "./deferred";

const Ionicons = deferred(onDemand(() => import("@expo/vector-icons/Ionicons")));

/** An Ionicon in a palette colour (`tone`), or in a fixed `colour`. Its box holds its place while the font loads. */
export default function GlyphIcon({ name, size = 20, tone = "ink", colour }) {
  const palette = usePalette();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colour ?? palette[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
