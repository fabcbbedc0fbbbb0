import { del, get, set } from "idb-keyval";

/** Queued photos in IndexedDB, and temporary files as object URLs. */
export const browserPhotoFiles = {
  saveFile: async (temporaryUri, fileName) => {
    const blob = await (await fetch(temporaryUri)).blob();
    await set(fileName, new File([blob], fileName, { type: "image/jpeg" }));
    return new Uint8Array(await blob.arrayBuffer());
  },
  getUri: async (fileName) => {
    const file = await get(fileName);
    return file && URL.createObjectURL(file);
  },
  createUploadPart: (fileName) => get(fileName),
  deleteFile: (fileName) => del(fileName),
  writeTemporaryFile: async (_fileName, bytes) => URL.createObjectURL(new Blob([bytes])),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};
