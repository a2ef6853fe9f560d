import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  ...AsyncStorage,

  /** Calls back when another tab writes. Returns the way to stop. */
  watch(onWrite) {
    addEventListener("storage", onWrite);
    return () => removeEventListener("storage", onWrite);
  },
};
