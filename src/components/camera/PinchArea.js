import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

// A finger that moves further than this is dragging, not tapping.
const TAP_REACH = 10;

const panOf = ({ start, move, end }) =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TAP_REACH)
    .onStart(() => start())
    .onUpdate(({ translationX, translationY }) => move({ x: translationX, y: translationY }))
    .onEnd((_, completed) => end(completed));

/**
 * A view that reports a pinch's scale since the fingers came down, as they move and once more when they lift.
 * `onTap` gets a tap's place in it. Leave that out while it holds buttons: on a phone the tap would cancel their press.
 * `drag` is { start(), move({ x, y }), end(completed) }. A drag that turns out to be half of a pinch is not completed.
 */
export default function PinchArea({ onPinch, onPinchEnd, onTap, drag, ...view }) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => drag?.end(false))
    .onUpdate(({ scale }) => onPinch(scale))
    .onEnd(({ scale }) => onPinchEnd(scale));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onTap))
    .maxDistance(TAP_REACH)
    .onEnd(({ x, y }, succeeded) => succeeded && onTap({ x, y }));
  return (
    <GestureDetector gesture={Gesture.Race(drag ? Gesture.Simultaneous(pinch, panOf(drag)) : pinch, tap)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
