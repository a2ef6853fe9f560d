import { View } from "react-native";
import Badges from "#components/Badges";
import CardSlice from "#components/CardSlice";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import ToolIcon from "#components/ToolIcon";
import Touchable from "#components/Touchable";
import { isRoll } from "#photography/sheets/sizes";
import { exposureLine, lineOf } from "#photography/sheets/words";
import { dayText } from "#utils/timeText";

const LONGEST_BADGE = 4;

function HolderBadge({ holder, roll }) {
  const icon = roll ? (
    <GlyphIcon name="film-outline" tone="teal" size={22} />
  ) : (
    <ToolIcon name="sheets" tone="teal" size={22} />
  );
  return (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-field bg-teal/10 px-1">
      {holder ? (
        <ThemedText variant="strong" maxFontSizeMultiplier={1.4} className="text-teal">
          {holder}
        </ThemedText>
      ) : (
        icon
      )}
    </View>
  );
}

export default function SheetRow({ sheet, last, onEdit }) {
  const { holder, note, advice, notedAt } = sheet;
  const badge = holder?.length <= LONGEST_BADGE ? holder : undefined;
  const detail = lineOf(!badge && holder, exposureLine(sheet)) || "Exposure not given";
  return (
    <CardSlice last={last}>
      <Touchable accessibilityHint="Edits it" className="flex-row items-center gap-3" onPress={() => onEdit(sheet)}>
        <HolderBadge holder={badge} roll={isRoll(sheet)} />
        <View className="flex-1">
          <ThemedText variant="strong" numberOfLines={2}>
            {note || dayText(notedAt)}
          </ThemedText>
          <ThemedText variant="caption">{detail}</ThemedText>
          {advice ? <Badges badges={[{ text: advice, tone: "plain" }]} /> : null}
        </View>
      </Touchable>
    </CardSlice>
  );
}
