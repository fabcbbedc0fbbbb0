// Phones hold this data across app updates. A new format needs a migration and its own fixture.
import { setUpOfflineCleaner } from "../../support/headlessApp";
import { listDoneItemIds } from "../../support/records";
import version1Items from "./storedFormats.version1.json";

const launchWithVersion1Items = async () => {
  const { app, server, phone } = await setUpOfflineCleaner();
  const { disk } = phone;
  app.kill();
  disk.items.clear();
  for (const [key, item] of Object.entries(version1Items))
    disk.items.set(key, JSON.stringify(item));
  disk.photoFiles.saveFile(disk.createTemporaryFile("kitchen photo"), "photo-1.jpg");
  await app.launch();
  return { app, server, disk };
};

test("version 1 sessions, preferences and drafts load", async () => {
  const { app } = await launchWithVersion1Items();

  expect(app.listSessionIds()).toEqual(["cleaner-1"]);
  expect(app.context.i18n.language).toBe("pt-BR");
  expect(app.context.draftStore.getState()).toEqual(version1Items.drafts.state);
});

test("version 1 queries show offline, with the queue applied", async () => {
  const { app } = await launchWithVersion1Items();

  expect(app.getSchedule()).toMatchObject([{ status: "finished" }]);
  expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
});

test("version 1 queue entries are sent and deleted, except the rejected one", async () => {
  const { app, server, disk } = await launchWithVersion1Items();

  await app.setOnline(true);

  expect(server.cleaning).toMatchObject({
    status: "finished",
    photos: [{ file: "kitchen photo" }],
  });
  expect(disk.listKeys("queue:")).toEqual(["queue:cleaner-1:cleaning-1:notes"]);
});
