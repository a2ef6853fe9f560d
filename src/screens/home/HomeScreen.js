import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "#components/IconButton";
import StorageNotice from "#components/StorageNotice";
import ThemedText from "#components/ThemedText";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { useTwoColumns } from "#hooks/useTwoColumns";
import ConversionTile from "./ConversionTile";
import OwnThings from "./OwnThings";
import { TOOLS } from "./tools";
import ToolTile from "./ToolTile";

export default function HomeScreen({ navigation }) {
  const { top } = useSafeAreaInsets();
  const wide = !useTwoColumns();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top }}>
      <ScrollView {...usePageScrolling()}>
        <View className="flex-row items-center gap-3 pb-3.5 pt-4">
          <View className="flex-1">
            <ThemedText role="heading" maxFontSizeMultiplier={1.3} className="text-3xl font-black">
              Swingback
            </ThemedText>
            <ThemedText variant="caption">Field and darkroom tools for film</ThemedText>
          </View>
          <IconButton
            icon="options-outline"
            label="Settings"
            className="bg-card"
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <StorageNotice />
          <ConversionTile />
          {TOOLS.map((tool) => (
            <ToolTile key={tool.route} {...tool} wide={wide} />
          ))}
          <OwnThings wide={wide} />
        </View>
      </ScrollView>
    </View>
  );
}
