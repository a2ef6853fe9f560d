import { useCallback } from "react";
import { editSettings } from "#utils/changes";
import { useServices } from "./useServices";

export function useSaved(selector) {
  const { saved: useSavedStore } = useServices();
  return useSavedStore(selector);
}

/** Returns apply(change), for the changes in src/state. */
export const useApply = () => useServices().saved.setState;

/** One stored setting, as [value, setValue]. */
export function useSetting(name) {
  const apply = useApply();
  const value = useSaved((state) => state.settings[name]);
  return [value, useCallback((next) => apply(editSettings({ [name]: next })), [apply, name])];
}
