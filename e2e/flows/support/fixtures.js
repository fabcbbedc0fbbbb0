import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createCleaning } from "../../../dev/demoData/records.js";
import { buildFeed } from "../../../dev/sampleFeeds.js";
import { test as base } from "../../support/fixtures.js";
import { createPhone } from "./phone.js";
import { createRental } from "./rental.js";

export { expect };

/** Chromium logs each failed request itself. Any other error is one that the app reported. */
const isAppError = (message) =>
  message.type() === "error" && !message.text().startsWith("Failed to load resource");

export const test = base.extend({
  /** `{owner, cleaner, house}`, all in English. */
  rental: async ({ backend }, provideFixture) => provideFixture(await createRental(backend.api)),

  /** Today's cleaning of the rental's house. */
  cleaning: async ({ rental: { owner, house } }, provideFixture) =>
    provideFixture(await createCleaning(owner, house, 0)),

  /** A calendar feed of the test's own. `setEvents` takes the events of `buildFeed`. */
  feed: ({ backend: { standIns } }, provideFixture) => {
    const name = randomUUID();
    return provideFixture({
      url: standIns.getFeedUrl(name),
      setEvents: (events) => standIns.feeds.set(name, buildFeed(events)),
    });
  },

  /** What dev/fakePush.js and the mock SMTP server have received for one person. */
  outbox: ({ backend: { standIns } }, provideFixture) =>
    provideFixture({
      listPushes: ({ id }, event) =>
        standIns.fakePush.sends.filter((push) => push.recipientId === id && push.event === event),
      listEmails: ({ email }, subject) =>
        standIns.emails.filter(
          (message) => message.recipient.includes(email) && message.subject.includes(subject),
        ),
    }),

  /** Launches a fresh install. An error that the app logs fails the test. */
  openApp: async ({ openPhone }, provideFixture) => {
    const appErrors = [];
    await provideFixture(async (path) => {
      const page = await openPhone();
      page.on("console", (message) => isAppError(message) && appErrors.push(message.text()));
      const phone = createPhone(page);
      await phone.launchApp(path);
      return phone;
    });
    expect(appErrors).toEqual([]);
  },

  openOwnerApp: ({ openApp }, provideFixture) =>
    provideFixture(async ({ email, password }) => {
      const phone = await openApp();
      await phone.fillField("Email", email);
      await phone.fillField("Password", password);
      await phone.tapButton("Sign in");
      await expect(phone.getField("Password")).toBeHidden();
      return phone;
    }),

  openCleanerApp: ({ openApp }, provideFixture) =>
    provideFixture(async ({ linkToken }) => {
      const phone = await openApp(`/join#${linkToken}`);
      await expect(phone.page.getByRole("tablist")).toBeVisible();
      return phone;
    }),
});
