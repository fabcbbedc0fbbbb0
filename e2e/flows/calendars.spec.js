import { once } from "node:events";
import { createServer } from "node:http";

import { connectCalendar } from "../../dev/demoData/records.js";
import { buildFeed } from "../../dev/sampleFeeds.js";
import { expect, test } from "./support/fixtures.js";
import { buildCleaningRowPattern } from "./support/rental.js";
import { enableNotifications, syncCalendar } from "./support/steps.js";

const FIRST_RESERVATION = { code: "HMFIRST001", checkin: 2, checkout: 5 };
const SECOND_RESERVATION = { code: "HMSECOND02", checkin: 8, checkout: 11 };

test("check 2: Sync now turns two future stays into two cleanings at checkout time", async ({
  rental: { owner, house },
  feed,
  openOwnerApp,
}) => {
  feed.setEvents([]);
  await connectCalendar(owner, house, feed.url);
  const reservations = [FIRST_RESERVATION, SECOND_RESERVATION];
  const phone = await openOwnerApp(owner);
  await phone.tapButton(/^Harbor Cottage/);
  await expect(phone.getHeading("No upcoming cleanings")).toBeVisible();
  feed.setEvents(reservations);
  const expectedRows = reservations.map(({ checkout }) => buildCleaningRowPattern(checkout));

  await syncCalendar(phone);

  await expect(phone.getButton(/Ana/)).toHaveText(expectedRows);
  await phone.tapButton(expectedRows[0]);
  await expect(phone.getText("Scheduled")).toBeVisible();
});

test("check 3: a check-in on the checkout date shows Same-day to both roles", async ({
  rental: { owner, cleaner, house },
  feed,
  openOwnerApp,
  openCleanerApp,
}) => {
  feed.setEvents([]);
  await connectCalendar(owner, house, feed.url);
  feed.setEvents([
    FIRST_RESERVATION,
    { ...SECOND_RESERVATION, checkin: FIRST_RESERVATION.checkout },
  ]);
  const ownerPhone = await openOwnerApp(owner);

  await ownerPhone.tapButton(/^Harbor Cottage/);
  await syncCalendar(ownerPhone);

  await expect(ownerPhone.getButton(/Ana/)).toHaveCount(2);
  await expect(ownerPhone.getButton(/Same-day/)).toHaveCount(1);
  await ownerPhone.tapButton("Back");
  const cleanerPhone = await openCleanerApp(cleaner);
  for (const phone of [ownerPhone, cleanerPhone])
    await expect(phone.getButton(/Same-day/)).toHaveText([/Harbor Cottage.*11:00\sAM – 4:00\sPM/]);
});

test("check 4: a removed stay cancels its cleaning and notifies the cleaner", async ({
  rental: { owner, cleaner, house },
  feed,
  outbox,
  openOwnerApp,
  openCleanerApp,
}) => {
  feed.setEvents([FIRST_RESERVATION]);
  await connectCalendar(owner, house, feed.url);
  const [cleaning] = (await cleaner.api.get("/schedule")).items;
  const cleanerPhone = await openCleanerApp(cleaner);
  await enableNotifications(cleanerPhone);
  const ownerPhone = await openOwnerApp(owner);

  feed.setEvents([]);
  await ownerPhone.tapButton(/^Harbor Cottage/);
  await syncCalendar(ownerPhone);

  await expect(ownerPhone.getButton(/Ana/)).toHaveText([/Cancelled/]);
  await expect
    .poll(() => outbox.listPushes(cleaner, "cancelled"))
    .toMatchObject([{ title: "Cleaning cancelled", payload: { cleaningId: cleaning.id } }]);
  await expect(cleanerPhone.getHeading("No cleanings scheduled")).toBeVisible();
  await cleanerPhone.tapButton(/^Notifications/);
  await expect(cleanerPhone.getButton(/^Cleaning cancelled.*Harbor Cottage/)).toBeVisible();
});

test("a changed checkout moves the cleaning and notifies the cleaner", async ({
  rental: { owner, cleaner, house },
  feed,
  outbox,
  openOwnerApp,
  openCleanerApp,
}) => {
  feed.setEvents([FIRST_RESERVATION]);
  await connectCalendar(owner, house, feed.url);
  const cleanerPhone = await openCleanerApp(cleaner);
  await enableNotifications(cleanerPhone);
  const ownerPhone = await openOwnerApp(owner);

  feed.setEvents([{ ...FIRST_RESERVATION, checkout: 7 }]);
  const expectedRow = buildCleaningRowPattern(7);
  await ownerPhone.tapButton(/^Harbor Cottage/);
  await syncCalendar(ownerPhone);

  await expect(ownerPhone.getButton(/Ana/)).toHaveText([expectedRow]);
  await expect.poll(() => outbox.listPushes(cleaner, "moved")).toHaveLength(1);
  await expect(cleanerPhone.getButton(/Harbor Cottage/)).toHaveText([/New date/]);
});

test("a listing of the management system becomes cleanings", async ({
  rental: { owner },
  openOwnerApp,
}) => {
  const phone = await openOwnerApp(owner);

  await phone.tapButton("Connect a calendar");
  await phone.tapButton("Add a calendar");
  await phone.selectOption("A listing");
  await phone.selectOption(/^Lakeview Cabin/);
  await phone.tapButton("Connect");

  await expect(phone.getText("Active")).toBeVisible();
  await phone.tapButton("See cleanings");
  await phone.getButton(/Ana/).last().click();
  await expect(phone.getText("Scheduled")).toBeVisible();
  await expect(phone.getText("Demo PMS")).toBeVisible();
});

test("an unreachable feed shows its error and keeps the cleanings", async ({
  rental: { owner, house },
  openOwnerApp,
}) => {
  const feedServer = createServer((_request, response) =>
    response.setHeader("Connection", "close").end(buildFeed([FIRST_RESERVATION])),
  ).unref();
  await once(feedServer.listen(0, "127.0.0.1"), "listening");
  const expectedRow = buildCleaningRowPattern(FIRST_RESERVATION.checkout);
  await connectCalendar(owner, house, `http://127.0.0.1:${feedServer.address().port}/feed.ics`);
  // Closing the server would free its port for another process.
  feedServer.on("connection", (socket) => socket.destroy());
  const phone = await openOwnerApp(owner);

  await phone.tapButton(/^Harbor Cottage/);
  await phone.tapButton("Calendars");
  await phone.tapButton("Sync now");

  await expect(phone.getText("Error")).toBeVisible();
  await expect(phone.getText("This calendar can’t be reached")).toBeVisible();
  await phone.tapButton("See cleanings");
  await expect(phone.getButton(/Ana/)).toHaveText([expectedRow]);
  await phone.tapButton("Back");
  await expect(phone.getButton("A calendar isn’t syncing")).toBeVisible();
});
