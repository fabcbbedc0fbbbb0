import { useInbox } from "../../src/hooks/inbox";
import { setUpCleaner } from "../support/headlessApp";
import { respondWithHtml, respondWithJson } from "../support/interceptors";

const buildRecord = (id, day, fields) => ({
  id,
  createdAt: `2031-03-0${day}T12:00:00Z`,
  ...fields,
});

const buildAlert = (id, day, fields) =>
  buildRecord(id, day, { event: "attention", payload: {}, ...fields });

const PAGES_BY_PATH = {
  threads: [
    [{ cleanerId: "thread", lastMessage: buildRecord("message", 3) }, { cleanerId: "empty" }],
  ],
  reports: [
    [buildRecord("damage", 5, { type: "damage" })],
    [buildRecord("repair", 1, { type: "repair" })],
  ],
  notifications: [
    [
      buildAlert("report-alert", 7, { payload: { reportId: "damage" } }),
      buildAlert("message-alert", 6, { event: "message" }),
      buildAlert("unread-alert", 4),
      buildAlert("read-alert", 4, { readAt: "2031-03-05T12:00:00Z" }),
    ],
    [buildAlert("old-alert", 2, { readAt: "2031-03-05T12:00:00Z" })],
  ],
};

/** A page that is null fails to load. */
const mountInbox = async (filterName, pagesByPath = PAGES_BY_PATH) => {
  const { app, server } = await setUpCleaner();
  for (const [path, pages] of Object.entries(pagesByPath)) {
    server.interceptRequests(new RegExp(`GET /${path}`), (_respond, { params }) => {
      const index = params?.cursor ?? 0;
      if (!pages[index]) return respondWithHtml(200)();
      const nextCursor = index + 1 < pages.length ? index + 1 : null;
      return respondWithJson(200, { items: pages[index], nextCursor })();
    });
  }
  const inbox = await app.mountHook(() => useInbox(filterName));
  return { server, rowIds: inbox.current.data.items.map(({ id }) => id) };
};

test.each([
  ["all", ["damage", "unread-alert", "thread", "repair", "empty"]],
  ["messages", ["thread", "empty"]],
  ["damage", ["damage"]],
  ["repairs", ["repair"]],
  ["alerts", ["report-alert", "unread-alert", "read-alert", "old-alert"]],
])("the %s filter lists %j", async (filterName, expectedIds) => {
  const { rowIds } = await mountInbox(filterName);

  expect(rowIds).toEqual(expectedIds);
});

test("the all filter does not download the history of read alerts", async () => {
  const { server } = await mountInbox("all");

  expect(server.listRequests(/GET \/notifications/)).toHaveLength(1);
});

test("a page that fails to load is not requested in a loop", async () => {
  const reports = [PAGES_BY_PATH.reports[0], null];

  const { server } = await mountInbox("damage", { ...PAGES_BY_PATH, reports });

  expect(server.listRequests(/GET \/reports/)).toHaveLength(2);
});
