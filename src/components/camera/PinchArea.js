import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/**
 * A view that reports a pinch's scale since the fingers came down, as they move and once more when they lift.
 * `onTap` gets a tap's place in it. Leave that out while it holds buttons: on a phone the tap would cancel their press.
 */
export default function PinchArea({ onPinch, onPinchEnd, onTap, ...view }) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => onPinch(scale))
    .onEnd(({ scale }) => onPinchEnd(scale));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onTap))
    .maxDistance(10)
    .onEnd(({ x, y }, succeeded) => succeeded && onTap({ x, y }));
  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
