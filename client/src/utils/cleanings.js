import { countDaysFromToday } from "./dates";

/** Scheduled or in progress. */
export const isCleaningOpen = ({ status }) => status === "scheduled" || status === "in_progress";

/** In progress, or with a checkout date that is today or past. */
export const isCleaningDue = ({ status, checkoutAt, timezone }) =>
  status === "in_progress" || countDaysFromToday(checkoutAt, timezone) <= 0;

export const needsConfirmation = ({ status, confirmationStatus }) =>
  status === "scheduled" && ["undelivered", "delivered"].includes(confirmationStatus);

/** A photo that the server has rejected does not count toward Finish. */
export const isPhotoAccepted = (photo) => photo.uploadState !== "failed";

export const hasAfterPhoto = (area) =>
  area.photos.some((photo) => photo.phase === "after" && isPhotoAccepted(photo));

export const listAreaPhotos = (cleaning) => cleaning.areas.flatMap((area) => area.photos);

export const countDone = (items) => items.filter((item) => item.done).length;

/** Gives each area its own before and after `photos`. */
export const attachAreaPhotos = (cleaning) => {
  const photos = cleaning.photos.filter(({ phase }) => phase === "before" || phase === "after");
  const areas = cleaning.areas.map((area) => ({
    ...area,
    photos: photos.filter((photo) => photo.areaId === area.id),
  }));
  return { ...cleaning, areas };
};

/** The photos whose fields equal those that `subject` defines. */
export const listSubjectPhotos = (cleaning, subject) =>
  cleaning.photos.filter((photo) =>
    Object.entries(subject).every(([name, value]) => value === undefined || photo[name] === value),
  );

export const findAreaName = (cleaning, areaId) =>
  cleaning.areas.find(({ id }) => id === areaId)?.name ?? null;
