import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { ShareSheet } from "@/domain/ports/phone";

const exportsFolder = () => new Directory(Paths.cache, "exports");

export const shareSheet: ShareSheet = {
  // The file stays afterwards, because on Android the other app may read it after the sheet has closed.
  async share({ name, mediaType, content }) {
    const file = new File(exportsFolder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
  shareText: async (message) => void (await Share.share({ message })),
  async forget() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
