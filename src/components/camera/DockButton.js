import { View } from "react-native";
import { joinClasses } from "../../utils/joinClasses";
import GlyphIcon from "../GlyphIcon";
import ThemedText from "../ThemedText";
import Touchable from "../Touchable";
import { levelled } from "./levelled";

/** With `on` it is a switch. Held sideways there is no room for its title, so it shows its `icon` and a `brief` one. */
export default function DockButton({ title, brief = title, icon, on, lit = on, turns = 0, ...button }) {
  const sideways = turns % 2 === 1;
  return (
    <Touchable
      label={title}
      haptic="light"
      {...(on !== undefined && { role: "switch", "aria-checked": on })}
      className={joinClasses(
        "min-h-12 flex-1 items-center justify-center rounded-field px-1",
        lit ? "bg-night-accent" : "bg-night-card",
      )}
      {...button}
    >
      <View className="max-w-full items-center" style={levelled(turns)}>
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
