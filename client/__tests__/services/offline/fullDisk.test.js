import { setUpOfflineCleaner } from "../../support/headlessApp";
import { respondWithError } from "../../support/interceptors";
import { listDoneItemIds } from "../../support/records";

// On Android the storage is SQLite, which needs free space for its journal to delete a row too.
const STORAGE_WRITES = ["setItem", "removeItem"];

test("a tick that cannot be stored fails with storage_full and is undone", async () => {
  const { app, phone } = await setUpOfflineCleaner();
  phone.failCalls(...STORAGE_WRITES);

  await expect(app.setTick("sink")).rejects.toMatchObject({ code: "storage_full" });

  expect(listDoneItemIds(app.getCleaning())).toEqual([]);
});

test("notes that cannot be stored leave the earlier notes queued", async () => {
  const { app, server, phone } = await setUpOfflineCleaner();
  await app.enqueueOperation("notes", { notes: "first" });
  phone.failCalls(...STORAGE_WRITES);

  await expect(app.enqueueOperation("notes", { notes: "second" })).rejects.toThrow();
  await app.restart();
  await app.setOnline(true);

  expect(server.cleaning.notes).toBe("first");
});

test.each(["saveFile", "setItem"])(
  "a photo whose %s fails is reported as storage_full and leaves nothing in app storage",
  async (callName) => {
    const { app, phone } = await setUpOfflineCleaner();
    phone.failCalls(callName);

    await expect(app.takePhoto("kitchen photo")).rejects.toMatchObject({ code: "storage_full" });

    expect(app.getCleaning().photos).toEqual([]);
    expect([...phone.disk.files.keys()].join()).not.toContain("documents");
  },
);

describe("work that was queued before the disk filled up", () => {
  const setUpQueuedWork = async () => {
    const { app, server, phone } = await setUpOfflineCleaner();
    await app.setTick("sink");
    await app.takePhoto("kitchen photo");
    await app.takePhoto("bathroom photo", "bathroom");
    await app.finishCleaning();
    phone.failCalls(...STORAGE_WRITES);
    return { app, server, phone };
  };

  test("is all sent, which frees the space of its photos", async () => {
    const { app, server, phone } = await setUpQueuedWork();

    await app.setOnline(true);

    expect(server.cleaning.status).toBe("finished");
    expect(server.cleaning.photos.filter(({ file }) => file)).toHaveLength(2);
    expect(phone.disk.files.size).toBe(0);
  });

  test("shows no failure when its undeleted entries load again", async () => {
    const { app, phone } = await setUpQueuedWork();
    await app.setOnline(true);
    phone.failCalls();

    await app.restart();

    expect(app.listEntries()).toEqual([]);
    expect(phone.disk.listKeys("queue:")).toEqual([]);
  });

  test("is not blocked by a rejection that cannot be stored", async () => {
    const { app, server } = await setUpQueuedWork();
    server.interceptRequests(/ticks/, respondWithError(404, "not_found"));

    await app.setOnline(true);

    expect(server.cleaning.status).toBe("finished");
    expect(app.listEntries()).toMatchObject([{ type: "tick", state: "failed" }]);
  });
});
