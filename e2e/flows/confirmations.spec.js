import { createCleaner, createCleaning } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";

test("the owner sees a cleaning go from undelivered to delivered to confirmed", async ({
  rental: { owner, cleaner, house },
  openOwnerApp,
  openCleanerApp,
}) => {
  await createCleaning(owner, house, 4);
  const houseCard = (await openOwnerApp(owner)).getButton(/^Harbor Cottage/);
  await expect(houseCard).toContainText("Ana · Not on her phone yet");

  const cleanerPhone = await openCleanerApp(cleaner);
  await expect(houseCard).toContainText("Ana · Not confirmed yet");

  await cleanerPhone.tapButton("Confirm");
  await expect(houseCard).toContainText("Ana · Confirmed");
});

test("Confirm all confirms every new cleaning", async ({
  rental: { owner, cleaner, house },
  openOwnerApp,
  openCleanerApp,
}) => {
  for (const dayOffset of [3, 6, 9]) await createCleaning(owner, house, dayOffset);
  const cleanerPhone = await openCleanerApp(cleaner);

  await cleanerPhone.tapButton("Confirm all 3 new cleanings");

  await expect(cleanerPhone.getButton(/Harbor Cottage.*Confirmed/)).toHaveCount(3);
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.tapButton(/^Harbor Cottage/);
  await expect(ownerPhone.getButton(/Ana · Confirmed/)).toHaveCount(3);
});

test("a declined cleaning shows the owner a banner until she reassigns it", async ({
  rental: { owner, cleaner, house },
  openOwnerApp,
  openCleanerApp,
}) => {
  await createCleaner(owner, { displayName: "Marta Silva" });
  await createCleaning(owner, house, 4);
  const ownerPhone = await openOwnerApp(owner);
  const cleanerPhone = await openCleanerApp(cleaner);

  await cleanerPhone.tapButton("I can’t");
  await expect(cleanerPhone.getHeading("Can’t do this one?")).toBeVisible();
  await cleanerPhone.tapButton("I can’t");

  await expect(cleanerPhone.getText("You can’t come")).toBeVisible();
  await expect(ownerPhone.getText(/^Ana can’t come/)).toBeVisible();

  await ownerPhone.tapButton("Reassign");
  await ownerPhone.selectOption(/Marta Silva/);
  await ownerPhone.tapButton("Save");

  await expect(ownerPhone.getButton(/^Harbor Cottage/)).toContainText("Marta");
  await expect(ownerPhone.getText(/can’t come/)).toBeHidden();
  await expect(cleanerPhone.getHeading("No cleanings scheduled")).toBeVisible();
});
