import { useSetConfirmations } from "../../src/hooks/schedule";
import { setUpCleaner, setUpOfflineCleaner } from "../support/headlessApp";
import { delayResponse, dropRequest } from "../support/interceptors";
import { buildCleaner, buildCleaning, CLEANER_ID, listDoneItemIds } from "../support/records";
import { advanceTime, runAndSettle } from "../support/time";

const SECOND_CLEANER_ID = "cleaner-2";

const buildTwoOwnerRecords = () => ({
  cleaners: [
    buildCleaner(),
    buildCleaner({ id: SECOND_CLEANER_ID, ownerName: "Sam Ortiz", language: "pt-BR" }),
  ],
  cleanings: [
    buildCleaning(),
    buildCleaning({
      id: "cleaning-2",
      cleanerId: SECOND_CLEANER_ID,
      checkoutAt: "2031-03-08T15:00:00Z",
    }),
  ],
});

describe("a cleaner of two owners", () => {
  const setUpTwoOwners = async () => {
    const setup = await setUpCleaner(buildTwoOwnerRecords());
    await setup.app.openLink(setup.server.createLink(SECOND_CLEANER_ID));
    return setup;
  };

  test("sees one schedule by checkout time, also after an offline restart", async () => {
    const { app } = await setUpTwoOwners();
    await app.setOnline(false);

    await app.restart();

    expect(app.getSchedule()).toMatchObject([{ id: "cleaning-2" }, { id: "cleaning-1" }]);
  });

  test("keeps her language, which is sent to the second owner", async () => {
    const { app, server } = await setUpTwoOwners();

    expect(app.context.i18n.language).toBe("en");
    expect(server.listRequests(/PATCH \/cleaner/)).toMatchObject([{ body: { language: "en" } }]);
  });

  test("loses only the session and the data of the owner who revokes her link", async () => {
    const { app, server, phone } = await setUpTwoOwners();

    await runAndSettle(() => server.revokeLink(SECOND_CLEANER_ID));

    expect(app.getSchedule()).toMatchObject([{ id: "cleaning-1" }]);
    expect(phone.disk.listKeys("cache:")).toEqual([
      "cache:cleaner-1:cleaning:cleaning-1",
      "cache:cleaner-1:schedule",
    ]);
    expect(app.context.sessionStore.getState().expiredSession.ownerName).toBe("Sam Ortiz");
  });

  test("confirms each owner's cleanings in a request of their own", async () => {
    const { app, server } = await setUpTwoOwners();
    const setConfirmations = await app.mountHook(useSetConfirmations);

    await runAndSettle(() => setConfirmations.current(app.getSchedule(), "confirmed"));

    const requests = server.listRequests(/confirmations/);
    expect(requests.map(({ body }) => body.cleaningIds)).toEqual([["cleaning-2"], ["cleaning-1"]]);
    expect(requests[0].token).not.toBe(requests[1].token);
  });

  test("sends work for one owner while work for the other is being retried", async () => {
    const { app, server } = await setUpTwoOwners();
    server.interceptRequests(/cleaning-1\/ticks/, dropRequest);
    await app.setTick("sink");
    const tick = {
      ...app.listEntries()[0],
      sessionId: SECOND_CLEANER_ID,
      cleaningId: "cleaning-2",
    };

    await runAndSettle(() => app.context.queue.enqueueOperation(tick));

    expect(server.cleanings.map(listDoneItemIds)).toEqual([[], ["sink"]]);
  });
});

test("plain storage holds neither the session's token nor the link's", async () => {
  const { app, server, phone } = await setUpCleaner();
  const linkToken = server.createLink(CLEANER_ID);

  await app.openLink(linkToken);

  const storedText = [...phone.disk.items.values()].join();
  expect(storedText).not.toContain(linkToken);
  expect(storedText).not.toContain(phone.disk.tokens.get(CLEANER_ID));
});

test("opening the same link again needs no connection", async () => {
  const { app, server } = await setUpOfflineCleaner();
  const [{ body }] = server.listRequests(/cleaner-sessions/);

  await app.openLink(body.linkToken);

  expect(app.listSessionIds()).toEqual([CLEANER_ID]);
});

test("opening an invalid link keeps the current session", async () => {
  const { app } = await setUpCleaner();

  await expect(app.openLink("0123")).rejects.toMatchObject({ code: "invalid_link" });

  expect(app.listSessionIds()).toEqual([CLEANER_ID]);
});

test("a late 401 for a replaced token does not end the new session", async () => {
  const { app, server } = await setUpCleaner();
  const restoreServer = server.interceptRequests(/ticks/, delayResponse(10_000));
  server.revokeLink(CLEANER_ID);
  await app.setTick("sink");
  restoreServer();

  await app.openLink(server.createLink(CLEANER_ID));
  await advanceTime(10_000);

  expect(app.listSessionIds()).toEqual([CLEANER_ID]);
  expect(listDoneItemIds(server.cleaning)).toEqual(["sink"]);
});

test("a 401 on a full disk still erases the token and the cached door codes", async () => {
  const { server, phone } = await setUpCleaner();
  phone.failCalls("setItem");

  await runAndSettle(() => server.revokeLink(CLEANER_ID));

  expect(phone.disk.tokens.size).toBe(0);
  expect(phone.disk.listKeys("cache:")).toEqual([]);
});

test("signing out works offline and keeps the queue", async () => {
  const { app } = await setUpOfflineCleaner();
  await app.setTick("sink");

  await runAndSettle(app.context.sessionActions.signOut);
  await app.restart();

  expect(app.listSessionIds()).toEqual([]);
  expect(app.listEntries()).toHaveLength(1);
});

test("a signed-out cleaner's queue is not sent under another cleaner's link", async () => {
  const { app, server } = await setUpOfflineCleaner(buildTwoOwnerRecords());
  await app.setTick("sink");
  await runAndSettle(app.context.sessionActions.signOut);
  await app.setOnline(true);

  await app.openLink(server.createLink(SECOND_CLEANER_ID));

  expect(server.listRequests(/ticks/)).toEqual([]);
});
