import { View } from "react-native";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { usePalette } from "#hooks/usePalette";
import { CARD_SHADOW, withOpacity } from "#theme/tokens";
import { joinClasses } from "#utils/joinClasses";

/** The tinted card that holds a tool's Figures. `spoken` is the answer as a sentence, for VoiceOver. */
export default function ResultCard({ tone = "accent", spoken, className, children }) {
  const palette = usePalette();
  useAnnouncement(spoken);
  return (
    <View
      aria-live="polite"
      className={joinClasses(
        "flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1 rounded-card border px-4 py-3",
        className,
      )}
      style={{
        ...CARD_SHADOW,
        backgroundColor: palette[`${tone}-tint`],
        borderColor: withOpacity(palette[tone], 0.25),
      }}
    >
      {children}
    </View>
  );
}
