import { useRecordId } from "../../hooks/appContext";
import { useDraft } from "../../hooks/drafts";
import { useEnqueueOperation } from "../../hooks/queue";
import { findAreaName, isPhotoAccepted, listSubjectPhotos } from "../../utils/cleanings";

/** The answers so far, kept across restarts until the report is queued or discarded. */
export const useReportDraft = (cleaning) => {
  const newId = useRecordId();
  const enqueueOperation = useEnqueueOperation(cleaning);
  const [storedDraft, setDraft] = useDraft(`report:${cleaning.id}`);
  const draft = storedDraft ?? { id: newId, description: "" };
  const photoSubject = { phase: "evidence", reportId: draft.id };
  const photos = listSubjectPhotos(cleaning, photoSubject);
  const photoIds = photos.filter(isPhotoAccepted).map(({ id }) => id);

  return {
    draft,
    photoSubject,
    photoIds,
    isStarted: Boolean(storedDraft),
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    submitDraft: async (summary) => {
      await enqueueOperation("report", {
        ...draft,
        area: findAreaName(cleaning, draft.areaId),
        summary,
        photoIds,
      });
      setDraft(undefined);
    },
    discardDraft: async () => {
      await Promise.all(photos.map(({ id }) => enqueueOperation("photoRemoval", { id })));
      setDraft(undefined);
    },
  };
};
