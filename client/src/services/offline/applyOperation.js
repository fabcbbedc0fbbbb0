import { removeById, updateById, upsertById } from "../../utils/collections";
import { isCleaningOpen } from "../../utils/cleanings";
import { equalsIgnoringCase } from "../../utils/text";

// Each returns the fields of a cleaning that an operation changes. The server's copy may already
// include the operation, so applying one twice equals applying it once.
const REDUCERS = {
  tick: ({ areas }, { itemId, done }) => ({
    areas: areas.map((area) => ({ ...area, items: updateById(area.items, itemId, { done }) })),
  }),
  todoTick: ({ todos }, { todoId, done }) => ({ todos: updateById(todos, todoId, { done }) }),
  notes: (_cleaning, { notes }) => ({ notes }),
  photo: ({ photos }, photo, uploadState) => ({
    photos: upsertById(photos, { ...photo, uploadState }),
  }),
  photoRemoval: ({ photos }, { id }) => ({ photos: removeById(photos, id) }),
  supplyFlag: ({ neededSupplies }, { item, needed }) => {
    const otherItems = neededSupplies.filter((other) => !equalsIgnoringCase(other, item));
    return { neededSupplies: needed ? [...otherItems, item] : otherItems };
  },
  report: ({ reports }, report) => ({
    reports: upsertById(reports, { ...report, status: "open" }),
  }),
  purchase: ({ purchases }, purchase) => ({
    purchases: upsertById(purchases, { ...purchase, status: "pending" }),
  }),
  finish: () => ({}),
};

/** The time at which an operation starts its cleaning, if it does. */
const findStartTime = ({ type, payload }) => {
  if (type === "tick" || type === "todoTick") return payload.occurredAt;
  return type === "photo" && payload.areaId ? payload.takenAt : undefined;
};

/** Applies the effect of a queue entry on the status of a cleaning or of its schedule row. */
export const applyStatusChange = (cleaning, entry) => {
  const isAssigned = cleaning.id === entry.cleaningId && cleaning.cleanerId === entry.sessionId;
  if (!isAssigned || !isCleaningOpen(cleaning) || entry.state === "failed") return cleaning;
  if (entry.type === "finish")
    return { ...cleaning, status: "finished", finishedAt: entry.payload.finishedAt };

  const startedAt = findStartTime(entry);
  return startedAt && cleaning.status === "scheduled"
    ? { ...cleaning, status: "in_progress", startedAt }
    : cleaning;
};

/** Applies a queue entry to its cleaning. Of the rejected entries, only photos stay visible. */
export const applyOperation = (cleaning, entry) => {
  if (entry.state === "failed" && entry.type !== "photo") return cleaning;
  const changes = REDUCERS[entry.type](cleaning, entry.payload, entry.state);
  return applyStatusChange({ ...cleaning, ...changes }, entry);
};
