import { Directory, File, Paths } from "expo-file-system";

// Resolved at each use, because iOS moves the document directory when the app updates.
const getDirectory = () => new Directory(Paths.document, "photos");
const getFile = (fileName) => new File(getDirectory(), fileName);

const deleteIfPresent = (file) => {
  if (file.exists) file.delete();
};

/** The queued photos by file name, and temporary files by URI. */
export const photoFiles = {
  /** Moves a temporary file into app storage and returns its bytes. */
  saveFile: async (temporaryUri, fileName) => {
    getDirectory().create({ idempotent: true, intermediates: true });
    await new File(temporaryUri).move(getFile(fileName));
    return getFile(fileName).bytes();
  },

  getUri: async (fileName) => getFile(fileName).uri,

  /** The multipart part for `FormData`, or null when the file no longer exists. */
  createUploadPart: async (fileName) => {
    const file = getFile(fileName);
    return file.exists ? { uri: file.uri, name: fileName, type: "image/jpeg" } : null;
  },

  deleteFile: async (fileName) => deleteIfPresent(getFile(fileName)),

  /** Returns the file's URI. */
  writeTemporaryFile: async (fileName, bytes) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
};
