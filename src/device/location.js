import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { askOnlyIfNeeded } from "./askOnlyIfNeeded";

/** `check` and `ask` give { status, canAskAgain }, where the status is "granted", "denied" or "undetermined". */
export const location = {
  check: getForegroundPermissionsAsync,
  ask: () => askOnlyIfNeeded(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  isSwitchedOn: hasServicesEnabledAsync,

  async find() {
    if (!(await hasServicesEnabledAsync())) return null;
    const { coords } = await getCurrentPositionAsync({
      // Anything lower relies on masts and Wi-Fi, which the field lacks.
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
      // In a browser, expo-location would otherwise accept a fix of any age.
      maximumAge: 0,
    });
    return coords;
  },
};
