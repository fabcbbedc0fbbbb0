import { randomUUID } from "node:crypto";

import { loadDemoData } from "../../dev/demoData/loadDemoData.js";
import { createCredentials } from "../support/fixtures.js";
import { test } from "./tour.js";

const findNextCleaning = async (owner, house) =>
  (await owner.api.get(`/houses/${house.id}/cleanings`)).items[0];

/** Answers as the server does for messages that the translator has failed on. */
const removeTranslations = async (route) => {
  const response = await route.fetch();
  const items = (await response.json()).items.map((message) => ({
    ...message,
    translatedText: null,
    translationStatus: "failed",
  }));
  await route.fulfill({ response, json: { items, nextCursor: null } });
};

test("owner exceptions", async ({ tour, backend }) => {
  const { page, t, language, captureScreen, tapKey, tapText, waitForText } = tour;
  const { owner, ana, harbor, pine } = await loadDemoData(backend.api, backend.standIns, {
    ...createCredentials(),
    language,
  });
  await ana.api.put("/cleaning-confirmations", {
    cleaningIds: [(await findNextCleaning(owner, pine)).id],
    status: "declined",
  });
  const { id } = await findNextCleaning(owner, harbor);
  await owner.api.post(`/cleanings/${id}/cancel`);
  const photos = harbor.areas
    .slice(2)
    .map((area) => ({ id: randomUUID(), areaId: area.id, phase: "after" }));
  await ana.api.post(`/cleanings/${id}/finish`, { finishedAt: new Date().toISOString(), photos });

  await tour.signInOwner(owner);
  await captureScreen("declined");
  await tapText(/^Pine Loft/);
  await captureScreen("open issues");
  await tapKey("common.back");
  await tapText(/^Harbor Cottage/);
  await tapText(t("cleanings.statuses.cancelled"));
  await captureScreen("late finish");
  await captureScreen("expected photos", { scrollTo: t("photos.expected") });
  await tapKey("common.back");
  await tapKey("common.back");

  await page.route("**/messages", (route) =>
    route.request().method() === "POST" ? route.abort() : removeTranslations(route),
  );
  await tapKey("messages.message");
  await page.getByRole("textbox").fill("OK");
  await tapKey("messages.send");
  await waitForText(t("messages.notSent"));
  await captureScreen("message failed");
  await page.unrouteAll({ behavior: "ignoreErrors" });

  // A house without its fields makes the Houses screen throw.
  await page.route("**/houses", (route) => route.fulfill({ json: { items: [{}] } }));
  await page.reload();
  await waitForText(t("crash.title"));
  await captureScreen("crash");
});
