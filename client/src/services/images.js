import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

export const JPEG_QUALITY = 0.7;

/**
 * Re-encodes an image as an upright JPEG whose long edge is `longEdgePixels`.
 * @returns {Promise<{uri: string, width: number, height: number, base64?: string}>}
 */
export const resizeImage = async (uri, longEdgePixels, { base64 = false } = {}) => {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const size =
    original.width >= original.height ? { width: longEdgePixels } : { height: longEdgePixels };
  const resized = await context.resize(size).renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    // A decoded camera image holds about 50 MB of native memory.
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
  }
};
