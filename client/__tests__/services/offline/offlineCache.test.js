import { setUpCleaner, setUpOfflineCleaner } from "../../support/headlessApp";
import {
  delayResponse,
  dropRequest,
  respondWithHtml,
  stallRequest,
} from "../../support/interceptors";
import { buildArea, buildCleaning, CURRENT_TIME, listDoneItemIds } from "../../support/records";
import { advanceTime, runAndSettle } from "../../support/time";

const DAY_MS = 86_400_000;

const buildFutureCleaning = (dayCount, overrides) =>
  buildCleaning({
    id: `in-${dayCount}-days`,
    checkoutAt: new Date(Date.parse(CURRENT_TIME) + dayCount * DAY_MS).toISOString(),
    ...overrides,
  });

const listStoredCleanings = ({ disk }) =>
  disk.listKeys("cache:cleaner-1:cleaning:").map((key) => JSON.parse(disk.items.get(key)).data);

test("the cleanings of the next 14 days are stored without being opened", async () => {
  const cleanings = [buildCleaning(), buildFutureCleaning(14), buildFutureCleaning(15)];

  const { phone } = await setUpCleaner({ cleanings });

  expect(listStoredCleanings(phone)).toMatchObject([{ id: "cleaning-1" }, { id: "in-14-days" }]);
});

test("the thumbnails of the last cleaning are prefetched", async () => {
  const cleanings = [buildCleaning({ previousPhotos: [{ id: "photo-1" }] })];

  const { phone } = await setUpCleaner({ cleanings });

  expect(phone.prefetchImage.mock.lastCall[0].uri).toMatch("/photo-1/content?size=thumbnail");
});

test("a cleaning that has left the schedule is deleted from the disk", async () => {
  const cleanings = [buildCleaning(), buildFutureCleaning(2)];
  const { server, phone } = await setUpCleaner({ cleanings });

  cleanings[1].status = "cancelled";
  await runAndSettle(() => server.publishChange("cleanings"));

  expect(listStoredCleanings(phone)).toMatchObject([{ id: "cleaning-1" }]);
});

test("a door code that changes during a slow prefetch reaches the stored copy", async () => {
  const cleanings = [buildCleaning(), buildFutureCleaning(2)];
  const { server, phone } = await setUpCleaner({ cleanings });
  server.interceptRequests(/in-2-days/, delayResponse(10_000));
  await runAndSettle(() => server.publishChange("houses"));

  cleanings[1].entryNotes = "Door code 9876";
  await runAndSettle(() => server.publishChange("houses"));
  await advanceTime(20_000);

  expect(listStoredCleanings(phone)[1].entryNotes).toBe("Door code 9876");
});

test("a Wi-Fi sign-in page replaces no stored data", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/./, respondWithHtml(200));

  await app.restart();
  await app.restart();

  expect(app.getSchedule()).toHaveLength(1);
  expect(app.getCleaning().entryNotes).toBe("Door code 1234");
});

test("a refetch does not untick a queued tick", async () => {
  const { app, server } = await setUpCleaner();
  server.interceptRequests(/ticks/, dropRequest);
  await app.setTick("sink");

  server.cleaning.entryNotes = "Door code 9876";
  await runAndSettle(() => server.publishChange("houses"));

  expect(app.getCleaning().entryNotes).toBe("Door code 9876");
  expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
});

describe("a slow refetch that returns after a tick was sent", () => {
  const setUpLateResponse = async () => {
    const { app, server } = await setUpCleaner();
    server.interceptRequests(/GET/, delayResponse(10_000));
    await runAndSettle(() => server.publishChange("houses"));
    // No later refetch may repair the result.
    server.interceptRequests(/GET/, stallRequest);
    await app.setTick("sink");
    await advanceTime(10_000);
    return app;
  };

  test("does not untick it", async () => {
    const app = await setUpLateResponse();

    expect(app.listEntries()).toEqual([]);
    expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
    expect(app.getSchedule()).toMatchObject([{ status: "in_progress" }]);
  });

  test("does not untick it in the stored copy", async () => {
    const app = await setUpLateResponse();
    await app.setOnline(false);

    await app.restart();

    expect(listDoneItemIds(app.getCleaning())).toEqual(["sink"]);
  });
});

test("sending a backlog on a weak signal does not download the cleaning once per entry", async () => {
  const itemIds = Array.from({ length: 30 }, (_, index) => `item-${index}`);
  const cleanings = [buildCleaning({ areas: [buildArea("Kitchen", itemIds)] })];
  const { app, server } = await setUpOfflineCleaner({ cleanings });
  for (const itemId of itemIds) await app.setTick(itemId);
  server.interceptRequests(/ticks/, delayResponse(500));
  server.interceptRequests(/GET/, delayResponse(5_000));
  const countDownloads = () => server.listRequests(/GET \/(cleanings|schedule)/).length;
  const initialCount = countDownloads();

  await app.setOnline(true);
  await advanceTime(30_000);

  expect(listDoneItemIds(app.getCleaning())).toEqual(itemIds);
  expect(countDownloads() - initialCount).toBeLessThanOrEqual(8);
});

test("flagging a supply does not download the other cleanings again", async () => {
  const cleanings = [buildCleaning(), buildFutureCleaning(2)];
  const { app, server } = await setUpCleaner({ cleanings });
  const initialCount = server.listRequests(/in-2-days/).length;

  await app.enqueueOperation("supplyFlag", { id: "flag-1", item: "Soap", needed: true });

  expect(server.listRequests(/in-2-days/)).toHaveLength(initialCount);
});
