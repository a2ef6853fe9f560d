import { View } from "react-native";
import { CARD_SHADOW } from "#theme/tokens";
import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";

/** `aside` sits opposite the title. */
export default function Card({ title, aside, className, children }) {
  return (
    <View className={joinClasses("gap-3 rounded-card bg-card p-4", className)} style={CARD_SHADOW}>
      {title ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ThemedText variant="heading" role="heading" aria-level={2} className="shrink">
            {title}
          </ThemedText>
          {aside}
        </View>
      ) : null}
      {children}
    </View>
  );
}
