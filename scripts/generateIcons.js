// Draws the images in client/assets: the house mark of the Welcome screen, with a sparkle.
import { join } from "node:path";
import sharp from "sharp";

import { BRAND_COLOR } from "../client/config/baseConfig.js";

const ASSET_DIRECTORY = join(import.meta.dirname, "../client/assets");
const SPARKLE_COLOR = "#5eead4";

const drawSparkle = (x, y, radius) => {
  const inset = radius * 0.16;
  return `<path transform="translate(${x} ${y})" d="M0 ${-radius}
    Q${inset} ${-inset} ${radius} 0 Q${inset} ${inset} 0 ${radius}
    Q${-inset} ${inset} ${-radius} 0 Q${-inset} ${-inset} 0 ${-radius}Z"/>`;
};

/** Feather's "home" on its 24-unit grid. `size` is in percent of the image's width. */
const drawMark = ({ size, houseColor = "white", sparkleColor = houseColor }) => `
  <g transform="translate(50 50) scale(${size / 24}) translate(-12 -12)">
    <path d="M3 9l9-7 9 7v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z M9 22V12h6v10" fill="none"
      stroke="${houseColor}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
    <g fill="${sparkleColor}">${drawSparkle(20.8, 2.9, 3)}</g>
  </g>`;

const IMAGES = [
  {
    fileName: "icon.png",
    content: `<rect width="100" height="100" fill="${BRAND_COLOR}"/>
      ${drawMark({ size: 62, sparkleColor: SPARKLE_COLOR })}`,
  },
  // A launcher may mask everything outside the central circle of 61 percent.
  { fileName: "adaptive-icon.png", content: drawMark({ size: 40, sparkleColor: SPARKLE_COLOR }) },
  { fileName: "monochrome-icon.png", content: drawMark({ size: 40 }) },
  {
    fileName: "splash-icon.png",
    content: `<rect width="100" height="100" rx="25" fill="white"/>
      ${drawMark({ size: 56, houseColor: BRAND_COLOR })}`,
  },
  // Android uses only its alpha channel.
  { fileName: "notification-icon.png", sizePixels: 96, content: drawMark({ size: 90 }) },
];

for (const { fileName, content, sizePixels = 1024 } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${sizePixels}" height="${sizePixels}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(ASSET_DIRECTORY, fileName));
}
