import { View } from "react-native";
import { usePalette } from "#hooks/usePalette";
import { RADII, withOpacity } from "#theme/tokens";

export default function IconWell({ tone = "accent", size = 48, round, children }) {
  const colour = usePalette()[tone];
  return (
    <View
      aria-hidden
      className="items-center justify-center border"
      style={{
        width: size,
        height: size,
        borderRadius: round ? size / 2 : RADII.well,
        backgroundColor: withOpacity(colour, 0.12),
        borderColor: withOpacity(colour, 0.19),
      }}
    >
      {children}
    </View>
  );
}
