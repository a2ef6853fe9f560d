import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

const READING_GAP_MS = 200;

/**
 * Reports the quarter turns anticlockwise from the device's natural position to the one that its screen is drawn for.
 * Android's frames and sensors keep to the first, which on a tablet may be landscape. Returns the way to stop.
 */
export function watchScreenTurns(onTurns) {
  if (Platform.OS !== "android") return () => {};
  DeviceMotion.setUpdateInterval(READING_GAP_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => onTurns((orientation / 90 + 4) % 4));
  return () => subscription.remove();
}
