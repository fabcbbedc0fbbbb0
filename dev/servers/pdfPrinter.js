import { chromium } from "@playwright/test";

import { getChromiumOptions } from "./chromium.js";

/** Does for the preview what expo-print does on a phone. */
export const renderPdf = async (html) => {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: "Letter", printBackground: true });
  } finally {
    await browser.close();
  }
};
