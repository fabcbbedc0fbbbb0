// Sequences of taps that several flows share.
import { expect } from "@playwright/test";

/** Accepts the prompt on Houses or the Schedule, and waits until the server has the push token. */
export const enableNotifications = async (phone) => {
  const registration = phone.page.waitForResponse(
    (response) => response.url().endsWith("/push-token") && response.request().method() === "PUT",
  );
  await phone.tapButton(/^Turn on alerts/);
  expect((await registration).ok()).toBe(true);
};

/** Waits until the Schedule's prefetch has stored a copy of the cleaning that contains `text`. */
export const waitForOfflineCopy = (phone, cleaning, text = cleaning.houseName) =>
  expect
    .poll(async () => {
      const items = await phone.page.evaluate(() => Object.entries(localStorage));
      return items.find(([key]) => key.endsWith(cleaning.id))?.[1] ?? "";
    })
    .toContain(text);

/** Presses the shutter of the open camera, and waits until the photo is saved. */
export const takePhoto = async (phone) => {
  await expect(phone.page.locator("video")).toHaveJSProperty("readyState", 4);
  const shots = phone.getButton(/^Photo: /);
  const shotCount = await shots.count();
  await phone.tapButton("Take photo");
  await expect(shots).toHaveCount(shotCount + 1);
};

/** Ticks the item of each of the rental's two areas, and takes its after photo. */
export const completeChecklist = async (phone) => {
  await phone.getCheckbox("Wipe the counters").click();
  await phone.tapButton("After photo");
  await takePhoto(phone);
  await phone.tapButton("Next area: Bathroom");
  await expect(phone.getHeading("Bathroom")).toBeVisible();
  await takePhoto(phone);
  await phone.tapButton("Back to checklist");
  await phone.getCheckbox("Scrub the toilet").click();
};

/** Answers the Report Helper's six questions about damage in the kitchen, up to its summary. */
export const answerReportQuestions = async (phone, description) => {
  await phone.tapButton("Problem");
  for (const answer of [/^Damage/, /^Kitchen/, /^Unsafe/, /^Yes/]) {
    await phone.selectOption(answer);
    await phone.tapButton("Continue");
  }
  await phone.tapButton("Take photo");
  await takePhoto(phone);
  await phone.tapButton("Done");
  await phone.tapButton("Continue");
  await phone.fillField("Describe it", description);
  await phone.tapButton("Continue");
};

export const flagLowSupply = async (phone, item) => {
  await phone.tapButton("Supplies");
  await phone.getCheckbox(item).click();
  await expect(phone.getCheckbox(item)).toBeChecked();
  await phone.tapButton("Done");
};

export const submitPurchase = async (phone, description, amount) => {
  await phone.tapButton("Purchase");
  await phone.fillField("What did you buy?", description);
  await phone.fillField("Amount (USD)", amount);
  await phone.tapButton("Receipt photo");
  await takePhoto(phone);
  await phone.tapButton("Done");
  await phone.tapButton("Ask to be paid back");
  await expect(phone.getText("Pending")).toBeVisible();
  await phone.tapButton("Back");
};

/** From Houses, opens the review of Harbor Cottage's only cleaning. */
export const openCleaningReview = async (phone, listName = "Upcoming") => {
  await phone.tapButton(/^Harbor Cottage/);
  await phone.selectOption(listName);
  await phone.tapButton(/Ana/);
};

/** From House Detail, syncs the house's only calendar and returns. */
export const syncCalendar = async (phone) => {
  await phone.tapButton("Calendars");
  await phone.tapButton("Sync now");
  await expect(phone.getText("Calendar is up to date")).toBeVisible();
  await phone.tapButton("See cleanings");
};

/** Expects `photoCount` after photos on the screen, each with a decoded image. */
export const expectAfterPhotos = async (phone, photoCount) => {
  const tiles = phone.getButton(/^After · \d/);
  await expect(tiles).toHaveCount(photoCount);
  for (const tile of await tiles.all()) {
    await tile.scrollIntoViewIfNeeded();
    await expect(tile.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  }
};
