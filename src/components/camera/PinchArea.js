import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** A view that reports a pinch's scale since the fingers came down, as they move and once more when they lift. */
export default function PinchArea({ onPinch, onPinchEnd, ...view }) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => onPinch(scale))
    .onEnd(({ scale }) => onPinchEnd(scale));
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
