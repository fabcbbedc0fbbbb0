import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { extractImages, extractText, getDocumentProxy } from "unpdf";

/** The stand-in for expo-print launches a browser of its own. */
const BUILD_TIMEOUT_MS = 60_000;
const THUMBNAIL_EDGE_PIXELS = 32;

// pdf.js trims its font buffers with this method, which Node has from version 21.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function trimBuffer(byteLength) {
  return this.slice(0, byteLength);
};

export const computeChecksum = (bytes) => createHash("sha256").update(bytes).digest("hex");

/** Taps a share button, and returns the `{fileName, bytes}` that the share sheet would get. */
export const shareFile = async (phone, buttonName) => {
  const downloadEvent = phone.page.waitForEvent("download", { timeout: BUILD_TIMEOUT_MS });
  await phone.tapButton(buttonName);
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

/** Each page's `text`, its `images` in drawing order, and `findPosition(text)` in points. */
export const readPdfPages = async (bytes) => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const readPage = async (text, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    return {
      text: text.replace(/\s+/g, " "),
      images: await extractImages(pdf, index + 1),
      findPosition: (searchText) => {
        const [x, y] = items.find(({ str }) => str.includes(searchText)).transform.slice(-2);
        return { x, y };
      },
    };
  };
  return Promise.all((await extractText(pdf)).text.map(readPage));
};

const createThumbnail = (image) =>
  image.resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS).removeAlpha().raw().toBuffer();

/** The mean difference per channel, from 0 to 255, between an image of a PDF page and a JPEG. */
export const computeImageDifference = async ({ data, width, height, channels }, jpegBytes) => {
  const actual = await createThumbnail(sharp(data, { raw: { width, height, channels } }));
  const expected = await createThumbnail(sharp(jpegBytes));
  const total = actual.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0);
  return total / actual.length;
};
