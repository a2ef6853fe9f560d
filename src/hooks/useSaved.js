import { editSettings } from "#utils/changes";
import { useServices, useSlice } from "./useServices";

export const useSaved = (selector) => useSlice(useServices().saved, selector);

/** Returns apply(change, successMessage). The message is said only once the change has been written. */
export const useApply = () => useServices().saved.apply;

/** One stored setting, as [value, setValue]. */
export function useSetting(name) {
  const apply = useApply();
  const value = useSaved((state) => state.settings[name]);
  return [value, (next) => apply(editSettings({ [name]: next }))];
}

const TROUBLES = {
  newer: {
    title: "Your data is from a newer Swingback",
    message: "Update the app to open it. Until then nothing is saved, and nothing is erased.",
  },
  unread: {
    title: "Some saved data is out of reach",
    message: "Nothing has been erased. Swingback keeps trying to read it.",
  },
};

/** Why what is stored under a key, or under any key, is not on screen: { title, message }, or null when it is. */
export const useStorageTrouble = (key) =>
  useSlice(useServices().saved.status, ({ newer, unread }) => {
    if (newer) return TROUBLES.newer;
    return (key ? unread.includes(key) : unread.length) ? TROUBLES.unread : null;
  });
