import { setUpCleaner, setUpOfflineCleaner } from "../../support/headlessApp";
import { respondWithError } from "../../support/interceptors";
import { CLEANER_ID, listDoneItemIds } from "../../support/records";
import { advanceTime, runAndSettle } from "../../support/time";

const UPLOAD = /POST .*photos/;

const setUpRejectedTick = async () => {
  const { app, server, phone } = await setUpCleaner();
  const restoreServer = server.interceptRequests(/ticks/, respondWithError(404, "not_found"));
  await app.setTick("sink");
  restoreServer();
  return { app, server, phone, entry: app.listEntries()[0] };
};

test("one rejected entry ahead of good ones blocks none of them", async () => {
  const { app, server } = await setUpOfflineCleaner();
  server.interceptRequests(/ticks\/sink/, respondWithError(422, "validation_failed"));
  await app.setTick("sink");
  await app.setTick("oven");
  await app.finishCleaning();

  await app.setOnline(true);

  expect(listDoneItemIds(server.cleaning)).toEqual(["oven"]);
  expect(server.cleaning.status).toBe("finished");
  expect(app.listEntries()).toMatchObject([{ state: "failed", errorCode: "validation_failed" }]);
});

test("a rejected entry keeps its reason across a restart, and is not sent again", async () => {
  const { app, server } = await setUpRejectedTick();

  await app.restart();
  await advanceTime(900_000);

  expect(app.listEntries()).toMatchObject([{ state: "failed", errorCode: "not_found" }]);
  expect(server.listRequests(/ticks/)).toHaveLength(1);
});

test("Retry sends a rejected entry again", async () => {
  const { app, server, entry } = await setUpRejectedTick();

  await runAndSettle(() => app.context.queue.retryEntry(entry));

  expect(listDoneItemIds(server.cleaning)).toEqual(["sink"]);
  expect(app.listEntries()).toEqual([]);
});

test("Retry of an entry that has since been superseded does not restore its value", async () => {
  const { app, server, entry } = await setUpRejectedTick();
  await app.setTick("sink", false);

  await runAndSettle(() => app.context.queue.retryEntry(entry));
  await app.restart();

  expect(listDoneItemIds(server.cleaning)).toEqual([]);
});

test("Discard deletes a rejected entry from the disk", async () => {
  const { app, phone, entry } = await setUpRejectedTick();

  await runAndSettle(() => app.context.queue.discardEntry(entry));

  expect(app.listEntries()).toEqual([]);
  expect(phone.disk.listKeys("queue:")).toEqual([]);
});

test("a rejected Finish reopens the cleaning", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/finish/, respondWithError(422, "after_photos_missing"));
  await app.setTick("sink");

  await app.finishCleaning();

  expect(app.getCleaning().status).toBe("in_progress");
});

test("a rejected photo stays visible and keeps its file", async () => {
  const { app, server, phone } = await setUpCleaner();
  server.interceptRequests(UPLOAD, respondWithError(422, "photo_checksum_mismatch"));

  await app.takePhoto("kitchen photo");

  expect(app.getCleaning().photos).toMatchObject([{ uploadState: "failed" }]);
  expect([...phone.disk.files.values()]).toEqual(["kitchen photo"]);
});

test("the owner stops expecting a discarded photo that Finish had listed", async () => {
  const { app, server, phone } = await setUpOfflineCleaner();
  server.interceptRequests(UPLOAD, respondWithError(422, "photo_not_jpeg"));
  await app.takePhoto("corrupt photo");
  await app.finishCleaning();
  await app.setOnline(true);

  await runAndSettle(() => app.context.queue.discardEntry(app.listEntries()[0]));

  expect(server.cleaning.photos).toEqual([]);
  expect(app.listEntries()).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
});

test("a photo whose file has disappeared fails with its own reason", async () => {
  const { app, phone } = await setUpOfflineCleaner();
  await app.takePhoto("kitchen photo");
  await app.finishCleaning();
  phone.disk.files.clear();

  await app.setOnline(true);

  expect(app.listEntries()).toMatchObject([{ state: "failed", errorCode: "photo_file_missing" }]);
});

describe("a 401 with photos queued", () => {
  const setUpRevokedCleaner = async () => {
    const { app, server, phone } = await setUpOfflineCleaner();
    await app.takePhoto("first photo");
    await app.takePhoto("second photo");
    server.revokeLink(CLEANER_ID);
    await app.setOnline(true);
    return { app, server, phone };
  };

  test("signs the cleaner out and erases her token and cached data, but not her queue", async () => {
    const { app, phone } = await setUpRevokedCleaner();

    expect(app.listSessionIds()).toEqual([]);
    expect(phone.disk.tokens.size).toBe(0);
    expect(phone.disk.listKeys("cache:")).toEqual([]);
    expect(app.listEntries()).toMatchObject([{ state: "queued" }, { state: "queued" }]);
  });

  test("stops all requests", async () => {
    const { server } = await setUpRevokedCleaner();
    const requestCount = server.listRequests(/./).length;

    await advanceTime(3_600_000);

    expect(server.listRequests(/./)).toHaveLength(requestCount);
  });

  test("loses none: they are sent under a new link, also after a restart", async () => {
    const { app, server } = await setUpRevokedCleaner();
    await app.restart();

    await app.openLink(server.createLink(CLEANER_ID));

    const files = server.cleaning.photos.map(({ file }) => file);
    expect(files.sort()).toEqual(["first photo", "second photo"]);
    expect(app.listEntries()).toEqual([]);
  });
});
