import { expect, test } from "./support/fixtures.js";
import { createRental } from "./support/rental.js";

test("check 11: an English message reaches the cleaner in Portuguese, with its original", async ({
  backend,
  openOwnerApp,
  openCleanerApp,
}) => {
  const { owner, cleaner } = await createRental(backend.api, { cleaner: { language: "pt-BR" } });
  const ownerPhone = await openOwnerApp(owner);
  const cleanerPhone = await openCleanerApp(cleaner);

  await ownerPhone.openTab("Inbox");
  await ownerPhone.tapButton(/^Ana Souza/);
  await ownerPhone.fillField("Message Ana", "Please check the drain");
  await ownerPhone.tapButton("Send");

  await cleanerPhone.openTab("Mensagens");
  await cleanerPhone.tapButton("Esconder original");
  await expect(cleanerPhone.getText("Por favor, verifique o ralo")).toBeVisible();
  await expect(cleanerPhone.getText("Please check the drain")).toBeHidden();
  await cleanerPhone.tapButton("Ver original");
  await expect(cleanerPhone.getText("Please check the drain")).toBeVisible();
});

test("a message that failed keeps its text, and Retry delivers it once", async ({
  rental: { owner, cleaner },
  openOwnerApp,
  openCleanerApp,
}) => {
  const phone = await openCleanerApp(cleaner);
  await phone.openTab("Messages");
  await expect(phone.getHeading("No messages yet")).toBeVisible();
  await phone.disconnectNetwork();
  await phone.fillField("Message Olivia", "The key is missing");
  await phone.tapButton("Send");
  await expect(phone.getText("Not sent")).toBeVisible();
  await expect(phone.getText("The key is missing")).toBeVisible();

  await phone.reconnectNetwork();
  await phone.tapButton("Retry");

  await expect(phone.getText(/ · Sent$/)).toBeVisible();
  await expect(phone.getText("Not sent")).toBeHidden();
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Inbox");
  await ownerPhone.tapButton(/^Ana Souza/);
  await expect(phone.getText(/ · Read$/)).toBeVisible();
  await expect(ownerPhone.getText("The key is missing")).toHaveCount(1);
});
