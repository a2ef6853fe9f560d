import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { turnedPoint } from "#photography/framing/frames";
import { watchScreenTurns } from "./screenTurns";

// From Android 12 the system may keep to five a second.
const READING_GAP_MS = 60;
// Long enough to take out a hand's tremor.
const SETTLING_S = 0.12;
// iOS reports gravity's pull, and Android the push against it.
const UP = Platform.OS === "ios" ? -1 : 1;

/**
 * Reports which way is up, as { x, y, z }: to the screen's right, to its top, and out of its face. Neither platform
 * asks permission for this, and a phone with no sensor reports nothing. Returns the way to stop.
 */
export function watchTilt(onTilt) {
  let up = { x: 0, y: 0, z: 0 };
  let readAt = -Infinity;
  let screenTurns = 0;
  const unwatchScreen = watchScreenTurns((turns) => (screenTurns = turns));
  Accelerometer.setUpdateInterval(READING_GAP_MS);
  const subscription = Accelerometer.addListener((reading) => {
    const kept = Math.exp((readAt - reading.timestamp) / SETTLING_S);
    const [x, y, z] = ["x", "y", "z"].map((axis) => kept * up[axis] + (1 - kept) * UP * reading[axis]);
    up = { x, y, z };
    readAt = reading.timestamp;
    onTilt({ ...turnedPoint(up, screenTurns), z });
  });
  return () => {
    subscription.remove();
    unwatchScreen();
  };
}
