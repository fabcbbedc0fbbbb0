import { defineConfig } from "@playwright/test";
import { join } from "node:path";

import baseConfig, { screenTourProject } from "./playwright.config.js";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

const projects = ["en", "pt-BR"].flatMap((language) =>
  VIEWPORTS.map((viewport) => {
    const name = `${language}-${viewport.width}x${viewport.height}`;
    const screenshotDirectory = join(import.meta.dirname, "../screenshots", name);
    return {
      ...screenTourProject,
      name,
      use: {
        ...screenTourProject.use,
        locale: language,
        viewport,
        deviceScaleFactor: 2,
        screenshotDirectory,
      },
    };
  }),
);

export default defineConfig({ ...baseConfig, projects });
