import { cleanAreas, finishCleaning } from "../../dev/demoData/cleaningWork.js";
import { createCleaning, sendMessage } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";
import { enableNotifications, expectAfterPhotos, openCleaningReview } from "./support/steps.js";

/** The path with which the browser's notification stand-in reports a tap on `push`. */
const buildTapPath = ({ recipientId, event, payload }) =>
  `/?${new URLSearchParams({ notification: JSON.stringify({ recipientId, event, payload }) })}`;

test("a tap on a push opens its cleaning from a cold start", async ({
  rental: { owner, cleaner },
  cleaning,
  outbox,
  openOwnerApp,
}) => {
  const phone = await openOwnerApp(owner);
  await enableNotifications(phone);
  await finishCleaning(cleaner, cleaning, "The guests left a charger.");
  await expect.poll(() => outbox.listPushes(owner, "finished")).toHaveLength(1);

  await phone.launchApp(buildTapPath(outbox.listPushes(owner, "finished")[0]));

  await expect(phone.getText("The guests left a charger.")).toBeVisible();
  await phone.tapButton("Back");
  await expect(phone.getButton(/^Harbor Cottage/)).toBeVisible();
});

test("an owner without notifications gets the alert by email", async ({
  rental: { owner, cleaner },
  cleaning,
  outbox,
  openOwnerApp,
  openCleanerApp,
}) => {
  await cleanAreas(cleaner, cleaning);
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.tapButton("Dismiss");
  const cleanerPhone = await openCleanerApp(cleaner);

  await cleanerPhone.tapButton("Continue cleaning");
  await cleanerPhone.tapButton("Finish");

  await expect
    .poll(() => outbox.listEmails(owner, "Cleaning finished"))
    .toMatchObject([{ text: expect.stringContaining("Harbor Cottage") }]);
  expect(outbox.listPushes(owner, "finished")).toEqual([]);
  await expect(ownerPhone.page.getByRole("tab", { name: /^Inbox.*\d/ })).toBeVisible();
});

test("an open Schedule shows a new cleaning without a refresh", async ({
  rental: { owner, cleaner, house },
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await expect(phone.getHeading("No cleanings scheduled")).toBeVisible();

  // The first could also arrive with the refetch that follows the opening of the event stream.
  for (const [index, dayOffset] of [3, 6].entries()) {
    await createCleaning(owner, house, dayOffset);
    await expect(phone.getButton(/Harbor Cottage/)).toHaveCount(index + 1);
  }
});

test("an open Cleaning Review shows the cleaner's progress without a refresh", async ({
  rental: { owner, cleaner },
  cleaning,
  openOwnerApp,
}) => {
  const phone = await openOwnerApp(owner);
  await openCleaningReview(phone);
  await expect(phone.getText("Scheduled")).toBeVisible();

  await cleanAreas(cleaner, cleaning, 1);

  await expect(phone.getText("In progress")).toBeVisible();
  await expect(phone.getButton("Kitchen 1 of 1")).toBeVisible();
  await expectAfterPhotos(phone, 1);
});

test("an open thread shows a new message without a refresh", async ({
  rental: { owner, cleaner },
  openOwnerApp,
}) => {
  const phone = await openOwnerApp(owner);
  await phone.openTab("Inbox");
  await phone.tapButton(/^Ana Souza/);
  await expect(phone.getHeading("No messages yet")).toBeVisible();

  await sendMessage(cleaner, cleaner, "I am on my way");

  await expect(phone.getText("I am on my way")).toBeVisible();
});
