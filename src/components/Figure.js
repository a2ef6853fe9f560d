import { View } from "react-native";
import { usePalette } from "#hooks/usePalette";
import { joinClasses } from "#utils/joinClasses";
import ThemedText from "./ThemedText";

const headlineSize = (text) => (text.length > 6 ? "text-3xl" : text.length > 4 ? "text-4xl" : "text-5xl");

/**
 * A value over its caption. With a `tone` it is the headline, and `dense` makes room for long neighbours. With no
 * value it keeps its place with a dash, and drops its testID, so that nothing can read it as a result.
 */
export default function Figure({ value, unit, caption, tone, dense, testID, className }) {
  const palette = usePalette();
  const colour = { color: palette[value ? (tone ?? "ink") : "muted"] };
  return (
    <View className={joinClasses("max-w-full", className)}>
      <ThemedText
        tabular
        testID={value ? testID : undefined}
        maxFontSizeMultiplier={tone ? 1.3 : undefined}
        className={
          tone
            ? `${dense ? "text-3xl" : headlineSize(value || "")} font-black leading-[54px]`
            : `${dense ? "text-base" : "text-xl"} font-bold`
        }
        style={colour}
      >
        {value || "–"}
        {value && unit ? (
          <ThemedText
            className={tone ? "text-xl font-bold leading-[54px] web:leading-none" : "font-bold text-xl"}
            style={colour}
          >{` ${unit}`}</ThemedText>
        ) : null}
      </ThemedText>
      <ThemedText variant="caption">{caption}</ThemedText>
    </View>
  );
}
