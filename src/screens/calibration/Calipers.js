import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import GlyphIcon from "#components/GlyphIcon";

function Jaw({ at }) {
  return (
    <View className="absolute bottom-0 top-0 w-8 items-center pb-2" style={{ left: at - 16, pointerEvents: "none" }}>
      <View className="w-1 flex-1 border-x border-black/60 bg-white" />
      <View className="h-8 w-8 items-center justify-center rounded-full border border-black/60 bg-white">
        <GlyphIcon name="swap-horizontal" colour="black" size={18} />
      </View>
    </View>
  );
}

function Cross() {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-black/50" style={{ pointerEvents: "none" }}>
      <View className="absolute h-0.5 w-5 bg-white" />
      <View className="h-5 w-0.5 bg-white" />
    </View>
  );
}

/** Two lines about a cross, `gap` of the stage's width apart. Dragging either moves both, and tells `onGap`. */
export default function Calipers({ width, gap, onGap }) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => onGap(Math.abs((2 * x) / width - 1)));
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <Cross />
        <Jaw at={(width * (1 - gap)) / 2} />
        <Jaw at={(width * (1 + gap)) / 2} />
      </View>
    </GestureDetector>
  );
}
