import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Animated, Easing, Platform, View } from "react-native";
import { uprightStyle } from "#components/camera/UprightLayer";
import ThemedText from "#components/ThemedText";
import { useCameraKit } from "#hooks/useCaptureQueue";
import { attitudeOf, leanText, wholeDegrees } from "#photography/framing/level";
import { sameData } from "#utils/changes";
import { joinClasses } from "#utils/joinClasses";

// A phone glides between readings off the JavaScript thread. A browser cannot, so there the marks just move.
const NATIVE = Platform.OS !== "web";
const GLIDE = { duration: NATIVE ? 120 : 0, easing: Easing.linear, useNativeDriver: NATIVE, isInteraction: false };
// Or a browser would repaint the frames beneath it at every reading.
const OWN_LAYER = Platform.select({ web: { willChange: "transform" } });
const ROLL = { inputRange: [0, 1], outputRange: ["0deg", "1deg"] };
// The first few degrees get most of the travel, since they are the ones to get right.
const PITCH = { inputRange: [-20, -4, 4, 20], outputRange: [-28, -16, 16, 28], extrapolate: "clamp" };
// Pointing at the ground or the sky, a phone has no horizon.
const STEEPEST = 70;

/** The attitude in whole degrees, or null. The exact angles go straight to `roll` and `pitch`, and draw nothing else. */
function useAttitude({ roll, pitch }) {
  const { watchTilt } = useCameraKit();
  const focused = useIsFocused();
  const [attitude, setAttitude] = useState(null);
  useEffect(() => {
    if (!focused) return undefined;
    return watchTilt((up) => {
      const exact = attitudeOf(up);
      Animated.timing(roll, { ...GLIDE, toValue: exact.roll }).start();
      Animated.timing(pitch, { ...GLIDE, toValue: exact.pitch }).start();
      const whole = { turns: exact.turns, roll: wholeDegrees(exact.roll), pitch: wholeDegrees(exact.pitch) };
      const next = Math.abs(exact.pitch) > STEEPEST ? null : whole;
      setAttitude((before) => (sameData(before, next) ? before : next));
    });
  }, [watchTilt, focused, roll, pitch]);
  return attitude;
}

function Mark({ level, className }) {
  return (
    <View
      className={joinClasses("rounded-full border border-black/50", level ? "bg-night-green" : "bg-white", className)}
    />
  );
}

/** Two dashes lie along the horizon, and a dot floats towards it. Each turns green when true. `captioned` adds degrees. */
export default function Level({ captioned }) {
  const [angles] = useState(() => ({ roll: new Animated.Value(0), pitch: new Animated.Value(0) }));
  const attitude = useAttitude(angles);
  const rolled = {
    ...OWN_LAYER,
    flexDirection: "row",
    gap: 28,
    transform: [{ rotate: angles.roll.interpolate(ROLL) }],
  };
  const pitched = { ...OWN_LAYER, position: "absolute", transform: [{ translateY: angles.pitch.interpolate(PITCH) }] };
  if (!attitude) return null;
  const lean = leanText(attitude);
  return (
    <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: "none" }}>
      <View
        accessible
        role="img"
        aria-label={lean ? `Level: ${lean}` : "Level"}
        testID="level"
        className="h-28 w-40 items-center justify-center"
        style={uprightStyle(attitude.turns)}
      >
        <Animated.View style={rolled}>
          <Mark level={!attitude.roll} className="h-[5px] w-8" />
          <Mark level={!attitude.roll} className="h-[5px] w-8" />
        </Animated.View>
        <Animated.View style={pitched}>
          <Mark level={!attitude.pitch} className="h-[11px] w-[11px]" />
        </Animated.View>
        {captioned && lean ? (
          <View className="absolute bottom-0 rounded-full bg-black/85 px-2 py-0.5" style={OWN_LAYER}>
            <ThemedText tabular maxFontSizeMultiplier={1.15} className="select-none text-2xs font-bold text-white">
              {lean}
            </ThemedText>
          </View>
        ) : null}
      </View>
    </View>
  );
}
