import { AppError } from "../AppError";

// Only a response that names the record proves that the server, not a proxy, has answered.
const assertAcknowledged = (isAcknowledged) => {
  if (!isAcknowledged) throw new AppError("network", { isTransient: true });
};

// On a full disk, the entry of an acknowledged upload can outlive its file.
const getUploadedPhoto = async (api, cleaningId, photoId) => {
  const { photos } = await api.cleanings.getCleaning(cleaningId);
  const photo = photos.find(({ id, storageKey }) => id === photoId && storageKey);
  if (!photo) throw new AppError("photo_file_missing");
  return photo;
};

const uploadPhoto = async ({ api, photoFiles }, cleaningId, { fileName, ...fields }) => {
  const filePart = await photoFiles.createUploadPart(fileName);
  if (!filePart) return getUploadedPhoto(api, cleaningId, fields.id);
  const response = await api.photos.uploadPhoto(cleaningId, fields, filePart);
  assertAcknowledged(response.id === fields.id && response.storageKey);
  return response;
};

/** For each type: the value that it sets (`getTarget`) and its request (`send`). */
const OPERATIONS = {
  tick: {
    getTarget: ({ itemId }) => itemId,
    send: ({ api }, cleaningId, payload) => api.cleaningWork.setTick(cleaningId, payload),
  },
  todoTick: {
    getTarget: ({ todoId }) => todoId,
    send: ({ api }, cleaningId, payload) => api.cleaningWork.setTodoTick(cleaningId, payload),
  },
  notes: {
    getTarget: () => "notes",
    send: ({ api }, cleaningId, payload) => api.cleaningWork.setNotes(cleaningId, payload),
  },
  photo: { getTarget: ({ id }) => id, send: uploadPhoto },
  photoRemoval: {
    getTarget: ({ id }) => id,
    send: ({ api }, cleaningId, { id }) => api.photos.deletePhoto(cleaningId, id),
  },
  supplyFlag: {
    getTarget: ({ item }) => `supply:${item.toLowerCase()}`,
    send: ({ api }, cleaningId, payload) => api.cleaningWork.setSupplyFlag(cleaningId, payload),
  },
  report: {
    getTarget: ({ id }) => id,
    send: ({ api }, cleaningId, payload) => api.cleaningWork.createReport(cleaningId, payload),
  },
  purchase: {
    getTarget: ({ id }) => id,
    send: ({ api }, cleaningId, payload) => api.cleaningWork.createPurchase(cleaningId, payload),
  },
  finish: {
    getTarget: () => "finish",
    send: ({ api }, cleaningId, payload) => api.cleaningWork.finishCleaning(cleaningId, payload),
  },
};

/** Of two entries with the same target, the later one supersedes the earlier. */
export const getOperationTarget = ({ sessionId, cleaningId, type, payload }) =>
  `${sessionId}:${cleaningId}:${OPERATIONS[type].getTarget(payload)}`;

/** Resolves once the server has committed the entry. */
export const sendOperation = async ({ type, cleaningId, payload }, dependencies) => {
  const response = await OPERATIONS[type].send(dependencies, cleaningId, payload);
  assertAcknowledged(response.id);
};
