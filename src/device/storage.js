import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { withLongValues } from "./longValues";

export const storage = {
  ...(Platform.OS === "android" ? withLongValues(AsyncStorage) : AsyncStorage),
  // On a phone nothing else writes there.
  watch: () => () => {},
};
