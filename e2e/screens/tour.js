import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { createInstance } from "i18next";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { test as base } from "../support/fixtures.js";

const createTranslator = (language) => {
  const translation = JSON.parse(
    readFileSync(join(import.meta.dirname, `../../client/src/locales/${language}.json`)),
  );
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
};

const listSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
};

const IDLE_DURATION_MS = 400;

/** Returns a function that tells whether photos and live updates have stopped loading. */
const trackNetworkActivity = (page) => {
  const pendingPhotos = new Set();
  let lastActivityTime = Date.now();
  const recordCompletion = (request) => {
    pendingPhotos.delete(request);
    lastActivityTime = Date.now();
  };
  page.on("request", (request) => request.url().includes("/content") && pendingPhotos.add(request));
  page.on("requestfinished", recordCompletion);
  page.on("requestfailed", recordCompletion);
  return () => pendingPhotos.size === 0 && Date.now() - lastActivityTime > IDLE_DURATION_MS;
};

/**
 * A tour walks through screens and calls `captureScreen` in each state. `npm run screenshots`
 * saves an image there, and `npm test` runs axe there.
 */
export const test = base.extend({
  screenshotDirectory: [undefined, { option: true }],

  tour: async ({ openPhone, locale, screenshotDirectory }, provideFixture, testInfo) => {
    const language = locale === "pt-BR" ? "pt-BR" : "en";
    const t = await createTranslator(language);
    const page = await openPhone();
    const isNetworkIdle = trackNetworkActivity(page);
    let captureCount = 0;

    /** `scrollTo` is a text to bring into view first. */
    const captureScreen = async (name, { isLoading = false, scrollTo } = {}) => {
      const skeletons = page.getByRole("progressbar", { name: t("common.loading") });
      await (isLoading
        ? expect(skeletons.first()).toBeVisible()
        : expect(skeletons).toHaveCount(0));
      if (scrollTo)
        await page
          .getByText(scrollTo)
          .filter({ visible: true })
          .last()
          .evaluate((element) => element.scrollIntoView({ block: "center" }));
      if (!screenshotDirectory)
        return expect.soft(await listSeriousViolations(page), name).toEqual([]);

      await expect.poll(isNetworkIdle, { intervals: [100] }).toBe(true);
      const fileName =
        `${testInfo.title} ${String(++captureCount).padStart(2, "0")} ${name}.png`.replaceAll(
          " ",
          "-",
        );
      return page.screenshot({ path: join(screenshotDirectory, fileName), animations: "disabled" });
    };

    const tapText = (name, role = "button") => page.getByRole(role, { name }).first().click();
    const tapKey = (key, role = "button") =>
      page
        .getByRole(role, { name: t(key), exact: role === "button" })
        .first()
        .click();
    const fillField = (key, text) =>
      page
        .getByRole("textbox", { name: t(key) })
        .first()
        .fill(text);
    const waitForText = (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

    const signInOwner = async ({ email, password }) => {
      await page.goto(process.env.APP_URL);
      await fillField("auth.email", email);
      await fillField("auth.password", password);
      await tapKey("auth.signIn");
      await expect(page.getByRole("tablist")).toBeVisible();
    };
    const openLink = async ({ linkToken }) => {
      // A URL that differs only in its fragment would not start the app again.
      await page.goto("about:blank");
      await page.goto(`${process.env.APP_URL}/join#${linkToken}`);
    };

    /** Captures the sheet that is open, and closes it. */
    const captureSheet = async (name) => {
      await expect(page.getByRole("dialog")).toBeVisible();
      await captureScreen(name);
      await tapKey("common.close");
    };

    await provideFixture({
      page,
      t,
      language,
      captureScreen,
      captureSheet,
      tapText,
      tapKey,
      fillField,
      waitForText,
      signInOwner,
      openLink,
    });
  },
});
