import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ThemedText from "#components/ThemedText";
import { PaletteContext } from "#hooks/usePalette";
import { PALETTES } from "#theme/tokens";

/** The black page under a camera, in either appearance. Its `title` is only for screen readers. */
export default function CameraPage({ title, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View
      role="main"
      className="flex-1 justify-end overflow-hidden bg-black"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {focused && <StatusBar style="light" />}
      {title ? (
        <ThemedText role="heading" className="absolute h-px w-px overflow-hidden text-white" style={{ top }}>
          {title}
        </ThemedText>
      ) : null}
      <PaletteContext value={PALETTES.dark}>{children}</PaletteContext>
      {/* Keeps the status bar readable over a picture that runs beneath it. */}
      <View className="absolute left-0 right-0 top-0 bg-black/60" style={{ height: top }} />
    </View>
  );
}
