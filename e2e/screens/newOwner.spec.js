import { createCredentials } from "../support/fixtures.js";
import { test } from "./tour.js";

const LONG_HOUSE_NAME = "Casa da Praia do Rosa com Piscina e Vista para o Mar Bloco B";

test("welcome", async ({ tour }) => {
  const { page, t, captureScreen, tapKey, tapText, fillField, waitForText, openLink } = tour;
  await page.goto(process.env.APP_URL);
  await waitForText(t("auth.forOwners"));
  await captureScreen("sign in");
  await fillField("auth.email", createCredentials().email);
  await fillField("auth.password", "incorrect password");
  await tapKey("auth.signIn");
  await captureScreen("sign in rejected", { scrollTo: t("errors.invalid_credentials") });
  await tapKey("auth.forgotPassword");
  await captureScreen("password reset");
  await tapKey("passwordReset.sendCode");
  await waitForText(t("passwordReset.checkEmail"));
  await captureScreen("password reset code");
  await tapKey("common.back");
  await tapText(t("auth.cleanerWithLink"));
  await captureScreen("cleaner entry");
  await openLink({ linkToken: "abc123" });
  await waitForText(t("cleanerEntry.rejectedTitle"));
  await captureScreen("cleaner entry rejected");
});

test("new owner", async ({ tour, backend }) => {
  const { page, t, captureScreen, captureSheet, tapKey, tapText, fillField, waitForText } = tour;
  const { email, password } = createCredentials();
  await page.goto(process.env.APP_URL);
  await tapKey("auth.signUp", "radio");
  await tapKey("auth.signUp");
  await captureScreen("sign up invalid", { scrollTo: t("validation.email") });
  await fillField("auth.yourName", "Olivia Hart");
  await fillField("auth.email", email);
  await fillField("auth.password", password);
  await tapKey("auth.signUp");
  for (const tab of ["Inbox", "Shopping", "Payments", "Cleaners", "Houses"]) {
    await tapKey(`tabs.${tab}`, "tab");
    await captureScreen(`${tab} empty`);
  }

  await tapKey("houses.add");
  await fillField("houseForm.name", LONG_HOUSE_NAME);
  await fillField("houseForm.fee", "1.234");
  await tapKey("houseForm.save");
  await captureScreen("add house invalid");
  await fillField("houseForm.fee", "1.234,50");
  await tapText(t("houseForm.timeZone"));
  await captureSheet("time zone");
  await tapText(t("cleanings.checkout"));
  await captureSheet("time picker");
  await captureScreen("add house checklist", { scrollTo: t("houseForm.addArea") });
  await tapText(/\d (items|itens)/);
  await captureSheet("area editor");
  await tapKey("common.back");
  await captureSheet("discard changes");
  await tapKey("houseForm.save");

  await waitForText(t("calendars.emptyTitle"));
  await captureScreen("calendars empty");
  await tapKey("calendars.add");
  await tapKey("calendars.kinds.pms", "radio");
  await captureScreen("add calendar listing");
  await tapKey("calendars.kinds.ical", "radio");
  await fillField("calendars.link", "my calendar");
  await tapKey("calendars.submit");
  await waitForText(t("errors.invalid_feed_url"));
  await captureScreen("add calendar invalid");
  await fillField("calendars.link", backend.standIns.getFeedUrl("harbor"));
  await tapKey("calendars.submit");

  await tapKey("cleaners.invite");
  await fillField("cleaners.name", "Maria Aparecida dos Santos Nascimento");
  await tapText("Português", "radio");
  await captureScreen("add cleaner");
  await tapKey("cleaners.createLink");
  await waitForText(t("cleaners.linkShownOnce"));
  await captureSheet("cleaner link");

  await tapKey("calendars.seeCleanings");
  await tapKey("houseDetail.past.label", "radio");
  await captureScreen("past cleanings empty");
  for (const tab of ["Reminders", "Todos", "HouseCleaners"]) {
    await tapKey(`houseDetail.tabs.${tab}`, "tab");
    await captureScreen(`house ${tab}`);
  }
  await tapKey("common.back");
  await captureScreen("houses long name");
});
