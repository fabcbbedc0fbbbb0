import sharp from "sharp";

import { cleanAreas } from "../../dev/demoData/cleaningWork.js";
import { createCleaning } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";
import { createRental } from "./support/rental.js";
import { extractStamp, listMatchingTexts } from "./support/stamp.js";
import {
  answerReportQuestions,
  enableNotifications,
  flagLowSupply,
  takePhoto,
} from "./support/steps.js";

test("check 6: the uploaded photo has the house, date and time burned in", async ({
  backend,
  openCleanerApp,
}) => {
  // The phone is in New York, and the stamp must show the house's local time.
  const { owner, cleaner, house } = await createRental(backend.api, {
    house: { timezone: "America/Phoenix" },
  });
  const { id } = await createCleaning(owner, house, 0);
  const phone = await openCleanerApp(cleaner);
  await phone.tapButton("Start cleaning");
  await phone.tapButton("After photo");
  await expect(phone.getHeading("Kitchen")).toBeVisible();
  await phone.page.clock.setFixedTime("2031-03-08T12:07:00-07:00");

  await takePhoto(phone);

  await expect(phone.getButton("Photo: Sent")).toBeVisible();
  const [photo] = (await owner.api.get(`/cleanings/${id}`)).photos;
  const jpegBytes = await owner.api.download(`/photos/${photo.id}/content`);
  const { format, width, height } = await sharp(jpegBytes).metadata();
  expect(format).toBe("jpeg");
  expect(Math.max(width, height)).toBe(1600);

  const { leftPixels, rightPixels } = await extractStamp(jpegBytes);
  const houseNames = ["Harbor Cottage", "Harbor College", "Dune House"];
  expect(await listMatchingTexts(phone.page, leftPixels, houseNames)).toEqual(["Harbor Cottage"]);
  const expectedTime = "2031-03-08 12:07 MST";
  const times = [expectedTime, "2031-03-08 12:08 MST", "2031-03-01 12:07 MST"];
  expect(await listMatchingTexts(phone.page, rightPixels, times)).toEqual([expectedTime]);
});

test("check 8: Finish needs an after photo of each area, then alerts the owner", async ({
  rental: { owner, cleaner },
  cleaning,
  outbox,
  openOwnerApp,
  openCleanerApp,
}) => {
  await cleanAreas(cleaner, cleaning, 1);
  const ownerPhone = await openOwnerApp(owner);
  await enableNotifications(ownerPhone);
  const phone = await openCleanerApp(cleaner);
  await phone.tapButton("Continue cleaning");
  await phone.getCheckbox("Scrub the toilet").click();

  await phone.tapButton("Finish");

  await expect(phone.getHeading("1 area needs an after photo")).toBeVisible();
  await expect(phone.getButton(/Kitchen|Bathroom/)).toHaveText([/Bathroom/]);
  expect(outbox.listPushes(owner, "finished")).toEqual([]);

  await phone.tapButton("Bathroom");
  await takePhoto(phone);
  await phone.tapButton("Done");
  await phone.tapButton("Finish");

  await expect(phone.getHeading("Cleaning finished")).toBeVisible();
  await expect
    .poll(() => outbox.listPushes(owner, "finished"))
    .toMatchObject([{ title: "Cleaning finished", payload: { cleaningId: cleaning.id } }]);
  await ownerPhone.openTab("Inbox");
  await expect(ownerPhone.getButton(/^Cleaning finished.*Harbor Cottage/)).toBeVisible();
});

test("check 9: a flagged supply is needed on the owner's Shopping List", async ({
  rental: { owner, cleaner, house },
  openOwnerApp,
  openCleanerApp,
}) => {
  await createCleaning(owner, house, 0);
  const cleanerPhone = await openCleanerApp(cleaner);
  await cleanerPhone.tapButton("Start cleaning");

  await flagLowSupply(cleanerPhone, "Toilet paper");

  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Shopping");
  await expect(ownerPhone.getCheckbox(/^Toilet paper Needed · Ana/)).not.toBeChecked();
  await expect(ownerPhone.getText("Harbor Cottage")).toBeVisible();
});

test("a confirmed AI summary is in the report in the owner's Inbox", async ({
  rental: { owner, cleaner, house },
  openOwnerApp,
  openCleanerApp,
}) => {
  const expectedSummary = "Damage: Cracked stove top. It is unsafe, and guests caused it.";
  await createCleaning(owner, house, 0);
  const cleanerPhone = await openCleanerApp(cleaner);
  await cleanerPhone.tapButton("Start cleaning");

  await answerReportQuestions(cleanerPhone, "Cracked stove top");
  await expect(cleanerPhone.getText(expectedSummary)).toBeVisible();
  await cleanerPhone.tapButton("Send to owner");

  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Inbox");
  await ownerPhone.tapButton(/^Cracked stove top.*Harbor Cottage · Kitchen/);
  await expect(ownerPhone.getText(expectedSummary)).toBeVisible();
});
