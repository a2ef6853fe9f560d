import { PixelRatio, View } from "react-native";
import { useSetting } from "#hooks/useSaved";

const SHADES = { dim: "rgba(0, 0, 0, 0.6)", hide: "black" };
const LINE = 1.5;

/** Dims or hides all but the frame. An edge is ruled only where the film really ends, not where the camera does. */
export default function FrameMask({ stage, frame, overflows }) {
  const [maskStyle] = useSetting("maskStyle");
  const shade = { position: "absolute", backgroundColor: SHADES[maskStyle] };
  // Whole pixels, or the shades would show seams where they meet.
  const [x, y] = ["width", "height"].map((side) => PixelRatio.roundToNearestPixel((stage[side] - frame[side]) / 2));
  const [upright, level] = [overflows.width, overflows.height].map((open) => (open ? 0 : LINE));
  return (
    <View className="absolute inset-0" style={{ pointerEvents: "none" }}>
      <View testID="mask" style={{ ...shade, left: 0, right: 0, top: 0, height: y }} />
      <View style={{ ...shade, left: 0, right: 0, bottom: 0, height: y }} />
      <View style={{ ...shade, top: y, bottom: y, left: 0, width: x }} />
      <View style={{ ...shade, top: y, bottom: y, right: 0, width: x }} />
      <View
        testID="frame"
        className="absolute border-white/90"
        style={{
          left: x,
          right: x,
          top: y,
          bottom: y,
          borderLeftWidth: upright,
          borderRightWidth: upright,
          borderTopWidth: level,
          borderBottomWidth: level,
        }}
      />
    </View>
  );
}
