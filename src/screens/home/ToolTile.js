import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import IconWell from "#components/IconWell";
import ThemedText from "#components/ThemedText";
import ToolIcon from "#components/ToolIcon";
import Touchable from "#components/Touchable";
import { CARD_SHADOW } from "#theme/tokens";
import { joinClasses } from "#utils/joinClasses";

/** A half-width tile, or a `wide` row. The `lead` tool is drawn larger. */
export default function ToolTile({ route, title, subtitle, icon, tone, wide, lead }) {
  const navigation = useNavigation();
  return (
    <Touchable
      className={joinClasses(
        "gap-3 rounded-card bg-card p-4",
        wide ? "w-full flex-row items-center" : "grow basis-2/5",
      )}
      style={CARD_SHADOW}
      onPress={() => navigation.navigate(route)}
    >
      <IconWell tone={tone} size={lead ? 64 : 48}>
        <ToolIcon name={icon} tone={tone} size={lead ? 34 : 26} />
      </IconWell>
      <View className={joinClasses("gap-0.5", wide && "flex-1")}>
        <ThemedText variant="heading" className={lead && "text-lg"}>
          {title}
        </ThemedText>
        <ThemedText variant="caption">{subtitle}</ThemedText>
      </View>
      {wide && <GlyphIcon name="chevron-forward" tone="accent" size={18} />}
    </Touchable>
  );
}
