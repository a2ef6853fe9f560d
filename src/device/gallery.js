import { File, Paths } from "expo-file-system";
import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { askOnlyIfNeeded } from "./askOnlyIfNeeded";
import { removeFile } from "./removeFile";

const ADD_ONLY = [true, []];

export const gallery = {
  ask: () =>
    askOnlyIfNeeded(
      () => getPermissionsAsync(...ADD_ONLY),
      () => requestPermissionsAsync(...ADD_ONLY),
    ),

  async add(jpeg, name) {
    const file = new File(Paths.cache, name);
    try {
      file.write(jpeg);
      await Asset.create(file.uri);
    } finally {
      removeFile(file.uri);
    }
  },
};
