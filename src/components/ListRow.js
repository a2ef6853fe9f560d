import { View } from "react-native";
import { usePalette } from "#hooks/usePalette";
import { joinClasses } from "#utils/joinClasses";
import Badges from "./Badges";
import GlyphIcon from "./GlyphIcon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

// A unit is never left alone on the last line.
const unbroken = (text) => text.replace(/ (?=(?:mm|cm|m|ft)$)/, "\u00a0");

/**
 * A title over a subtitle and any `badges`, with an optional `value` over its `detail` (a line, or several) at the
 * right. With `onPress` it is a button, ending in `icon`. `children` are controls of their own beside it. An `inset`
 * row looks like a field.
 */
export default function ListRow({
  title,
  subtitle,
  badges,
  value,
  detail,
  tone = "accent",
  leading,
  onPress,
  icon = onPress && "chevron-forward",
  inset,
  className,
  children,
  ...button
}) {
  const palette = usePalette();
  const Body = onPress ? Touchable : View;
  return (
    <View
      className={joinClasses("flex-row items-center gap-1", inset && "rounded-field bg-well px-3 py-1.5", className)}
    >
      <Body
        className="min-h-11 flex-1 flex-row items-center gap-3"
        {...(onPress ? { onPress, ...button } : { accessible: true })}
      >
        {leading}
        <View className="flex-1">
          <ThemedText variant="strong">{title}</ThemedText>
          {subtitle ? <ThemedText variant="caption">{unbroken(subtitle)}</ThemedText> : null}
          {badges?.length ? <Badges badges={badges} /> : null}
        </View>
        {value ? (
          <View className="max-w-[50%] items-end">
            <ThemedText tabular className="text-right text-lg font-bold" style={{ color: palette[tone] }}>
              {value}
            </ThemedText>
            {[detail || []].flat().map((line, place) => (
              <ThemedText key={place} variant="caption" className="text-right">
                {line}
              </ThemedText>
            ))}
          </View>
        ) : null}
        {icon ? <GlyphIcon name={icon} tone="accent" size={18} /> : null}
      </Body>
      {children}
    </View>
  );
}
