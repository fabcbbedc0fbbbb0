import { computeSha256 } from "../../support/fakePhone";
import { setUpCleaner, setUpOfflineCleaner } from "../../support/headlessApp";
import { stallRequest, stallResponse } from "../../support/interceptors";
import { listDoneItemIds } from "../../support/records";
import { runAndSettle } from "../../support/time";

const UPLOAD = /POST .*photos/;

test("two cold starts in a row offline show the schedule, the cleaning and its work", async () => {
  const { app } = await setUpOfflineCleaner();
  await app.setTick("sink");
  await app.takePhoto("kitchen photo");

  await app.restart();
  await app.restart();

  expect(app.getSchedule()).toMatchObject([{ houseName: "Lake House", status: "in_progress" }]);
  expect(app.getCleaning()).toMatchObject({
    entryNotes: "Door code 1234",
    photos: [{ uploadState: "queued" }],
  });
  expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
});

test("a sent tick shows after an offline cold start, though no refetch had returned it", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/GET/, stallRequest);
  await app.setTick("sink");
  await app.setOnline(false);

  await app.restart();

  expect(app.listEntries()).toEqual([]);
  expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
});

test("entries keep their order across restarts", async () => {
  const { app, server } = await setUpOfflineCleaner();
  await app.setTick("sink");
  await app.setTick("oven");
  await app.restart();
  await app.finishCleaning();
  await app.restart();

  await app.setOnline(true);

  const routes = server.listRequests(/ticks|finish/).map(({ route }) => route.split("/").at(-1));
  expect(routes).toEqual(["sink", "oven", "finish"]);
});

test("a photo's file and entry are on the disk when its request starts", async () => {
  const { app, server, phone } = await setUpCleaner();
  let diskContent;
  server.interceptRequests(UPLOAD, (respond) => {
    diskContent = { uris: [...phone.disk.files.keys()], keys: phone.disk.listKeys("queue:") };
    return respond();
  });

  await app.takePhoto("kitchen photo");

  expect(diskContent).toEqual({
    uris: [expect.stringContaining("documents")],
    keys: [expect.any(String)],
  });
});

test("an upload that the app was killed in is queued at the next start", async () => {
  const { app, server, phone } = await setUpCleaner();
  server.interceptRequests(UPLOAD, stallRequest);
  await app.takePhoto("kitchen photo");
  expect(app.listEntries()).toMatchObject([{ state: "uploading" }]);

  app.kill();
  phone.setOnline(false);
  await app.launch();

  expect(app.listEntries()).toMatchObject([{ state: "queued" }]);
});

test.each([
  ["before", stallRequest],
  ["after", stallResponse],
])(
  "killing the app mid-upload, %s the server commits, yields one photo",
  async (_, interceptor) => {
    const { app, server, phone } = await setUpCleaner();
    const restoreServer = server.interceptRequests(UPLOAD, interceptor);
    await app.takePhoto("kitchen photo");
    restoreServer();

    await app.restart();

    expect(server.cleaning.photos).toMatchObject([
      { file: "kitchen photo", sha256: computeSha256("kitchen photo") },
    ]);
    expect(phone.disk.listKeys("queue:")).toEqual([]);
    expect(phone.disk.files.size).toBe(0);
  },
);

test("a queued photo is sent after the document directory has changed", async () => {
  const { app, server, phone } = await setUpOfflineCleaner();
  await app.takePhoto("kitchen photo");
  app.kill();
  expect([...phone.disk.items.values()].join()).not.toContain("file://");

  phone.disk.moveDocumentDirectory("file:///documents-2/");
  phone.setOnline(true);
  await app.launch();

  expect(server.cleaning.photos).toMatchObject([{ file: "kitchen photo" }]);
});

test("a photo stays removed when the app is killed right after storing the removal", async () => {
  const { app, server, phone } = await setUpOfflineCleaner();
  await app.takePhoto("blurred photo");
  const [upload] = app.listEntries();
  phone.interceptCall = (_name, runCall) => stallResponse(runCall);
  await runAndSettle(() => {
    const payload = { id: upload.payload.id };
    app.context.queue.enqueueOperation({ ...upload, type: "photoRemoval", payload });
  });

  app.kill();
  phone.failCalls();
  phone.setOnline(true);
  await app.launch();

  expect(server.listRequests(UPLOAD)).toEqual([]);
  expect(app.getCleaning().photos).toEqual([]);
});

describe.each([
  ["no value", null],
  ["truncated JSON", '{"version":1,"ent'],
])("a stored item with %s", (_, value) => {
  test.each(["queue:", "cache:"])(
    "under %s does not keep other work from being sent",
    async (prefix) => {
      const { app, server, phone } = await setUpOfflineCleaner();
      await app.setTick("sink");
      phone.disk.items.set(`${prefix}cleaner-1:unreadable`, value);

      await app.restart();
      await app.setOnline(true);

      expect(listDoneItemIds(server.cleaning)).toEqual(["sink"]);
    },
  );
});
