import { editSettings } from "#utils/changes";
import { useServices, useSlice } from "./useServices";

export const useSaved = (selector) => useSlice(useServices().saved, selector);

/** Returns apply(change), for the changes in src/state. */
export const useApply = () => useServices().saved.setState;

/** One stored setting, as [value, setValue]. */
export function useSetting(name) {
  const apply = useApply();
  const value = useSaved((state) => state.settings[name]);
  return [value, (next) => apply(editSettings({ [name]: next }))];
}
