import { setUpCleaner, setUpOfflineCleaner } from "../../support/headlessApp";
import {
  delayResponse,
  dropResponse,
  respondWithHtml,
  respondWithJson,
  stallRequest,
} from "../../support/interceptors";
import {
  buildArea,
  buildPurchaseRequest,
  buildReportRequest,
  CURRENT_TIME,
  listDoneItemIds,
} from "../../support/records";
import { advanceTime } from "../../support/time";

const WRITE = /(PUT|POST|DELETE) \/cleanings/;
const UPLOAD = /POST .*photos/;

describe.each([
  ["tick", { itemId: "mirror", done: true }, { areas: [{}, { items: [{ done: true }] }] }],
  ["todoTick", { todoId: "plants", done: true }, { todos: [{ done: true }] }],
  ["notes", { notes: "Key is under the mat" }, { notes: "Key is under the mat" }],
  ["supplyFlag", { id: "flag-1", item: "Soap", needed: true }, { neededSupplies: ["Soap"] }],
  ["report", buildReportRequest(), { reports: [{ id: "report-1", status: "open" }] }],
  ["purchase", buildPurchaseRequest(), { purchases: [{ amountCents: 450, status: "pending" }] }],
  ["finish", { finishedAt: CURRENT_TIME, photos: [] }, { status: "finished" }],
])("a %s operation", (type, payload, expectedFields) => {
  test("shows offline after a restart, and is sent once on reconnect", async () => {
    const { app, server } = await setUpOfflineCleaner();
    await app.enqueueOperation(type, payload);
    await app.restart();
    expect(app.getCleaning()).toMatchObject(expectedFields);

    await app.setOnline(true);

    expect(server.listRequests(WRITE)).toHaveLength(1);
    expect(server.cleaning).toMatchObject(expectedFields);
    expect(app.getCleaning()).toMatchObject(expectedFields);
  });

  test("is repeated unchanged when its response is lost after the commit", async () => {
    const { app, server } = await setUpCleaner();
    const restoreServer = server.interceptRequests(WRITE, dropResponse);
    await app.enqueueOperation(type, payload);
    expect(app.getCleaning()).toMatchObject(expectedFields);

    restoreServer();
    await advanceTime(30_000);

    const requests = server.listRequests(WRITE);
    expect(requests.length).toBeGreaterThan(1);
    expect(requests.at(-1).body).toEqual(requests[0].body);
    expect(app.listEntries()).toEqual([]);
  });
});

test.each([
  ["a response lost after the commit", dropResponse],
  ["a 200 with HTML", respondWithHtml(200)],
  ["a 200 without a storageKey", (_respond, { body }) => respondWithJson(200, { id: body.id })()],
  ["a 200 that names another photo", respondWithJson(200, { id: "other", storageKey: "other" })],
])("after %s, a photo keeps its file until a retry is acknowledged", async (_, interceptor) => {
  const { app, server, phone } = await setUpCleaner();
  const restoreServer = server.interceptRequests(UPLOAD, interceptor);
  await app.takePhoto("kitchen photo");
  expect(app.getCleaning().photos).toMatchObject([{ uploadState: "queued" }]);
  expect(phone.disk.files.size).toBe(1);

  restoreServer();
  await advanceTime(30_000);

  expect(server.cleaning.photos).toMatchObject([{ file: "kitchen photo" }]);
  expect(phone.disk.files.size).toBe(0);
});

test("an operation carries the time of the action, not of the request", async () => {
  const { app, server } = await setUpOfflineCleaner();
  const occurredAt = new Date().toISOString();
  await app.setTick("sink");
  await advanceTime(600_000);

  await app.setOnline(true);

  expect(server.listRequests(WRITE)).toMatchObject([{ body: { done: true, occurredAt } }]);
});

test("of several offline ticks of one item, only the last value is sent", async () => {
  const { app, server } = await setUpOfflineCleaner();
  await app.setTick("sink", true);
  await app.setTick("sink", false);

  await app.setOnline(true);

  expect(server.listRequests(WRITE)).toMatchObject([{ body: { done: false } }]);
});

test("an untick during the tick's request wins", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(WRITE, delayResponse(10_000));
  await app.setTick("sink", true);

  await app.setTick("sink", false);
  await advanceTime(20_000);

  expect(listDoneItemIds(server.cleaning)).toEqual([]);
  expect(listDoneItemIds(app.getCleaning())).toEqual([]);
});

test("Finish does not wait for its photos, which follow it", async () => {
  const { app, server } = await setUpCleaner();
  const restoreServer = server.interceptRequests(UPLOAD, stallRequest);
  await app.takePhoto("kitchen photo");
  await app.takePhoto("bathroom photo", "bathroom");

  await app.finishCleaning();
  expect(server.cleaning.status).toBe("finished");
  expect(server.cleaning.photos.map(({ file }) => file)).toEqual([undefined, undefined]);
  restoreServer();
  await advanceTime(60_000);

  expect(server.cleaning.photos).toMatchObject([
    { file: "kitchen photo" },
    { file: "bathroom photo" },
  ]);
});

test("Finish twice is sent once", async () => {
  const { app, server } = await setUpOfflineCleaner();
  await app.finishCleaning();
  await app.finishCleaning();

  await app.setOnline(true);

  expect(server.listRequests(/finish/)).toHaveLength(1);
  expect(app.getSchedule()).toMatchObject([{ status: "finished" }]);
});

test("work on a cleaning that was cancelled while offline is sent, and it shows as cancelled", async () => {
  const { app, server } = await setUpOfflineCleaner();
  await app.setTick("sink");
  await app.takePhoto("kitchen photo");
  await app.finishCleaning();
  server.cleaning.status = "cancelled";

  await app.setOnline(true);

  expect(server.listRequests(WRITE)).toHaveLength(3);
  expect(app.listEntries()).toEqual([]);
  expect(app.getCleaning().status).toBe("cancelled");
  expect(app.getSchedule()).toEqual([]);
});

test("ticks on a checklist that was edited while offline are sent, and the edit shows", async () => {
  const { app, server } = await setUpOfflineCleaner();
  await app.setTick("sink");
  await app.setTick("mirror");
  server.cleaning.areas = [buildArea("Kitchen", ["Fridge", "Sink"]), buildArea("Deck", ["Grill"])];

  await app.setOnline(true);

  expect(server.listRequests(WRITE)).toHaveLength(2);
  expect(app.getCleaning().areas).toMatchObject([{ name: "Kitchen" }, { name: "Deck" }]);
  expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
});
