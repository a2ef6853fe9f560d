import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** An iPhone behind a system question is "inactive", which still counts. */
export const useInForeground = () => useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
