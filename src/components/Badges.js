import { View } from "react-native";
import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";

const TONES = {
  good: { box: "bg-good-tint", text: "text-good" },
  warning: { box: "bg-warning-tint", text: "text-warning" },
  accent: { box: "bg-accent-tint", text: "text-accent" },
  plain: { box: "bg-well", text: "text-muted" },
};

/** Small marks under a row's words. Each is { text, tone }. */
export default function Badges({ badges }) {
  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      {badges.map(({ text, tone }) => (
        <View key={text} className={joinClasses("max-w-full rounded-md px-1.5 py-0.5", TONES[tone].box)}>
          <ThemedText className={joinClasses("text-2xs font-bold", TONES[tone].text)}>{text}</ThemedText>
        </View>
      ))}
    </View>
  );
}
