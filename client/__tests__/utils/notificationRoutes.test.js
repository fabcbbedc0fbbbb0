import { findNotificationRoute } from "../../src/utils/notificationRoutes";

const sessionId = "cleaner-1";
const cleanerId = "cleaner-1";
const houseId = "house-1";
const cleaningId = "cleaning-1";
const reportId = "report-1";
const purchaseId = "purchase-1";

test.each([
  ["booked", { houseId, cleaningId }, "CleaningRun", { sessionId, cleaningId }],
  ["cancelled", { houseId, cleaningId }, "CleaningRun", { sessionId, cleaningId }],
  ["booked", { houseId, cleaningCount: 12 }, "CleanerTabs", { screen: "Schedule" }],
  ["message", { cleanerId }, "Thread", { sessionId, cleanerId }],
  ["payment", { amountCents: 9000 }, "Ledger", { sessionId, cleanerId }],
  ["purchase_reviewed", { cleaningId, purchaseId }, "Purchase", { sessionId, purchaseId }],
])("a cleaner's %s event with %j opens %s", (event, payload, screenName, params) => {
  const route = findNotificationRoute({ id: sessionId, role: "cleaner" }, { event, payload });

  expect(route.slice(0, 2)).toEqual([screenName, params]);
});

test.each([
  ["message", { cleanerId }, "Thread", { cleanerId }],
  ["finished", { houseId, cleaningId }, "CleaningReview", { cleaningId }],
  ["attention", { houseId, cleaningId, reportId }, "Report", { reportId }],
  ["attention", { houseId, cleaningId, purchaseId }, "Purchase", { purchaseId }],
  ["attention", { houseId, connectionId: "connection-1" }, "Calendars", { houseId }],
  ["attention", { houseId }, "HouseDetail", { houseId }],
  ["attention", {}, "OwnerTabs", { screen: "Inbox" }],
])("an owner's %s event with %j opens %s", (event, payload, screenName, params) => {
  const route = findNotificationRoute({ id: "owner-1", role: "owner" }, { event, payload });

  expect(route.slice(0, 2)).toEqual([screenName, params]);
});
