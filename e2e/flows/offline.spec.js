import { signInCleaner } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";
import {
  answerReportQuestions,
  completeChecklist,
  expectAfterPhotos,
  flagLowSupply,
  openCleaningReview,
  submitPurchase,
  takePhoto,
  waitForOfflineCopy,
} from "./support/steps.js";

/** Opens the cleaning after a cold start with no network. */
const startCleaningOffline = async (phone, cleaning) => {
  await waitForOfflineCopy(phone, cleaning);
  await phone.disconnectNetwork();
  await phone.launchApp();
  await phone.tapButton("Start cleaning");
};

test("check 7: three photos taken offline go from queued to sent and reach the owner", async ({
  rental: { owner, cleaner },
  cleaning,
  openOwnerApp,
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await startCleaningOffline(phone, cleaning);
  await phone.tapButton("After photo");

  for (let index = 0; index < 3; index++) await takePhoto(phone);

  await expect(phone.getButton("Photo: Queued")).toHaveCount(3);
  expect((await owner.api.get(`/cleanings/${cleaning.id}`)).photos).toEqual([]);

  await phone.reconnectNetwork();

  await expect(phone.getButton("Photo: Sent")).toHaveCount(3);
  const ownerPhone = await openOwnerApp(owner);
  await openCleaningReview(ownerPhone);
  await expectAfterPhotos(ownerPhone, 3);
});

test("a whole cleaning done offline survives a cold start and arrives once", async ({
  rental: { owner, cleaner },
  cleaning,
  openOwnerApp,
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await startCleaningOffline(phone, cleaning);

  await completeChecklist(phone);
  await answerReportQuestions(phone, "Cracked stove top");
  await phone.tapButton("Send to owner");
  await flagLowSupply(phone, "Toilet paper");
  await submitPurchase(phone, "Sponges", "12,50");
  await phone.fillField("Notes for the owner", "The guests left a charger.");
  await phone.tapButton("Finish");
  await expect(phone.getText("The guests left a charger.")).toBeVisible();
  await expect(phone.getText("4 photos still to send")).toBeVisible();
  await phone.launchApp();
  await phone.tapButton("View cleaning");
  await expect(phone.getText("4 photos still to send")).toBeVisible();
  await phone.reconnectNetwork();

  await expect(phone.getText("Everything is sent")).toBeVisible();
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Shopping");
  await expect(ownerPhone.getCheckbox(/^Toilet paper/)).toHaveCount(1);
  await ownerPhone.openTab("Payments");
  await expect(ownerPhone.getHeading("$50.00")).toBeVisible();
  await expect(ownerPhone.getButton(/^Sponges/)).toHaveText([/\$12\.50/]);
  await ownerPhone.openTab("Inbox");
  await expect(ownerPhone.getButton(/^Cracked stove top/)).toHaveCount(1);
  await expect(ownerPhone.getButton(/^Cleaning finished/)).toHaveCount(1);
  await ownerPhone.tapButton(/^Cleaning finished/);
  await expect(ownerPhone.getText("The guests left a charger.")).toBeVisible();
  await expect(ownerPhone.getButton(/^(Kitchen|Bathroom) 1 of 1/)).toHaveCount(2);
  await expectAfterPhotos(ownerPhone, 2);
});

test("a Finish that arrives after a cancellation earns a fee only if the owner pays anyway", async ({
  rental: { owner, cleaner },
  cleaning,
  openOwnerApp,
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await startCleaningOffline(phone, cleaning);
  await owner.api.post(`/cleanings/${cleaning.id}/cancel`);

  await completeChecklist(phone);
  await phone.tapButton("Finish");
  await expect(phone.getHeading("Cleaning finished")).toBeVisible();
  await phone.reconnectNetwork();

  await expect(phone.getHeading("Cleaning cancelled")).toBeVisible();
  await expect(phone.getText("Everything is sent")).toBeVisible();
  await phone.tapButton("Back to schedule");
  await phone.openTab("Earnings");
  await expect(phone.getHeading("Nothing here yet")).toBeVisible();

  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Inbox");
  await ownerPhone.tapButton(/^Finished after a change/);
  await expectAfterPhotos(ownerPhone, 2);
  await ownerPhone.tapButton("Pay for it anyway");
  await ownerPhone.tapButton("Add extra fee");

  await expect(ownerPhone.getSheet()).toBeHidden();
  await expect(ownerPhone.getButton("Pay for it anyway")).toBeHidden();
  await expect(phone.getText("Extra fee")).toBeVisible();
  await expect(phone.getText(/^\$/).first()).toHaveText("$50.00");
});

test("a changed door code is on the phone before the signal is lost", async ({
  rental: { owner, cleaner, house },
  cleaning,
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await waitForOfflineCopy(phone, cleaning);

  await owner.api.put(`/houses/${house.id}`, { ...house, entryNotes: "Lockbox 7350" });
  await waitForOfflineCopy(phone, cleaning, "Lockbox 7350");
  await startCleaningOffline(phone, cleaning);

  await expect(phone.getText("Lockbox 7350")).toBeVisible();
});

test("a photo queued under a replaced link is sent when the new link is opened", async ({
  rental: { owner, cleaner },
  cleaning,
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await startCleaningOffline(phone, cleaning);
  await phone.tapButton("After photo");
  await takePhoto(phone);
  const { linkToken } = await signInCleaner(owner, cleaner.id);
  await phone.reconnectNetwork();
  await expect(phone.getText(/^1 unsent item is safe on this phone/)).toBeVisible();

  await phone.launchApp(`/join#${linkToken}`);

  await phone.tapButton("Continue cleaning");
  await phone.tapButton(/^Kitchen/);
  await expect(phone.getButton(/^After · .*Sent/)).toHaveCount(1);
});
