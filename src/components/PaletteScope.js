import { vars } from "nativewind";
import { View } from "react-native";
import { PaletteContext } from "#hooks/usePalette";
import { colourVariables } from "#theme/tokens";

/** Draws its children, classes and all, in a `palette` other than the system's. With none it changes nothing. */
export default function PaletteScope({ palette, children }) {
  if (!palette) return children;
  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={vars(colourVariables(palette))}>
        {children}
      </View>
    </PaletteContext>
  );
}
