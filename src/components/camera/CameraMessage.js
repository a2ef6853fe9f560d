import { ScrollView, View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import IconWell from "#components/IconWell";
import ThemedText from "#components/ThemedText";

/** Stands where the picture would be. `children` are the ways forward. */
export default function CameraMessage({ title, message, children }) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-6">
      <IconWell size={64}>
        <GlyphIcon name="camera-outline" tone="accent" size={30} />
      </IconWell>
      <ThemedText variant="title" role="heading" className="pt-2 text-center text-white">
        {title}
      </ThemedText>
      <ThemedText className="max-w-80 text-center text-night-muted">{message}</ThemedText>
      <View className="w-full max-w-80 flex-row gap-2 pt-3">{children}</View>
    </ScrollView>
  );
}
