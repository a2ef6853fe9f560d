import { Directory, File, Paths } from "expo-file-system";
import { shelfFolder } from "./shelfFolder";

// Where expo-camera and expo-image-manipulator write. Each makes its folder again when it next needs it.
const WORKING_FOLDERS = ["Camera", "ImageManipulator"];

const fileOf = (id) => new File(shelfFolder(), `${id}.jpg`);

function tidy(chore) {
  try {
    chore();
  } catch {
    // It was gone already, or is left for the next launch. Neither is worth losing a photo for.
  }
}

/** Keeps pictures, by id, where they outlast the app. */
export const shelf = {
  /** Resolves once that launch's photos are this one's to finish. A phone runs one launch at a time. */
  own: async () => {},

  async put(id, { uri }) {
    const file = fileOf(id);
    new File(uri).moveSync(file);
    return { uri: file.uri };
  },

  async get(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, done: file.size === 0 } : null;
  },

  markDone: (id) => tidy(() => fileOf(id).write("")),

  remove: (id) => tidy(() => fileOf(id).delete()),

  /** Clears away all else that a stopped app may have left. No picture may be under way. */
  keepOnly(ids) {
    const isStray = ({ name }) => !ids.includes(name.replace(/\.jpg$/, ""));
    tidy(() => {
      for (const file of shelfFolder().list().filter(isStray)) file.delete();
    });
    for (const name of WORKING_FOLDERS) tidy(() => new Directory(Paths.cache, name).delete());
  },
};
