import { loadDemoData } from "../../dev/demoData/loadDemoData.js";
import { createCredentials } from "../support/fixtures.js";
import { test } from "./tour.js";

test.beforeEach(async ({ tour, backend }) => {
  const { owner } = await loadDemoData(backend.api, backend.standIns, {
    ...createCredentials(),
    language: tour.language,
  });
  await tour.signInOwner(owner);
});

test("owner houses", async ({ tour }) => {
  const { t, captureScreen, captureSheet, tapKey, tapText, waitForText } = tour;
  await captureScreen("houses push prompt");
  await tapKey("notifications.prompt.owner");
  await captureScreen("houses");
  await tapKey("calendars.fix");
  await captureScreen("calendars");
  await tapKey("calendars.replace");
  await captureSheet("replace link");
  await tapKey("common.back");

  await tapText("Harbor Cottage");
  await captureScreen("house cleanings");
  await tapKey("cleanings.add");
  await captureSheet("add cleaning");
  await tapText(t("cleanings.confirmations.confirmed"));
  await captureScreen("review scheduled");
  await tapKey("cleanings.reassign");
  await captureSheet("assign cleaner");
  await tapKey("cleanings.changeTimes");
  await captureSheet("change times");
  await tapText(t("common.optionsFor", { name: "Harbor Cottage" }));
  await captureScreen("review menu");
  await tapKey("cleanings.cancel");
  await captureScreen("cancel cleaning");
  await tapKey("cleanings.cancel");
  await waitForText(t("review.restore"));
  await tapKey("review.payAnyway");
  await captureSheet("pay anyway");
  await captureScreen("review cancelled");
  await tapKey("common.back");

  await tapKey("houseDetail.tabs.Reminders", "tab");
  await captureScreen("reminders");
  await tapText("thermostat");
  await captureSheet("edit reminder");
  await tapKey("houseDetail.tabs.Todos", "tab");
  await captureScreen("to-dos");
  await tapKey("todos.add");
  await captureSheet("add to-do");
  await tapKey("houseDetail.tabs.HouseCleaners", "tab");
  await tapKey("cleaners.chooseDefault");
  await captureSheet("default cleaner");
  await tapKey("houseForm.edit");
  await captureScreen("edit house");
  await tapKey("houseForm.delete");
  await tapKey("houseForm.delete");
  await waitForText(t("errors.cleaning_in_progress"));
  await captureScreen("delete house blocked");
});

test("owner inbox", async ({ tour }) => {
  const { t, captureScreen, tapKey, tapText } = tour;
  await tapKey("tabs.Inbox", "tab");
  await captureScreen("inbox");
  await tapText(/^Ana Souza/);
  await captureScreen("thread");
  await tapKey("common.back");
  await tapKey("inbox.filters.damage", "radio");
  await tapText("Dune House");
  await captureScreen("report");
  await tapText(t("common.optionsFor", { name: "" }));
  await tapKey("reports.openCleaning");
  await captureScreen("review finished");
  await captureScreen("review sources", { scrollTo: t("review.source") });
  await tapText(t("photos.phases.after"));
  await captureScreen("photo viewer");
  await tapKey("common.close");
  await tapKey("claimKit.make");
  await captureScreen("claim kit");
});

test("owner money and team", async ({ tour }) => {
  const { t, captureScreen, captureSheet, tapKey, tapText } = tour;
  await tapKey("tabs.Shopping", "tab");
  await tapText(t("supplies.needed"), "checkbox");
  await captureScreen("shopping");
  await tapKey("supplies.add");
  await captureSheet("add item");

  await tapKey("tabs.Payments", "tab");
  await captureScreen("payments");
  await tapKey("payments.markPaid");
  await captureSheet("mark paid");
  await tapText("Harbor Cottage");
  await captureScreen("purchase");
  await tapKey("common.back");
  await tapText("Ana Souza");
  await captureScreen("ledger");
  await tapText("Bank transfer");
  await captureSheet("void payment");
  await tapKey("common.back");

  await tapKey("tabs.Cleaners", "tab");
  await captureScreen("cleaners");
  await tapText(t("common.optionsFor", { name: "Ana" }));
  await tapKey("cleaners.remove");
  await captureSheet("remove cleaner");

  await tapKey("tabs.Houses", "tab");
  await tapKey("tabs.Settings");
  await captureScreen("settings");
  await tapKey("settings.changePassword");
  await captureSheet("change password");
  await tapKey("settings.deleteAccount");
  await captureSheet("delete account");
});
