import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { askOnlyIfNeeded } from "./askOnlyIfNeeded";

export const location = {
  ask: () => askOnlyIfNeeded(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),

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
