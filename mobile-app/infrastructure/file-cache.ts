import { File, Paths } from "expo-file-system";
import type { TextStore } from "@/domain/ports/text-store";

const fileOf = (key: string) => new File(Paths.cache, `${key}.json`);

/** Files, because AsyncStorage on Android can't read back a value over 2 MB. Backups skip this folder. */
export const fileCache: TextStore = {
  async getItem(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, text) {
    fileOf(key).write(text);
  },
  async removeItem(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
};
