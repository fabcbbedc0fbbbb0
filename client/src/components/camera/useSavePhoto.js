import { useContext } from "react";

import { useServices } from "../../hooks/appContext";
import { useReportError } from "../../hooks/feedback";
import { useEnqueuePhoto } from "../../hooks/queue";
import { resizeImage } from "../../services/images";
import { formatStampTime } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import { StampContext } from "./StampHost";

const PHOTO_LONG_EDGE_PIXELS = 1600;

/** Returns a function that resizes a capture, burns the stamp in, and queues the result. */
export const useSavePhoto = (cleaning) => {
  const stampImage = useContext(StampContext);
  const enqueuePhoto = useEnqueuePhoto(cleaning);
  const reportError = useReportError();
  const { photoFiles } = useServices();
  const { houseName, timezone } = cleaning;

  return async (captureUri, subject) => {
    const takenAt = new Date().toISOString();
    const timeText = formatStampTime(takenAt, timezone);
    // If a step fails, the result of the step before it is kept.
    const uris = [captureUri];
    try {
      const image = await resizeImage(captureUri, PHOTO_LONG_EDGE_PIXELS);
      uris.push(image.uri);
      uris.push(await stampImage({ image, houseName, timeText }));
    } catch (error) {
      reportError(error);
    }
    try {
      await enqueuePhoto(uris.pop(), {
        ...subject,
        takenAt,
        stampText: joinDetails(houseName, timeText),
      });
    } finally {
      await Promise.all(uris.map(photoFiles.deleteTemporaryFile)).catch(reportError);
    }
  };
};
