import { setUpCleaner, setUpOfflineCleaner } from "../../support/headlessApp";
import {
  dropRequest,
  respondWithError,
  respondWithHtml,
  respondWithJson,
  stallRequest,
  waitForDelay,
} from "../../support/interceptors";
import { listDoneItemIds } from "../../support/records";
import { advanceTime, runAndSettle } from "../../support/time";

const UPLOAD = /POST .*photos/;
const HOUR_MS = 3_600_000;

const listIntervalSeconds = (requests) =>
  requests.slice(1).map(({ time }, index) => (time - requests[index].time) / 1000);

test.each([
  ["no response", dropRequest],
  ["a 408", respondWithError(408, "request_timeout")],
  ["a 429", respondWithError(429, "too_many_attempts")],
  ["a 500", respondWithError(500, "internal_error")],
  ["a 503", respondWithError(503, "service_unavailable")],
  ["a 200 with HTML", respondWithHtml(200)],
  ["a 200 with another API's JSON", respondWithJson(200, { captive: true })],
  ["a 401 with HTML", respondWithHtml(401)],
  ["a 403 with HTML", respondWithHtml(403)],
])("a tick that gets %s stays queued and is sent later", async (_, interceptor) => {
  const { app, server } = await setUpCleaner();
  const restoreServer = server.interceptRequests(/ticks/, interceptor);
  await app.setTick("sink");
  expect(app.listEntries()).toMatchObject([{ state: "queued" }]);

  restoreServer();
  await advanceTime(30_000);

  expect(listDoneItemIds(server.cleaning)).toEqual(["sink"]);
});

test("the retry delay doubles from 30 s to a cap of 15 min", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(UPLOAD, dropRequest);

  await app.takePhoto("kitchen photo");
  await advanceTime(HOUR_MS);

  const expectedIntervals = [30, 60, 120, 240, 480, 900, 900];
  expect(listIntervalSeconds(server.listRequests(UPLOAD))).toEqual(expectedIntervals);
});

test("a success resets the retry delay", async () => {
  const { app, server } = await setUpCleaner();
  const restoreServer = server.interceptRequests(UPLOAD, dropRequest);
  await app.takePhoto("first photo");
  await advanceTime(100_000);
  restoreServer();
  await advanceTime(120_000);

  server.interceptRequests(UPLOAD, dropRequest);
  await app.takePhoto("second photo");
  await advanceTime(30_000);

  const requests = server.listRequests(UPLOAD).filter(({ body }) => body.file === "second photo");
  expect(listIntervalSeconds(requests)).toEqual([30]);
});

test("new work does not shorten the retry delay", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(UPLOAD, dropRequest);

  await app.takePhoto("first photo");
  await app.takePhoto("second photo");

  expect(server.listRequests(UPLOAD)).toHaveLength(1);
});

test.each([
  ["a reconnect", (phone) => phone.setOnline(true)],
  ["a return to the foreground", (phone) => phone.setAppState("active")],
])("%s retries at once", async (_, resumeWork) => {
  const { app, server, phone } = await setUpCleaner();
  // A reopened event stream would also trigger the retry.
  server.openStream = dropRequest;
  const restoreServer = server.interceptRequests(UPLOAD, dropRequest);
  await app.takePhoto("kitchen photo");
  restoreServer();

  await runAndSettle(() => resumeWork(phone));

  expect(server.cleaning.photos).toHaveLength(1);
});

test("a reopened event stream retries at once", async () => {
  const { app, server } = await setUpCleaner();
  const restoreServer = server.interceptRequests(UPLOAD, dropRequest);
  await app.takePhoto("kitchen photo");
  restoreServer();

  await runAndSettle(server.closeStreams);

  expect(server.cleaning.photos).toHaveLength(1);
});

test("a request that fails after a reconnect is retried without a delay", async () => {
  const { app, server } = await setUpCleaner();
  const restoreServer = server.interceptRequests(UPLOAD, stallRequest);
  await app.takePhoto("kitchen photo");
  restoreServer();

  await app.setOnline(true);
  await advanceTime(20_000);

  expect(listIntervalSeconds(server.listRequests(UPLOAD))).toEqual([20]);
});

test("an upload times out after 20 s without progress", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(UPLOAD, stallRequest);

  await app.takePhoto("kitchen photo");
  await advanceTime(60_000);

  expect(listIntervalSeconds(server.listRequests(UPLOAD))).toEqual([20 + 30]);
});

test("an upload that progresses for five minutes does not time out", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(UPLOAD, async (respond, { reportProgress }) => {
    for (let chunkIndex = 0; chunkIndex < 20; chunkIndex += 1) {
      await waitForDelay(15_000);
      reportProgress();
    }
    return respond();
  });

  await app.takePhoto("kitchen photo");
  await advanceTime(300_000);

  expect(server.listRequests(UPLOAD)).toHaveLength(1);
  expect(app.listEntries()).toEqual([]);
});

test("a small operation waits for an earlier one that is being retried", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/ticks/, dropRequest);

  await app.setTick("sink");
  await app.finishCleaning();
  await advanceTime(120_000);

  expect(server.listRequests(/finish/)).toEqual([]);
});

test("photos that a proxy always refuses do not block the photos behind them", async () => {
  const { app, server } = await setUpOfflineCleaner();
  server.interceptRequests(UPLOAD, (respond, { body }) =>
    body.file.startsWith("oversized") ? respondWithHtml(413)() : respond(),
  );
  await app.takePhoto("oversized photo 1");
  await app.takePhoto("oversized photo 2");
  await app.takePhoto("normal photo");

  await app.setOnline(true);
  await advanceTime(600_000);

  expect(server.cleaning.photos).toMatchObject([{ file: "normal photo" }]);
  expect(app.listEntries()).toMatchObject([{ state: "queued" }, { state: "queued" }]);
});
