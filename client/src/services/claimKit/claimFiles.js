import JSZip from "jszip";

import { toSlug } from "../../utils/text";
import { AppError } from "../AppError";
import { resizeImage } from "../images";
import { buildClaimHtml } from "./claimHtml";

/** Enough for a half-page print, and small enough for expo-print's web view. */
const PRINT_LONG_EDGE_PIXELS = 900;

const createDataUri = async (photoFiles, fileName, bytes) => {
  const originalUri = await photoFiles.writeTemporaryFile(fileName, bytes);
  const { uri, base64 } = await resizeImage(originalUri, PRINT_LONG_EDGE_PIXELS, { base64: true });
  await Promise.all([originalUri, uri].map(photoFiles.deleteTemporaryFile));
  return `data:image/jpeg;base64,${base64}`;
};

const addFileNames = (photos, side) =>
  photos.map((photo, index) => ({
    ...photo,
    side,
    fileName: `${side}-${String(index + 1).padStart(2, "0")}.jpg`,
  }));

/** Downloads the kit's photos and renders its PDF. `onProgress` gets `{value, total}`. */
export const buildClaimFiles = async (kit, { api, printer, photoFiles, locale, onProgress }) => {
  const namedPhotos = [
    ...addFileNames(kit.beforePhotos, "before"),
    ...addFileNames(kit.afterPhotos, "after"),
  ];
  if (namedPhotos.length === 0) throw new AppError("no_photos_selected");
  const total = namedPhotos.length + 1;

  const photos = [];
  onProgress({ value: 0, total });
  for (const photo of namedPhotos) {
    const bytes = await api.photos.downloadPhoto(photo.id);
    photos.push({
      ...photo,
      bytes,
      dataUri: await createDataUri(photoFiles, `${photo.id}.jpg`, bytes),
    });
    onProgress({ value: photos.length, total });
  }

  const baseName = toSlug(`claim ${kit.report.houseName} ${kit.checkoutDate}`);
  const bytes = await printer.renderPdf(buildClaimHtml(kit, photos, locale));
  onProgress({ value: total, total });
  return {
    baseName,
    photos,
    pdf: { fileName: `${baseName}.pdf`, mimeType: "application/pdf", bytes },
  };
};

/** The PDF and the unchanged JPEGs, whose checksums the PDF lists. */
export const buildClaimZip = async ({ baseName, pdf, photos }) => {
  const zip = new JSZip();
  for (const { fileName, bytes } of [pdf, ...photos]) zip.file(fileName, bytes);
  return {
    fileName: `${baseName}.zip`,
    mimeType: "application/zip",
    bytes: await zip.generateAsync({ type: "uint8array" }),
  };
};
