import { useSetConfirmations } from "../../src/hooks/schedule";
import { setUpCleaner } from "../support/headlessApp";
import { dropRequest, respondWithError, stallRequest } from "../support/interceptors";
import { buildCleaning, CLEANER_ID } from "../support/records";
import { runAndSettle } from "../support/time";

/** Declines two cleanings in overlapping requests, after which no refetch returns. */
const declineBothCleanings = async (interceptor) => {
  const cleanings = [buildCleaning(), buildCleaning({ id: "cleaning-2" })];
  const { app, server } = await setUpCleaner({ cleanings });
  const setConfirmations = await app.mountHook(useSetConfirmations);
  server.interceptRequests(/GET/, stallRequest);
  server.interceptRequests(/confirmations/, interceptor);

  await runAndSettle(() => {
    Promise.allSettled(
      cleanings.map((cleaning) => setConfirmations.current([cleaning], "declined")),
    );
  });
  return app.getSchedule().map(({ confirmationStatus }) => confirmationStatus);
};

test("optimistic changes show before their responses", async () => {
  expect(await declineBothCleanings(stallRequest)).toEqual(["declined", "declined"]);
});

test("overlapping optimistic changes that both fail are both undone", async () => {
  expect(await declineBothCleanings(dropRequest)).toEqual(["confirmed", "confirmed"]);
});

test("undoing a failed change keeps an overlapping one that succeeded", async () => {
  const dropFirstRequest = (respond, { body }) =>
    body.cleaningIds.includes("cleaning-1") ? dropRequest() : respond();

  expect(await declineBothCleanings(dropFirstRequest)).toEqual(["confirmed", "declined"]);
});

test("undoing a change that got a 401 does not restore the erased data", async () => {
  const { app, server } = await setUpCleaner();
  const setConfirmations = await app.mountHook(useSetConfirmations);
  server.interceptRequests(/confirmations/, respondWithError(401, "unauthorized"));

  const result = runAndSettle(() => setConfirmations.current(app.getSchedule(), "declined"));

  await expect(result).rejects.toMatchObject({ status: 401 });
  expect(app.context.queryClient.getQueryData([CLEANER_ID, "schedule"])).toBeUndefined();
});
