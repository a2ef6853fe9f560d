import { File } from "expo-file-system";

export function removeFile(uri) {
  try {
    new File(uri).delete();
  } catch {
    // The system may have cleared the cache first, and a saved photo must not be reported as lost.
  }
}
