import { View } from "react-native";
import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** An on or off setting. The whole row is the target, since the system's own switch is under 44 pt high. */
export default function SwitchRow({ title, subtitle, value, onChange }) {
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      haptic="light"
      className="flex-row items-center gap-3"
      onPress={() => onChange(!value)}
    >
      <View className="flex-1">
        <ThemedText variant="strong">{title}</ThemedText>
        <ThemedText variant="caption">{subtitle}</ThemedText>
      </View>
      <View
        className={joinClasses("w-[52px] rounded-full p-[3px]", value ? "items-end bg-accent" : "items-start bg-rim")}
      >
        <View className="h-[26px] w-[26px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
