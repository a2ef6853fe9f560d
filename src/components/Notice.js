import { View } from "react-native";
import { joinClasses } from "#utils/joinClasses";
import GlyphIcon from "./GlyphIcon";
import ThemedText from "./ThemedText";

const TONES = {
  info: { box: "bg-info-tint", text: "text-info", icon: "information-circle" },
  good: { box: "bg-good-tint", text: "text-good", icon: "checkmark-circle" },
  warning: { box: "bg-warning-tint", text: "text-warning", icon: "warning" },
  error: { box: "bg-error-tint", text: "text-error", icon: "alert-circle" },
};

export default function Notice({ tone = "info", title, children }) {
  const { box, text, icon } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      className={joinClasses("flex-row gap-2.5 rounded-field p-3", box)}
    >
      <GlyphIcon name={icon} tone={tone} />
      <View className="flex-1 justify-center gap-0.5">
        {title ? (
          <ThemedText variant="label" className={joinClasses("font-bold", text)}>
            {title}
          </ThemedText>
        ) : null}
        {children ? (
          <ThemedText variant="caption" className={text}>
            {children}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}
