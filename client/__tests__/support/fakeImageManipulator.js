import { ImageManipulator } from "expo-image-manipulator";

/** Makes every image `originalSize`. `saveImage({width, height})` returns the saved file's fields. */
export const fakeImageManipulator = (originalSize, saveImage) =>
  ImageManipulator.manipulate.mockImplementation(() => {
    let scale = 1;
    const context = {
      resize: ({ width, height }) => {
        scale = width ? width / originalSize.width : height / originalSize.height;
        return context;
      },
      renderAsync: async () => {
        const size = { width: originalSize.width * scale, height: originalSize.height * scale };
        const saveAsync = async () => ({ ...size, ...saveImage(size) });
        return { ...size, saveAsync, release: () => {} };
      },
      release: () => {},
    };
    return context;
  });
