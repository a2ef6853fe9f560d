import { useEffect } from "react";
import { View } from "react-native";
import { useServices, useSlice } from "#hooks/useServices";
import { DOUBLE_TAP } from "#state/tapGuard";

const SIDE = 2 * DOUBLE_TAP.reach;

/** Covers the spot of the last press for a moment, so that a double tap reaches no field or gesture either. */
export default function TapShield() {
  const { tap, forget } = useSlice(useServices().taps, (state) => state);
  useEffect(() => {
    const timer = tap && setTimeout(forget, DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [tap, forget]);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      // In a browser, the click would otherwise take the focus from a field that the first one opened.
      onMouseDown={(event) => event.preventDefault()}
      style={{ position: "absolute", left: tap.x - SIDE / 2, top: tap.y - SIDE / 2, width: SIDE, height: SIDE }}
    />
  );
}
