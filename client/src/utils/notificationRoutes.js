const findOwnerRoute = (event, payload) => {
  if (event === "message") return ["Thread", { cleanerId: payload.cleanerId }];
  if (payload.reportId) return ["Report", { reportId: payload.reportId }];
  if (payload.purchaseId) return ["Purchase", { purchaseId: payload.purchaseId }];
  if (payload.cleaningId) return ["CleaningReview", { cleaningId: payload.cleaningId }];
  if (payload.connectionId) return ["Calendars", { houseId: payload.houseId }];
  if (payload.houseId) return ["HouseDetail", { houseId: payload.houseId }];
  return ["OwnerTabs", { screen: "Inbox" }, { pop: true }];
};

const findCleanerRoute = (sessionId, event, { cleaningId, purchaseId }) => {
  if (event === "message") return ["Thread", { sessionId, cleanerId: sessionId }];
  if (event === "payment") return ["Ledger", { sessionId, cleanerId: sessionId }];
  if (purchaseId) return ["Purchase", { sessionId, purchaseId }];
  if (cleaningId) return ["CleaningRun", { sessionId, cleaningId }];
  return ["CleanerTabs", { screen: "Schedule" }, { pop: true }];
};

/** The arguments of `navigation.navigate` that open a notification's subject. */
export const findNotificationRoute = (session, { event, payload }) =>
  session.role === "owner"
    ? findOwnerRoute(event, payload)
    : findCleanerRoute(session.id, event, payload);
