// Reads a photo's stamp by comparing its glyphs with a reference rendering of a text.
import sharp from "sharp";

const STAMP_FONT = "38px Inter_600SemiBold";
const BAND_HEIGHT_PIXELS = 96;
/** The text is white, on a dark band. */
const GLYPH_THRESHOLD = 140;
/** Unmatched pixels per glyph pixel. Kerning differences stay below this; a wrong digit does not. */
const MAX_MISMATCH_RATIO = 0.05;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));

/** The `{x, y}` of each glyph pixel, relative to the bounding box of them all. */
const listGlyphPixels = async (image) => {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const pixels = [...data.keys()]
    .filter((index) => data[index] > GLYPH_THRESHOLD)
    .map((index) => ({ x: index % info.width, y: Math.floor(index / info.width) }));
  const left = Math.min(...pixels.map(({ x }) => x));
  const top = Math.min(...pixels.map(({ y }) => y));
  return pixels.map(({ x, y }) => ({ x: x - left, y: y - top }));
};

/** A tolerance of one pixel absorbs antialiasing and JPEG noise. */
const countUnmatchedPixels = (pixels, otherPixels) => {
  const otherKeys = new Set(otherPixels.map(({ x, y }) => `${x},${y}`));
  const hasNeighbor = ({ x, y }) =>
    NEIGHBOR_OFFSETS.some((offset) => otherKeys.has(`${x + offset.x},${y + offset.y}`));
  return pixels.filter((pixel) => !hasNeighbor(pixel)).length;
};

/** Draws `text` on a canvas of `page`, which has the app's fonts loaded. */
const renderReference = async (page, text) => {
  const dataUrl = await page.evaluate(
    ([content, font]) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 800, height: 100 });
      const context = canvas.getContext("2d");
      context.fillRect(0, 0, canvas.width, canvas.height);
      Object.assign(context, { font, fillStyle: "white" }).fillText(content, 20, 60);
      return canvas.toDataURL();
    },
    [text, STAMP_FONT],
  );
  return sharp(Buffer.from(dataUrl.split(",")[1], "base64")).removeAlpha();
};

/** The glyph pixels in the left and the right half of the band at the bottom of `jpegBytes`. */
export const extractStamp = async (jpegBytes) => {
  const { width, height } = await sharp(jpegBytes).metadata();
  const halfBand = {
    top: height - BAND_HEIGHT_PIXELS,
    width: Math.floor(width / 2),
    height: BAND_HEIGHT_PIXELS,
  };
  const extractHalf = (left) => listGlyphPixels(sharp(jpegBytes).extract({ ...halfBand, left }));
  return { leftPixels: await extractHalf(0), rightPixels: await extractHalf(halfBand.width) };
};

/** The entries of `candidateTexts` whose reference rendering coincides with `glyphPixels`. */
export const listMatchingTexts = async (page, glyphPixels, candidateTexts) => {
  const matchingTexts = [];
  for (const text of candidateTexts) {
    const referencePixels = await listGlyphPixels(await renderReference(page, text));
    const mismatchCount =
      countUnmatchedPixels(glyphPixels, referencePixels) +
      countUnmatchedPixels(referencePixels, glyphPixels);
    if (mismatchCount / glyphPixels.length <= MAX_MISMATCH_RATIO) matchingTexts.push(text);
  }
  return matchingTexts;
};
