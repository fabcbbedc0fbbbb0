/** What survives a restart of the app: the key-value storage, the token store and the files. */
export const createFakeDisk = () => {
  const items = new Map();
  const tokens = new Map();
  /** The content of each file, as text, by URI. */
  const files = new Map();
  let documentDirectory = "file:///documents-1/";

  const moveFile = (sourceUri, destinationUri) => {
    files.set(destinationUri, files.get(sourceUri));
    files.delete(sourceUri);
  };

  return {
    items,
    tokens,
    files,

    listKeys: (prefix) => [...items.keys()].filter((key) => key.startsWith(prefix)).sort(),

    /** Returns the file's URI. */
    createTemporaryFile: (content) => {
      const uri = `file:///cache/${encodeURIComponent(content)}.jpg`;
      files.set(uri, content);
      return uri;
    },

    moveDocumentDirectory: (newDirectory) => {
      for (const uri of [...files.keys()].filter((key) => key.startsWith(documentDirectory)))
        moveFile(uri, uri.replace(documentDirectory, newDirectory));
      documentDirectory = newDirectory;
    },

    storage: {
      getAllKeys: () => [...items.keys()].sort(),
      getItem: (key) => items.get(key) ?? null,
      multiGet: (keys) => keys.map((key) => [key, items.get(key) ?? null]),
      setItem: (key, value) => items.set(key, value),
      removeItem: (key) => items.delete(key),
    },

    tokenStore: {
      getToken: (sessionId) => tokens.get(sessionId) ?? null,
      setToken: (sessionId, token) => tokens.set(sessionId, token),
      deleteToken: (sessionId) => tokens.delete(sessionId),
    },

    photoFiles: {
      saveFile: (temporaryUri, fileName) => {
        moveFile(temporaryUri, documentDirectory + fileName);
        return new TextEncoder().encode(files.get(documentDirectory + fileName));
      },
      getUri: (fileName) => documentDirectory + fileName,
      createUploadPart: (fileName) => files.get(documentDirectory + fileName) ?? null,
      deleteFile: (fileName) => files.delete(documentDirectory + fileName),
      deleteTemporaryFile: (uri) => files.delete(uri),
    },
  };
};
