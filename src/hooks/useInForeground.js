import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { isAway } from "#utils/isAway";

function subscribe(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

export const useInForeground = () => !useSyncExternalStore(subscribe, isAway);
