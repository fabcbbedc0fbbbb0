import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { photoFiles } from "./photoFiles";

export const sharing = {
  // expo-sharing takes only files.
  shareText: (message) => Share.share({ message }),

  shareFile: async ({ fileName, mimeType, bytes }) =>
    shareAsync(await photoFiles.writeTemporaryFile(fileName, bytes), { mimeType }),
};
