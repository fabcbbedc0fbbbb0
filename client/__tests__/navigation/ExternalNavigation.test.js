import { screen } from "@testing-library/react-native";

import { CLEANER_ID, CLEANING_ID } from "../support/records";
import { openCleaningRun, renderCleanerApp } from "../support/renderApp";
import { runAndSettle } from "../support/time";
import { t } from "../support/translations";

const tapBookedPush = (phone, recipientId, payload) =>
  runAndSettle(() => phone.tapNotification({ recipientId, event: "booked", payload }));

test("a push about a cleaning opens it", async () => {
  const { phone } = await renderCleanerApp();

  await tapBookedPush(phone, CLEANER_ID, { cleaningId: CLEANING_ID });

  expect(screen.getByRole("checkbox", { name: "Sink" })).toBeOnTheScreen();
});

test("a summary push returns to the Schedule", async () => {
  const { phone } = await openCleaningRun();

  await tapBookedPush(phone, CLEANER_ID, { cleaningCount: 12, houseId: "house-1" });

  expect(screen.getByRole("button", { name: t("schedule.start") })).toBeOnTheScreen();
});

test("a push for a session that has ended opens nothing", async () => {
  const { phone } = await renderCleanerApp();

  await tapBookedPush(phone, "ended-session", { cleaningId: CLEANING_ID });

  expect(screen.getByRole("button", { name: t("schedule.start") })).toBeOnTheScreen();
});
