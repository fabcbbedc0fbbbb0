import { setUpCleaner, setUpOfflineCleaner } from "../../support/headlessApp";
import { delayResponse } from "../../support/interceptors";
import { advanceTime } from "../../support/time";

const removeFirstPhoto = (app) =>
  app.enqueueOperation("photoRemoval", { id: app.getCleaning().photos[0].id });

test("removing a queued photo drops its upload and its file, and sends a delete", async () => {
  const { app, server, phone } = await setUpOfflineCleaner();
  await app.takePhoto("blurred photo");

  await removeFirstPhoto(app);
  await app.setOnline(true);

  expect(server.listRequests(/photos/)).toMatchObject([
    { route: expect.stringMatching(/^DELETE/) },
  ]);
  expect(phone.disk.files.size).toBe(0);
});

test("a photo removed during its upload does not return with the response", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/POST .*photos/, delayResponse(10_000));
  await app.takePhoto("blurred photo");

  await removeFirstPhoto(app);
  await advanceTime(10_000);

  expect(app.getCleaning().photos).toEqual([]);
  expect(server.cleaning.photos).toEqual([]);
});

test("a removal queued during the upload survives the upload's response and a restart", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/POST .*photos/, delayResponse(10_000));
  await app.takePhoto("blurred photo");
  await app.setOnline(false);
  await removeFirstPhoto(app);
  await advanceTime(10_000);

  await app.restart();
  await app.setOnline(true);

  expect(server.cleaning.photos).toEqual([]);
});

test("a sent photo that is removed offline disappears at once, and later from the server", async () => {
  const { app, server } = await setUpCleaner();
  await app.takePhoto("blurred photo");
  await app.setOnline(false);

  await removeFirstPhoto(app);
  expect(app.getCleaning().photos).toEqual([]);
  await app.setOnline(true);

  expect(server.cleaning.photos).toEqual([]);
});
