import { createPurchase, finishCleaning } from "../../dev/demoData/cleaningWork.js";
import { createCleaning } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";

test("check 10: two fees of 50.00 and a 12.00 purchase, less 60.00 paid, leave 52.00", async ({
  rental: { owner, cleaner, house },
  cleaning,
  openOwnerApp,
  openCleanerApp,
}) => {
  await finishCleaning(cleaner, await createCleaning(owner, house, -3));
  await finishCleaning(cleaner, cleaning);
  await createPurchase(cleaner, cleaning, "Sponges", 12_00);
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Payments");
  await expect(ownerPhone.getButton(/Ana Souza/)).toContainText("$100.00");
  await ownerPhone.tapButton("Approve");
  await expect(ownerPhone.getButton(/Ana Souza/)).toContainText("$112.00");

  await ownerPhone.tapButton("Mark paid");
  await ownerPhone.fillField("Amount (USD)", "60.00");
  await ownerPhone.tapButton("Mark paid");

  await expect(ownerPhone.getButton(/Ana Souza/)).toContainText("$52.00");
  const cleanerPhone = await openCleanerApp(cleaner);
  await cleanerPhone.openTab("Earnings");
  await expect(cleanerPhone.getText(/^\$/).first()).toHaveText("$52.00");
});
