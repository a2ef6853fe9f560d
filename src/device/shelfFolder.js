import { Directory, Paths } from "expo-file-system";

/** Not in the cache, which the system may empty. Never store its path: iOS changes that with each update. */
export function shelfFolder() {
  const folder = new Directory(Paths.document, "pendingPhotos");
  folder.create({ idempotent: true });
  return folder;
}
