import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import ToolIcon from "#components/ToolIcon";
import Touchable from "#components/Touchable";
import { useSetContents } from "#hooks/useLensSets";
import { useSaved } from "#hooks/useSaved";
import { lensCountText } from "#photography/gear/words";
import { isWaiting, pieceOf } from "#photography/sheets/records";
import { CARD_SHADOW } from "#theme/tokens";
import { joinClasses } from "#utils/joinClasses";
import { countText } from "#utils/numbers";

/** Lower and plainer than a tool's tile. */
function Shortcut({ route, title, subtitle, icon, wide }) {
  const navigation = useNavigation();
  return (
    <Touchable
      className={joinClasses("gap-0.5 rounded-card bg-card py-4 pl-4 pr-2", wide ? "w-full" : "grow basis-2/5")}
      style={CARD_SHADOW}
      onPress={() => navigation.navigate(route)}
    >
      <View className="flex-row items-center gap-1.5">
        <ToolIcon name={icon} tone="muted" size={20} />
        <ThemedText variant="heading" className="shrink">
          {title}
        </ThemedText>
      </View>
      <ThemedText variant="caption">{subtitle}</ThemedText>
    </Touchable>
  );
}

function setsText(sets) {
  const lensCount = sets.reduce((count, { lenses }) => count + lenses.length, 0);
  return sets.length ? `${countText(sets.length, "set")}, ${lensCountText(lensCount)}` : "What you carry";
}

function sheetsText(sheets) {
  const waiting = new Set(sheets.filter(isWaiting).map(pieceOf)).size;
  if (waiting) return `${waiting} to develop`;
  return sheets.length ? "All developed" : "What you exposed";
}

export default function OwnThings({ wide }) {
  const sets = useSetContents();
  const sheets = useSaved((state) => state.sheets);
  return (
    <>
      <Shortcut wide={wide} route="LensSets" title="Lens Sets" subtitle={setsText(sets)} icon="lenses" />
      <Shortcut wide={wide} route="Sheets" title="Sheets" subtitle={sheetsText(sheets)} icon="sheets" />
    </>
  );
}
