import { useEffect, useMemo, useState } from "react";

import { useServices } from "./appContext";
import { usePhotoEntry } from "./queue";
import { useSession } from "./sessions";

/** The local file of a queued photo, otherwise the server's copy. Null for an expected photo. */
export const usePhotoSource = ({ id, takenAt }, isFullSize) => {
  const { photoFiles } = useServices();
  const { photos } = useSession().api;
  const fileName = usePhotoEntry(id)?.payload.fileName;
  const [localFile, setLocalFile] = useState(null);

  useEffect(() => {
    if (fileName) photoFiles.getUri(fileName).then((uri) => setLocalFile({ fileName, uri }));
  }, [photoFiles, fileName]);

  return useMemo(() => {
    if (fileName) return localFile?.fileName === fileName ? { uri: localFile.uri } : null;
    // The capture time arrives with the bytes.
    if (!takenAt) return null;
    return isFullSize ? photos.buildImageSource(id) : photos.buildThumbnailSource(id);
  }, [photos, id, takenAt, fileName, isFullSize, localFile]);
};
