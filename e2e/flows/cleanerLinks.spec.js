import { createCleaning } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";
import { createRental } from "./support/rental.js";
import { completeChecklist, expectAfterPhotos, openCleaningReview } from "./support/steps.js";

const revokeLink = async (phone) => {
  await phone.openTab("Cleaners");
  await phone.tapButton("Options for Ana Souza");
  await phone.tapButton("Revoke link");
  await expect(phone.getHeading("Revoke this link?")).toBeVisible();
  await phone.tapButton("Revoke link");
  await expect(phone.getText("No link")).toBeVisible();
};

/** Keeps every photo upload pending until the returned function is called. */
const pauseUploads = async (phone) => {
  let resumeUploads;
  const resumed = new Promise((resolve) => (resumeUploads = resolve));
  await phone.page.route("**/cleanings/*/photos", (route) => resumed.then(() => route.continue()));
  return resumeUploads;
};

test("check 5: a link opens the Schedule on a second phone until it is revoked", async ({
  rental: { owner, house },
  openApp,
  openOwnerApp,
}) => {
  await createCleaning(owner, house, 3);
  await createCleaning(owner, house, 6);
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Cleaners");
  await ownerPhone.tapButton("New link");
  await ownerPhone.tapButton("Create new link");
  const link = await ownerPhone.getText(/\/join#/).textContent();
  await ownerPhone.tapButton("Close");

  const cleanerPhone = await openApp(link);

  await expect(cleanerPhone.getButton(/Harbor Cottage/)).toHaveCount(2);

  await revokeLink(ownerPhone);
  await cleanerPhone.launchApp();

  await expect(cleanerPhone.getHeading("Ask your owner for a new link")).toBeVisible();
  await expect(cleanerPhone.getText("Harbor Cottage")).toHaveCount(0);
});

test("one owner's revocation leaves the other owner's queued photos uploading", async ({
  backend,
  openOwnerApp,
  openCleanerApp,
}) => {
  const revoked = await createRental(backend.api, {
    owner: { displayName: "Daniel Reed" },
    house: { name: "Pine Loft", defaultCheckout: "10:00" },
  });
  const retained = await createRental(backend.api);
  for (const { owner, house } of [revoked, retained]) await createCleaning(owner, house, 0);
  const revokingPhone = await openOwnerApp(revoked.owner);
  const phone = await openCleanerApp(revoked.cleaner);
  await phone.launchApp(`/join#${retained.cleaner.linkToken}`);
  await expect(phone.getText(/^(Pine Loft|Harbor Cottage|Daniel.*|Olivia.*)$/)).toHaveText([
    "Pine Loft",
    /Daniel/,
    "Harbor Cottage",
    /Olivia/,
  ]);

  await phone.getButton("Start cleaning").first().click();
  await completeChecklist(phone);
  await phone.tapButton("Finish");
  await expect(phone.getText("Everything is sent")).toBeVisible();
  await phone.tapButton("Back to schedule");
  const resumeUploads = await pauseUploads(phone);
  await phone.tapButton("Start cleaning");
  await completeChecklist(phone);
  await phone.tapButton("Back");
  await revokeLink(revokingPhone);

  await expect(phone.getText(/^Your link from Daniel Reed no longer works/)).toBeVisible();
  await expect(phone.getText(/^(Pine Loft|Harbor Cottage)$/)).toHaveText(["Harbor Cottage"]);
  await expect(phone.getText(/^Sending 2 photos/)).toBeVisible();

  resumeUploads();

  const retainedPhone = await openOwnerApp(retained.owner);
  await openCleaningReview(retainedPhone);
  await expectAfterPhotos(retainedPhone, 2);
  await expect(phone.getText(/^Sending/)).toBeHidden();
  await revokingPhone.openTab("Payments");
  await expect(revokingPhone.getHeading("$50.00")).toBeVisible();
});
