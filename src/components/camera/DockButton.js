import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { joinClasses } from "#utils/joinClasses";
import { uprightStyle } from "./UprightLayer";

/** With `on` it is a switch. Held sideways there is no room for its title, so it shows its `icon` and a `brief` one. */
export default function DockButton({ title, brief = title, icon, on, lit = on, turns = 0, className, ...button }) {
  const sideways = turns % 2 === 1;
  return (
    <Touchable
      label={title}
      haptic="light"
      {...(on !== undefined && { role: "switch", "aria-checked": on })}
      className={joinClasses(
        "min-h-12 flex-1 items-center justify-center rounded-field px-1",
        lit ? "bg-night-accent" : "bg-night-card",
        className,
      )}
      {...button}
    >
      <View className="max-w-full items-center" style={uprightStyle(turns)}>
        {sideways && <GlyphIcon name={icon} size={18} tone={lit ? "on-accent" : "ink"} />}
        <ThemedText
          maxFontSizeMultiplier={1.15}
          className={joinClasses(
            "text-center font-bold",
            sideways ? "text-2xs" : "text-sm",
            lit ? "text-black" : "text-white",
          )}
        >
          {sideways ? brief : title}
        </ThemedText>
      </View>
    </Touchable>
  );
}
