import { createCleaning } from "../../dev/demoData/records.js";
import { expect, test } from "./support/fixtures.js";
import { createRental } from "./support/rental.js";

test("an edited checklist reaches a cleaning in progress and keeps its ticks", async ({
  rental: { owner, cleaner, house },
  openOwnerApp,
  openCleanerApp,
}) => {
  await createCleaning(owner, house, 0);
  const cleanerPhone = await openCleanerApp(cleaner);
  await cleanerPhone.tapButton("Start cleaning");
  await cleanerPhone.getCheckbox("Wipe the counters").click();
  const ownerPhone = await openOwnerApp(owner);

  await ownerPhone.tapButton(/^Harbor Cottage/);
  await ownerPhone.tapButton("Edit house");
  await ownerPhone.tapButton("Kitchen 1 item");
  await ownerPhone.fillField("Item 1", "Polish the counters");
  await ownerPhone.tapButton("Add item");
  await ownerPhone.fillField("Item 2", "Descale the kettle");
  await ownerPhone.tapButton("Done");
  await ownerPhone.tapButton("Add area");
  await ownerPhone.fillField("Area name", "Garage");
  await ownerPhone.tapButton("Done");
  await ownerPhone.tapButton("Save house");

  await expect(cleanerPhone.getCheckbox("Polish the counters")).toBeChecked();
  await expect(cleanerPhone.getCheckbox("Descale the kettle")).not.toBeChecked();
  await expect(cleanerPhone.getButton("Garage")).toBeVisible();
});

test("a new house copies another's checklist and supplies", async ({ backend, openOwnerApp }) => {
  const { owner } = await createRental(backend.api, { house: { supplyItems: ["Pool salt"] } });
  const phone = await openOwnerApp(owner);

  await phone.tapButton("Add house");
  await phone.fillField("House name", "Dune House");
  await phone.fillField("Fee per cleaning (USD)", "80");
  await phone.tapButton("Copy from a house");
  await phone.selectOption("Harbor Cottage");
  await phone.tapButton("Save house");

  await expect(phone.getHeading("Connect its calendar")).toBeVisible();
  await phone.tapButton("Back");
  await phone.tapButton(/^Dune House/);
  await phone.tapButton("Edit house");
  await expect(phone.getButton(/\d items?$/)).toHaveText([/^Kitchen/, /^Bathroom/]);
  await expect(phone.getButton(/^Remove /)).toHaveText([/^Pool salt/]);
});

test("a reminder and a to-do reach the cleaner translated, with the originals a tap away", async ({
  backend,
  openOwnerApp,
  openCleanerApp,
}) => {
  const { owner, cleaner, house } = await createRental(backend.api, {
    cleaner: { language: "pt-BR" },
  });
  await createCleaning(owner, house, 3);
  const cleanerPhone = await openCleanerApp(cleaner);
  const ownerPhone = await openOwnerApp(owner);

  await ownerPhone.tapButton(/^Harbor Cottage/);
  await ownerPhone.openTab("Reminders");
  await ownerPhone.tapButton("Add reminder");
  await ownerPhone.fillField("Reminder", "Lock the patio door before you leave.");
  await ownerPhone.tapButton("Save");
  await ownerPhone.openTab("To-dos");
  await ownerPhone.tapButton("Add to-do");
  await ownerPhone.fillField("What needs doing", "Change the air filter");
  await ownerPhone.tapButton("Save");

  await cleanerPhone.tapButton(/Harbor Cottage.*1 pedido especial/);
  await expect(cleanerPhone.getText("Tranque a porta da varanda antes de sair.")).toBeVisible();
  await expect(cleanerPhone.getCheckbox(/^Trocar o filtro do ar/)).toBeVisible();
  await cleanerPhone.tapButton("Traduzido · Ver original");
  await expect(cleanerPhone.getText("Lock the patio door before you leave.")).toBeVisible();
  await expect(cleanerPhone.getCheckbox(/^Change the air filter/)).toBeVisible();
});
