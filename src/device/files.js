import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
  /** Offers a file to the share sheet. It resolves on Cancel too, so it never means that the file was kept. */
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  /** The file that the user picks, as { size, text() }, or null. Any type is offered: mail and drives mislabel JSON. */
  async pick() {
    const { result } = await File.pickFileAsync({});
    return result && { size: result.size, text: () => result.text() };
  },
};
