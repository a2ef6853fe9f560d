import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { uprightStyle } from "#components/camera/UprightLayer";
import GlyphIcon from "#components/GlyphIcon";
import IconButton from "#components/IconButton";
import ThemedText from "#components/ThemedText";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useDevices } from "#hooks/useServices";
import { useStageSize } from "#hooks/useStageSize";
import { thirdsText } from "#photography/exposure/words";
import { joinClasses } from "#utils/joinClasses";
import { clamp } from "#utils/numbers";

const MOST_THIRDS = 6;
const TICKS = Array.from({ length: 2 * MOST_THIRDS + 1 }, (_, at) => at - MOST_THIRDS);
const THUMB_WIDTH = 56;

/** Lightens or darkens the positive in thirds of a stop: by its buttons, or by a drag or a tap along the scale. */
export default function BrightnessBar({ thirds, turns, onChange }) {
  const { haptics } = useDevices();
  const [scale, measure] = useStageSize();
  const travel = scale ? scale.width - THUMB_WIDTH : 0;
  const text = `${["−", "", "+"][Math.sign(thirds) + 1]}${thirdsText(thirds / 3)}`;
  useAnnouncement(thirds ? `Brightness ${text}` : null);

  function moveTo(wanted) {
    const next = clamp(wanted, -MOST_THIRDS, MOST_THIRDS);
    if (next === thirds) return;
    haptics.light();
    onChange(next);
  }

  const follow = ({ x }) => moveTo(Math.round((2 * MOST_THIRDS * (x - THUMB_WIDTH / 2)) / travel) - MOST_THIRDS);
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);
  const stepButton = (icon, label, step) => (
    <View style={uprightStyle(turns)}>
      <IconButton
        repeats
        icon={icon}
        label={label}
        disabled={thirds === step * MOST_THIRDS}
        onPress={() => moveTo(thirds + step)}
      />
    </View>
  );

  return (
    <View className="-my-2 flex-row">
      {stepButton("remove", "Darker", -1)}
      <GestureDetector gesture={drag}>
        <View collapsable={false} className="flex-1 justify-center" onLayout={measure}>
          <View className="flex-row items-center justify-between" style={{ marginHorizontal: THUMB_WIDTH / 2 - 1 }}>
            {TICKS.map((tick) => (
              <View key={tick} className={tick % 3 ? "h-2 w-0.5 bg-white/50" : "h-3.5 w-0.5 bg-white"} />
            ))}
          </View>
          <View
            accessible
            role="img"
            aria-live="polite"
            aria-label={`Brightness ${text}`}
            className={joinClasses(
              "absolute h-7 items-center justify-center rounded-full",
              thirds ? "bg-night-accent" : "bg-white",
            )}
            style={{ width: THUMB_WIDTH, left: (travel * (thirds + MOST_THIRDS)) / (2 * MOST_THIRDS) }}
          >
            {thirds ? (
              <ThemedText tabular maxFontSizeMultiplier={1.15} className="select-none text-xs font-bold text-black">
                {text}
              </ThemedText>
            ) : (
              <GlyphIcon name="sunny" tone="on-accent" size={18} />
            )}
          </View>
        </View>
      </GestureDetector>
      {stepButton("add", "Brighter", 1)}
    </View>
  );
}
