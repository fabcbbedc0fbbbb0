import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppError } from "../services/AppError";
import { isPhotoUpload } from "../services/offline/operationQueue";
import { useAppContext } from "./appContext";
import { useSession, useSessions } from "./sessions";

const useFilteredEntries = (predicate) =>
  useStore(
    useAppContext().queueStore,
    useShallow((state) => state.entries.filter(predicate)),
  );

/** The entries of the signed-in sessions. A signed-out cleaner's stay stored and hidden. */
export const useQueueEntries = () => {
  const sessionIds = useSessions().map((session) => session.id);
  return useFilteredEntries((entry) => sessionIds.includes(entry.sessionId));
};

export const useCleaningEntries = (cleaningId) => {
  const { id } = useSession();
  return useFilteredEntries((entry) => entry.sessionId === id && entry.cleaningId === cleaningId);
};

export const usePhotoEntry = (photoId) =>
  useFilteredEntries((entry) => isPhotoUpload(entry) && entry.payload.id === photoId)[0];

export const useSessionEntryCount = (sessionId) =>
  useFilteredEntries((entry) => entry.sessionId === sessionId).length;

/** Returns `enqueueOperation(type, payload)`, which adds the phone's time as `occurredAt`. */
export const useEnqueueOperation = ({ id: cleaningId, houseName }) => {
  const { queue } = useAppContext();
  const { id: sessionId } = useSession();
  return useCallback(
    (type, payload) =>
      queue.enqueueOperation({
        sessionId,
        cleaningId,
        houseName,
        type,
        payload: { occurredAt: new Date().toISOString(), ...payload },
      }),
    [queue, sessionId, cleaningId, houseName],
  );
};

/** Returns a function that moves a temporary JPEG into app storage and queues its upload. */
export const useEnqueuePhoto = (cleaning) => {
  const { photoFiles, crypto } = useAppContext().services;
  const enqueueOperation = useEnqueueOperation(cleaning);

  return async (temporaryUri, fields) => {
    const id = crypto.createId();
    const fileName = `${id}.jpg`;
    try {
      const sha256 = await crypto.computeSha256(await photoFiles.saveFile(temporaryUri, fileName));
      await enqueueOperation("photo", { ...fields, id, fileName, sha256 });
    } catch {
      await photoFiles.deleteFile(fileName);
      throw new AppError("storage_full");
    }
  };
};
