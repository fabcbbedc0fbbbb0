import { loadDemoData } from "../../dev/demoData/loadDemoData.js";
import { createCleaner, createOwner } from "../../dev/demoData/records.js";
import { createCredentials } from "../support/fixtures.js";
import { test } from "./tour.js";

const openDemoSchedule = async (tour, backend) => {
  const demo = await loadDemoData(backend.api, backend.standIns, createCredentials());
  await demo.ana.api.patch("/cleaner", { language: tour.language });
  await tour.openLink(demo.ana);
  await tour.tapKey("notifications.prompt.cleaner");
  return demo;
};

const takePhoto = async ({ page, t, tapKey }, expectedState) => {
  await tapKey("camera.takePhoto");
  await page.getByRole("button", { name: t(`queue.states.${expectedState}`) }).waitFor();
};

test("cleaner tabs", async ({ tour, backend }) => {
  const { captureScreen, captureSheet, tapKey, tapText } = tour;
  await openDemoSchedule(tour, backend);
  await captureScreen("schedule");
  await tapKey("schedule.decline");
  await captureSheet("decline");
  await tapText("Pine Loft");
  await captureScreen("upcoming cleaning");
  await tapKey("run.afterPhoto");
  await captureSheet("start early");
  await tapKey("common.back");
  await tapKey("notifications.title");
  await captureScreen("notifications");
  await tapKey("common.back");
  await tapKey("schedule.pastCleanings");
  await captureScreen("past cleanings");
  await tapKey("common.back");
  for (const tab of ["Messages", "Settings", "Earnings"]) {
    await tapKey(`tabs.${tab}`, "tab");
    await captureScreen(tab);
  }
  await tapKey("purchases.log");
  await captureSheet("choose cleaning");
});

test("cleaner tools", async ({ tour, backend }) => {
  const { t, captureScreen, tapKey, tapText, fillField, waitForText } = tour;
  await openDemoSchedule(tour, backend);
  await tapKey("schedule.continue");
  await tapKey("run.supplies");
  await captureScreen("low supplies");
  await tapKey("common.done");
  await tapKey("run.purchase");
  await captureScreen("purchase");
  await tapKey("purchases.submit");
  await captureScreen("purchase invalid");
  await tapKey("common.back");

  await tapKey("run.problem");
  const answers = {
    type: t("reports.type.damage"),
    area: /Kitchen|Cozinha/,
    severity: t("reports.severity.functional"),
    cause: t("reports.guestCaused.unsure"),
  };
  for (const [step, answer] of Object.entries(answers)) {
    await tapText(answer, "radio");
    await captureScreen(`report ${step}`);
    await tapKey("common.continue");
  }
  await tapKey("camera.takePhoto");
  await takePhoto(tour, "sent");
  await tapKey("common.done");
  await captureScreen("report photos");
  await tapKey("common.continue");
  await captureScreen("report description");
  await fillField("reportHelper.questions.description", "Porta do armário solta");
  await tapKey("common.continue");
  await waitForText(t("reports.aiSummary"));
  await captureScreen("report summary");
  await tapKey("reportHelper.send");
  await captureScreen("report sent", { scrollTo: t("run.yourReports") });
});

test("cleaner run", async ({ tour, backend }) => {
  const { page, t, captureScreen, captureSheet, tapKey, tapText } = tour;
  await openDemoSchedule(tour, backend);
  await tapKey("schedule.continue");
  await captureScreen("run");
  await page.evaluate(() => localStorage.setItem("cameraPermission", "denied"));
  await tapKey("run.afterPhoto");
  await captureScreen("camera denied");
  await tapKey("common.close");
  await page.evaluate(() => localStorage.removeItem("cameraPermission"));

  await page.context().setOffline(true);
  await tapKey("run.finish");
  await captureSheet("missing photos");
  await tapKey("run.afterPhoto");
  await takePhoto(tour, "queued");
  await captureScreen("camera");
  await tapText(t("queue.states.queued"));
  await captureScreen("photo viewer");
  await tapKey("common.close");
  for (let remainingCount = 2; remainingCount > 0; remainingCount--) {
    await tapText(t("camera.nextArea", { name: "" }));
    await takePhoto(tour, "queued");
  }
  await tapKey("common.done");
  await captureScreen("run offline", { scrollTo: t("photos.addAnother") });
  await tapKey("run.finish");
  await captureScreen("unchecked items");
  await tapKey("run.finishAnyway");
  await captureScreen("finished offline");
  await tapKey("run.backToSchedule");
  await captureScreen("schedule offline");

  await tapText(t("queue.offlineWithPhotos", { count: 3 }));
  await captureScreen("queue");
  await page.route(
    "**/photos",
    (route) =>
      route.fulfill({ status: 422, json: { code: "photo_checksum_mismatch", message: "" } }),
    { times: 1 },
  );
  await page.context().setOffline(false);
  await page.getByRole("button", { name: t("common.discard") }).waitFor();
  await captureScreen("queue rejected");
  await tapKey("common.retry");
  await tour.waitForText(t("queue.emptyTitle"));
  await captureScreen("queue empty");
});

test("cleaner of two owners", async ({ tour, backend }) => {
  const { page, t, language, captureScreen, tapKey, tapText, waitForText } = tour;
  const firstOwner = await createOwner(backend.api, {
    ...createCredentials(),
    displayName: "Daniel Reed",
  });
  const cleaner = await createCleaner(firstOwner, { language });
  await tour.openLink(cleaner);
  for (const tab of ["Messages", "Earnings", "Settings", "Schedule"]) {
    await tapKey(`tabs.${tab}`, "tab");
    await captureScreen(`${tab} empty`);
  }
  await tapKey("notifications.title");
  await captureScreen("notifications empty");

  const { owner, pine } = await openDemoSchedule(tour, backend);
  for (const tab of ["Messages", "Earnings", "Schedule"]) {
    await tapKey(`tabs.${tab}`, "tab");
    await captureScreen(tab);
  }
  await firstOwner.api.delete(`/cleaners/${cleaner.id}/link`);
  await waitForText(t("schedule.linkRevoked", { name: firstOwner.displayName }));
  await captureScreen("one link revoked");

  await tapText("Pine Loft");
  const [cleaning] = (await owner.api.get(`/houses/${pine.id}/cleanings`)).items;
  await owner.api.post(`/cleanings/${cleaning.id}/cancel`);
  await page.getByRole("heading", { name: t("cleanings.cancelled") }).waitFor();
  await captureScreen("cleaning cancelled");
});
