import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";
import { askOnlyIfNeeded } from "./askOnlyIfNeeded";

/** `check` and `ask` give { status, canAskAgain }, where the status is "granted", "denied" or "undetermined". */
export const location = {
  check: getForegroundPermissionsAsync,
  ask: () => askOnlyIfNeeded(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  isSwitchedOn: hasServicesEnabledAsync,

  async find() {
    if (!(await hasServicesEnabledAsync())) return null;
    const { coords, timestamp } = await getCurrentPositionAsync({
      // Anything lower relies on masts and Wi-Fi, which the field lacks.
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
      // In a browser, expo-location would otherwise accept a fix of any age.
      maximumAge: 0,
    });
    // Only iOS is given no limit on a fix's age. Elsewhere its time may come from another clock than the phone's.
    return { ...coords, ageMs: Platform.OS === "ios" ? Date.now() - timestamp : 0 };
  },
};
