import { File } from "expo-file-system";
import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { askOnlyIfNeeded } from "./askOnlyIfNeeded";
import { removeFile } from "./removeFile";
import { shelfFolder } from "./shelfFolder";

const ADD_ONLY = [true, []];
// From here on adding a photo needs no permission, though expo-media-library asks for one until Android 13.
const ANDROID_11 = 30;

export const gallery = {
  async ask() {
    if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return { granted: true };
    return askOnlyIfNeeded(
      () => getPermissionsAsync(...ADD_ONLY),
      () => requestPermissionsAsync(...ADD_ONLY),
    );
  },

  async add(jpeg, name) {
    // It may hold a place, so it goes where the next launch will clear it away if this one is stopped.
    const file = new File(shelfFolder(), name);
    try {
      file.write(jpeg);
      await Asset.create(file.uri);
    } finally {
      removeFile(file.uri);
    }
  },
};
