import {
  createQueryClient,
  invalidateResources,
  RESOURCES_BY_QUERY_NAME,
} from "../../src/services/queryClient";
import { findMatches, listUniqueValues, readSourceFiles } from "../support/sourceFiles";

/** The server uses their changes itself, and sends no event for them. */
const INTERNAL_TABLES = ["sessions", "notification_deliveries"];

test("the queries read exactly the tables whose changes the server publishes", () => {
  const triggers = findMatches(
    readSourceFiles("server/migrations", ".sql"),
    /CREATE TRIGGER[^;]*?\sON (\w+)[^;]*publish_row_change/g,
  );
  const tables = listUniqueValues(triggers).filter((table) => !INTERNAL_TABLES.includes(table));

  const resources = new Set(Object.values(RESOURCES_BY_QUERY_NAME).flat());

  expect([...resources].sort()).toEqual(tables);
});

test("every query of the app lists its resources", () => {
  const queries = findMatches(
    readSourceFiles("client/src", ".js"),
    /use(?:SessionQuery|PagedQuery|QueryPerSession)\(\s*\["(\w+)"/g,
  );

  expect(queries.filter(({ value }) => !(value in RESOURCES_BY_QUERY_NAME))).toEqual([]);
});

test.each([
  ["messages", ["first:threads"]],
  ["all", ["first:threads", "first:schedule"]],
  ["table_of_a_newer_server", []],
])(
  "a change of %s invalidates %j and no other session's queries",
  async (resource, expectedKeys) => {
    const queryClient = createQueryClient();
    const keys = ["first:threads", "first:schedule", "second:threads"];
    keys.forEach((key) => queryClient.setQueryData(key.split(":"), []));

    await invalidateResources(queryClient, "first", [resource]);

    const isInvalidated = (key) => queryClient.getQueryState(key.split(":")).isInvalidated;
    expect(keys.filter(isInvalidated)).toEqual(expectedKeys);
  },
);
