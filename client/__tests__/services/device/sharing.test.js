import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "../../../src/services/device/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("shares a link as the message, because Android drops the url option", async () => {
  const message = "Your link: https://example.com/join#abc123";
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText(message);

  expect(Share.share).toHaveBeenCalledWith({ message });
});

test("shares bytes as a local file with their name and type", async () => {
  const bytes = Uint8Array.of(0x50, 0x4b);

  await sharing.shareFile({ fileName: "claim.zip", mimeType: "application/zip", bytes });

  const sharedFile = new File(Paths.cache, "claim.zip");
  expect(shareAsync).toHaveBeenCalledWith(sharedFile.uri, { mimeType: "application/zip" });
  expect(await sharedFile.bytes()).toEqual(bytes);
});
