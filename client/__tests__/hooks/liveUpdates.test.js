import { useMessages } from "../../src/hooks/messages";
import { setUpCleaner, setUpOfflineCleaner } from "../support/headlessApp";
import { delayResponse } from "../support/interceptors";
import { CLEANER_ID } from "../support/records";
import { advanceTime, runAndSettle } from "../support/time";

test("an idle app sends no requests", async () => {
  const { server } = await setUpCleaner();
  const requestCount = server.listRequests(/./).length;

  await advanceTime(600_000);

  expect(server.listRequests(/./)).toHaveLength(requestCount);
});

test("the events of one transaction cause one refetch", async () => {
  const { server } = await setUpCleaner();
  const requestCount = server.listRequests(/GET \/schedule/).length;

  await runAndSettle(() => ["cleanings", "houses", "todos"].forEach(server.publishChange));

  expect(server.listRequests(/GET \/schedule/)).toHaveLength(requestCount + 1);
});

test("a change made while offline shows on reconnect", async () => {
  const { app, server } = await setUpOfflineCleaner();
  server.cleaning.houseName = "Beach House";

  await app.setOnline(true);

  expect(app.getSchedule()).toMatchObject([{ houseName: "Beach House" }]);
});

test("events that arrive faster than responses do not keep a change from showing", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/GET/, delayResponse(5_000));
  server.cleaning.houseName = "Beach House";

  for (let eventIndex = 0; eventIndex < 5; eventIndex += 1)
    await runAndSettle(() => server.publishChange("houses"));

  expect(app.getSchedule()).toMatchObject([{ houseName: "Beach House" }]);
});

test("a change during a query's first fetch is not missed", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/GET .*messages/, delayResponse(5_000));
  const messages = await app.mountHook(() => useMessages(CLEANER_ID).data?.items);

  server.messages.push({ id: "message-1" });
  await runAndSettle(() => server.publishChange("messages"));
  await advanceTime(10_000);

  expect(messages.current).toEqual([{ id: "message-1" }]);
});
