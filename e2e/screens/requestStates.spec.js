import { loadDemoData } from "../../dev/demoData/loadDemoData.js";
import { createCredentials } from "../support/fixtures.js";
import { test } from "./tour.js";

/** Captures a screen while its `urlPattern` request is pending and after it fails, then retries. */
const captureRequestStates = async ({ page, t, captureScreen }, name, urlPattern, openScreen) => {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route.abort()));
  await openScreen();
  await captureScreen(`${name} loading`, { isLoading: true });

  releaseRequests();
  const errorTitle = page.getByRole("heading", { name: t("common.loadFailed") });
  await errorTitle.waitFor();
  await captureScreen(`${name} error`);

  await page.unroute(urlPattern);
  // A live update may have reloaded the screen already, and removed the button.
  await page
    .getByRole("button", { name: t("common.retry") })
    .evaluateAll(([button]) => button?.click());
  await errorTitle.waitFor({ state: "hidden" });
};

test("owner requests", async ({ tour, backend }) => {
  const { tapKey, tapText } = tour;
  const captureStates = (...parameters) => captureRequestStates(tour, ...parameters);
  const { owner } = await loadDemoData(backend.api, backend.standIns, {
    ...createCredentials(),
    language: tour.language,
  });

  await captureStates("houses", "**/houses", () => tour.signInOwner(owner));
  await captureStates("house", "**/cleanings", () => tapText(/^Dune House/));
  await captureStates("calendars", "**/calendar-connections", () => tapKey("calendars.title"));
  await tapKey("common.back");
  await captureStates("review", "**/cleanings/*", () => tapText("Marta"));
  await captureStates("claim kit", "**/claim-kit", () => tapKey("claimKit.make"));
  for (let depth = 3; depth > 0; depth--) await tapKey("common.back");
  await captureStates("inbox", "**/threads", () => tapKey("tabs.Inbox", "tab"));
  await captureStates("shopping", "**/supply-flags", () => tapKey("tabs.Shopping", "tab"));
  await captureStates("payments", "**/balances", () => tapKey("tabs.Payments", "tab"));

  await tour.page.route("**/payments", () => {});
  await tapKey("payments.markPaid");
  await tapKey("payments.markPaid");
  await tour.captureScreen("submitting");
});

test("cleaner requests", async ({ tour, backend }) => {
  const { tapKey } = tour;
  const captureStates = (...parameters) => captureRequestStates(tour, ...parameters);
  const { ana } = await loadDemoData(backend.api, backend.standIns, createCredentials());
  await ana.api.patch("/cleaner", { language: tour.language });

  await captureStates("schedule", "**/schedule", () => tour.openLink(ana));
  await captureStates("notifications", "**/notifications", () => tapKey("notifications.title"));
  await tapKey("common.back");
  await captureStates("messages", "**/messages", () => tapKey("tabs.Messages", "tab"));
  await captureStates("earnings", "**/ledger", () => tapKey("tabs.Earnings", "tab"));
});
