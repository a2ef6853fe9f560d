import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { joinClasses } from "#utils/joinClasses";

const TONES = { warning: "text-night-warning", accent: "text-night-accent", ink: "text-white" };

/** A short note over the picture. With `onPress` it is a button. */
export default function CameraHint({ title, detail, icon = "warning", tone = "warning", testID, onPress, ...button }) {
  useAnnouncement(onPress ? null : title);
  const pill = (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-card border border-white/20 bg-black/85 px-3 py-1.5">
      {icon ? <GlyphIcon name={icon} tone={tone} size={16} /> : null}
      <View className="shrink">
        <ThemedText
          tabular
          testID={testID}
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className={joinClasses("font-bold", TONES[tone])}
        >
          {title}
        </ThemedText>
        {detail ? (
          <ThemedText maxFontSizeMultiplier={1.3} className="text-2xs text-white">
            {detail}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
  return onPress ? (
    <Touchable label={title} className="max-w-full justify-center" onPress={onPress} {...button}>
      {pill}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" className="max-w-full py-1" style={{ pointerEvents: "none" }}>
      {pill}
    </View>
  );
}
