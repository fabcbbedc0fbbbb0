import { finishCleaning } from "../../dev/demoData/cleaningWork.js";
import { createOwner } from "../../dev/demoData/records.js";
import { createCredentials } from "../support/fixtures.js";
import { expect, test } from "./support/fixtures.js";

const signUpOwner = async (phone) => {
  const { email, password } = createCredentials();
  await phone.selectOption("Create account");
  await phone.fillField("Your name", "Olivia Hart");
  await phone.fillField("Email", email);
  await phone.fillField("Password", password);
  await phone.tapButton("Create account");
};

test("check 1: sign-up on a fresh install shows the empty Houses screen", async ({ openApp }) => {
  const phone = await openApp();

  await signUpOwner(phone);

  await expect(phone.getHeading("Add your first house")).toBeVisible();
  await expect(phone.page.getByRole("tab", { name: "Houses", selected: true })).toBeVisible();
});

test("a new owner's calendar reaches her new cleaner's schedule", async ({ openApp, feed }) => {
  feed.setEvents([
    { code: "HMFIRST001", checkin: 2, checkout: 5 },
    { code: "HMSECOND02", checkin: 7, checkout: 10 },
  ]);
  const ownerPhone = await openApp();

  await signUpOwner(ownerPhone);
  await ownerPhone.getButton("Add house").last().click();
  await ownerPhone.fillField("House name", "Dune House");
  await ownerPhone.fillField("Fee per cleaning (USD)", "80");
  await ownerPhone.tapButton("Save house");
  await ownerPhone.tapButton("Add a calendar");
  await ownerPhone.fillField("Calendar link", feed.url);
  await ownerPhone.tapButton("Connect");
  await ownerPhone.tapButton("Invite your cleaner");
  await ownerPhone.fillField("Name", "Marta Silva");
  await ownerPhone.selectOption("English");
  await ownerPhone.tapButton("Create link");
  const link = await ownerPhone.getText(/\/join#/).textContent();
  const cleanerPhone = await openApp();
  await cleanerPhone.tapButton(/^I’m a cleaner with a link/);
  await cleanerPhone.fillField("Your link", link);
  await cleanerPhone.tapButton("Open my schedule");

  await expect(cleanerPhone.getHeading(/^Good \w+, Marta$/)).toBeVisible();
  await expect(cleanerPhone.getButton(/Dune House/)).toHaveCount(2);
});

test("sign-in with no house opens Add House above Houses", async ({ backend, openOwnerApp }) => {
  const owner = await createOwner(backend.api, createCredentials());

  const phone = await openOwnerApp(owner);

  await expect(phone.getField("House name")).toBeVisible();
  await phone.tapButton("Back");
  await expect(phone.getHeading("Add your first house")).toBeVisible();
});

test("the emailed code sets a new password and signs other phones out", async ({
  rental: { owner },
  outbox,
  openApp,
  openOwnerApp,
}) => {
  const newPassword = createCredentials().password;
  const listResetEmails = () => outbox.listEmails(owner, "password reset code");
  const otherPhone = await openOwnerApp(owner);
  const phone = await openApp();

  await phone.fillField("Email", owner.email);
  await phone.tapButton("Forgot it?");
  await phone.tapButton("Send code");
  await expect.poll(listResetEmails).toHaveLength(1);
  await phone.fillField(/digit code/, listResetEmails()[0].text.match(/\b\d{6,}\b/)[0]);
  await phone.fillField("New password", newPassword);
  await phone.tapButton("Save and sign in");

  await expect(phone.getButton(/^Harbor Cottage/)).toBeVisible();
  await expect(otherPhone.getText(/^You were signed out/)).toBeVisible();
  await otherPhone.fillField("Email", owner.email);
  await otherPhone.fillField("Password", newPassword);
  await otherPhone.tapButton("Sign in");
  await expect(otherPhone.getButton(/^Harbor Cottage/)).toBeVisible();
});

test("account deletion shows what is owed, then signs out owner and cleaner", async ({
  rental: { owner, cleaner },
  cleaning,
  openOwnerApp,
  openCleanerApp,
}) => {
  await finishCleaning(cleaner, cleaning);
  const cleanerPhone = await openCleanerApp(cleaner);
  const ownerPhone = await openOwnerApp(owner);

  await ownerPhone.tapButton("Settings");
  await ownerPhone.tapButton("Delete account");
  await expect(ownerPhone.getText("Ana Souza: $50.00")).toBeVisible();
  await ownerPhone.fillField("Password", owner.password);
  await ownerPhone.tapButton("Delete account");

  await expect(cleanerPhone.getHeading("Ask your owner for a new link")).toBeVisible();
  await ownerPhone.fillField("Email", owner.email);
  await expect(ownerPhone.getText(/^You were signed out/)).toBeHidden();
  await ownerPhone.fillField("Password", owner.password);
  await ownerPhone.tapButton("Sign in");
  await expect(ownerPhone.getText("That email and password don’t match.")).toBeVisible();
});

test("an owner's language applies at once and on her next phone", async ({
  rental: { owner },
  openOwnerApp,
}) => {
  const phone = await openOwnerApp(owner);

  await phone.tapButton("Settings");
  await phone.selectOption("Português");

  await expect(phone.getHeading("Ajustes")).toBeVisible();
  const nextPhone = await openOwnerApp(owner);
  await expect(nextPhone.page.getByRole("tab", { name: "Casas" })).toBeVisible();
});

test("a cleaner's language survives a cold start and reaches her owner", async ({
  rental: { owner, cleaner },
  openOwnerApp,
  openCleanerApp,
}) => {
  const cleanerPhone = await openCleanerApp(cleaner);
  const ownerPhone = await openOwnerApp(owner);
  await ownerPhone.openTab("Cleaners");

  await cleanerPhone.openTab("Settings");
  await cleanerPhone.selectOption("Português");

  await expect(cleanerPhone.getHeading("Ajustes")).toBeVisible();
  await expect(ownerPhone.getText("Reads in Portuguese")).toBeVisible();
  await cleanerPhone.launchApp();
  await expect(cleanerPhone.getHeading("Nenhuma limpeza marcada")).toBeVisible();
});
