import { createIdleTimeout } from "../../utils/idleTimeout";
import { REQUEST_TIMEOUT_MS } from "./httpClient";

/** @import { Photo } from "./generated/types" */

export const createPhotosApi = (http) => ({
  /**
   * Times out only when the transfer stalls, so that a weak signal still finishes.
   * @returns {Promise<Photo>}
   */
  uploadPhoto: async (cleaningId, fields, filePart) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) form.append(name, value);
    }
    form.append("file", filePart);

    const idleTimeout = createIdleTimeout(REQUEST_TIMEOUT_MS);
    try {
      return await http.post(`/cleanings/${cleaningId}/photos`, form, {
        timeout: 0,
        signal: idleTimeout.signal,
        onUploadProgress: idleTimeout.restart,
        "axios-retry": { retries: 0 },
      });
    } finally {
      idleTimeout.clear();
    }
  },
  deletePhoto: (cleaningId, photoId) => http.delete(`/cleanings/${cleaningId}/photos/${photoId}`),
  /** @returns {Promise<Uint8Array>} */
  downloadPhoto: async (id) =>
    new Uint8Array(await http.get(`/photos/${id}/content`, {}, { responseType: "arraybuffer" })),
  buildImageSource: (id) => http.buildSource(`/photos/${id}/content`),
  buildThumbnailSource: (id) => http.buildSource(`/photos/${id}/content?size=thumbnail`),
});
