import { removeById, upsertById } from "../../src/utils/collections";

const findById = (records, id) => records.find((record) => record.id === id);

const startCleaning = (cleaning) => {
  if (cleaning.status === "scheduled") cleaning.status = "in_progress";
};

/** A write inside a cleaning. `applyWrite(cleaning, body, recordId)` may return the response. */
const defineWrite = (method, path, resource, applyWrite) => ({
  pattern: new RegExp(`^${method} /cleanings/([^/]+)/${path}$`),
  resource,
  handleRequest: ({ cleanings }, { body }, [cleaningId, recordId]) => {
    const cleaning = findById(cleanings, cleaningId);
    return applyWrite(cleaning, body, recordId) ?? { id: cleaning.id, status: cleaning.status };
  },
});

const defineRoute = (pattern, handleRequest, resource) => ({
  pattern: new RegExp(`^${pattern}$`),
  resource,
  handleRequest,
});

/** The routes of a cleaner's session. `resource` is the table whose change a write publishes. */
export const ROUTES = [
  defineWrite("PUT", "ticks/(.+)", "checklist_ticks", (cleaning, { done }, itemId) => {
    const items = cleaning.areas.flatMap((area) => area.items);
    // An archived item is not listed, and its tick is accepted.
    Object.assign(findById(items, itemId) ?? {}, { done });
    startCleaning(cleaning);
  }),
  defineWrite("PUT", "todo-ticks/(.+)", "todo_instances", (cleaning, { done }, todoId) => {
    findById(cleaning.todos, todoId).done = done;
    startCleaning(cleaning);
  }),
  defineWrite("PUT", "notes", "cleaning_notes", (cleaning, { notes }) => {
    cleaning.notes = notes;
  }),
  defineWrite("PUT", "supply-flags", "supply_flags", (cleaning, { item, needed }) => {
    const otherItems = cleaning.neededSupplies.filter((other) => other !== item);
    cleaning.neededSupplies = needed ? [...otherItems, item] : otherItems;
  }),
  defineWrite("POST", "photos", "photos", (cleaning, photo) => {
    const response = { id: photo.id, storageKey: `photos/${photo.id}` };
    cleaning.photos = upsertById(cleaning.photos, { ...photo, ...response });
    if (cleaning.removedPhotoIds?.includes(photo.id))
      cleaning.photos = removeById(cleaning.photos, photo.id);
    startCleaning(cleaning);
    return response;
  }),
  defineWrite("DELETE", "photos/(.+)", "photos", (cleaning, _body, photoId) => {
    cleaning.photos = removeById(cleaning.photos, photoId);
    cleaning.removedPhotoIds = [...(cleaning.removedPhotoIds ?? []), photoId];
  }),
  defineWrite("POST", "reports", "reports", (cleaning, report) => {
    cleaning.reports = upsertById(cleaning.reports, { ...report, status: "open", photos: [] });
  }),
  defineWrite("POST", "purchases", "purchases", (cleaning, purchase) => {
    cleaning.purchases = upsertById(cleaning.purchases, { ...purchase, status: "pending" });
  }),
  defineWrite("POST", "finish", "cleanings", (cleaning, { finishedAt, photos }) => {
    cleaning.photos = photos.reduce(upsertById, cleaning.photos);
    if (cleaning.status === "cancelled") cleaning.lateWork = [{ finishedAt }];
    else if (!cleaning.finishedAt) Object.assign(cleaning, { status: "finished", finishedAt });
  }),

  defineRoute("GET /schedule", ({ cleanings }, { cleaner }) => ({
    items: cleanings.filter(({ cleanerId, status }) => {
      return cleanerId === cleaner.id && status !== "cancelled";
    }),
  })),
  defineRoute("GET /cleanings/([^/]+)", ({ cleanings }, _request, [id]) => findById(cleanings, id)),
  defineRoute("PUT /cleaning-confirmations", ({ cleanings }, { body }) => {
    for (const id of body.cleaningIds) findById(cleanings, id).confirmationStatus = body.status;
  }),
  defineRoute("GET /cleaner", (_records, { cleaner }) => cleaner),
  defineRoute("PATCH /cleaner", (_records, { cleaner, body }) => Object.assign(cleaner, body)),
  defineRoute("GET /threads", (_records, { cleaner }) => ({
    items: [{ cleanerId: cleaner.id, cleanerName: cleaner.displayName, unreadCount: 0 }],
  })),
  defineRoute("GET /cleaners/.+/messages", ({ messages }) => ({ items: messages })),
  defineRoute(
    "POST /cleaners/.+/messages",
    ({ messages }, { cleaner, body }) => {
      if (!findById(messages, body.id)) {
        messages.unshift({
          ...body,
          cleanerId: cleaner.id,
          senderRole: "cleaner",
          lang: cleaner.language,
          translationStatus: "not_required",
          createdAt: new Date().toISOString(),
        });
      }
      return findById(messages, body.id);
    },
    "messages",
  ),
  defineRoute("GET /unread-counts", () => ({
    messages: 0,
    notifications: 0,
    damageReports: 0,
    repairReports: 0,
  })),
  defineRoute("PUT /push-token", () => {}),
  defineRoute("DELETE /session", () => {}),
];
