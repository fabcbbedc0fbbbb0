import { Image } from "expo-image";

import { imageCache } from "../../../src/services/device/imageCache";

jest.mock("expo-image", () => ({
  Image: { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

test("prefetches an image to disk with its authorization header", async () => {
  const uri = "https://example.com/api/v1/photos/1/content";
  const headers = { Authorization: "Bearer token" };

  await imageCache.prefetchImage({ uri, headers });

  expect(Image.prefetch).toHaveBeenCalledWith(uri, { headers, cachePolicy: "disk" });
});

test("clears both the memory cache and the disk cache", async () => {
  await imageCache.clearImages();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
