import * as fc from "fast-check";

import { createAppContext } from "../../../src/stores/createAppContext";
import { createFakePhone } from "../../support/fakePhone";
import { createFakeServer } from "../../support/fakeServer";
import {
  dropRequest,
  dropResponse,
  respondWithError,
  respondWithHtml,
  waitForDelay,
} from "../../support/interceptors";
import { CLEANER_ID, CLEANING_ID, HOUSE_NAME, listDoneItemIds } from "../../support/records";

const REQUEST_FAULTS = {
  loseResponse: dropResponse,
  html: respondWithHtml(200),
  unavailable: respondWithError(503, "service_unavailable"),
  reject: respondWithError(422, "validation_failed"),
};

/** Each write sets one value, which `readValue` finds in the server's cleaning. */
const buildWrite = ({ kind, index, isSet }, stepIndex) => {
  const itemId = ["sink", "oven"][index];
  const id = `${kind}-${stepIndex}`;
  return {
    tick: {
      target: itemId,
      payload: { itemId, done: isSet },
      value: isSet,
      readValue: (cleaning) => listDoneItemIds(cleaning).includes(itemId),
    },
    notes: {
      target: "notes",
      payload: { notes: id },
      value: id,
      readValue: ({ notes }) => notes || false,
    },
    report: {
      target: id,
      payload: { id },
      value: true,
      readValue: ({ reports }) => reports.some((report) => report.id === id),
    },
    photo: {
      target: id,
      payload: { id, fileName: `${id}.jpg` },
      value: id,
      readValue: ({ photos }) => photos.find((photo) => photo.id === id)?.file ?? false,
    },
    finish: {
      target: "finish",
      payload: { finishedAt: new Date().toISOString(), photos: [] },
      value: true,
      readValue: ({ status }) => status === "finished",
    },
  }[kind];
};

/** Runs the real queue on a phone where each disk call and request takes the next of `faults`. */
const createSimulation = async (faults) => {
  const server = createFakeServer();
  const phone = createFakePhone(server);
  const { sessionActions } = createAppContext(phone.createServices());
  await sessionActions.openCleanerLink(server.createLink(CLEANER_ID));
  const remainingFaults = [...faults];
  const writes = [];
  let context = null;

  const killApp = () => {
    phone.killApp();
    context = null;
  };
  const callFaults = {
    fail: dropRequest,
    killBefore: killApp,
    killAfter: (runCall) => [runCall(), killApp()],
    delayBefore: (runCall) => waitForDelay(700).then(runCall),
    delayAfter: (runCall) => Promise.all([runCall(), waitForDelay(700)]).then(([result]) => result),
  };
  phone.interceptCall = (name, runCall) => {
    // Start-up only reads, so a fault in it changes nothing.
    const fault = context && remainingFaults.shift();
    const injectFault = callFaults[fault] ?? (name === "sendRequest" && REQUEST_FAULTS[fault]);
    return injectFault ? injectFault(runCall) : runCall();
  };

  const getRunningContext = async () => {
    while (!context) {
      const newContext = createAppContext(phone.createServices());
      await newContext.loadState();
      context = newContext;
      context.startListeners();
    }
    return context;
  };

  /** `outcome` stays "unknown" when the app is killed before it has answered. */
  const enqueueWrite = async (type, fields) => {
    const { queue } = await getRunningContext();
    const write = { ...fields, type, outcome: "unknown" };
    const { payload, value } = write;
    writes.push(write);
    if (type === "photo")
      phone.disk.photoFiles.saveFile(phone.disk.createTemporaryFile(value), payload.fileName);
    const subject = { sessionId: CLEANER_ID, cleaningId: CLEANING_ID, houseName: HOUSE_NAME };
    queue.enqueueOperation({ ...subject, type, payload }).then(
      () => (write.outcome = "accepted"),
      () => (write.outcome = "refused"),
    );
  };

  const runStep = async (step, stepIndex) => {
    const lastPhoto = writes.findLast(({ type }) => type === "photo");
    if (step.kind === "restart") killApp();
    else if (step.kind === "foreground") phone.setAppState("active");
    else if (step.kind !== "photoRemoval")
      await enqueueWrite(step.kind, buildWrite(step, stepIndex));
    else if (lastPhoto)
      await enqueueWrite(step.kind, {
        ...lastPhoto,
        payload: { id: lastPhoto.target },
        value: false,
      });
    await getRunningContext();
    if (step.pauseMs !== null) await jest.advanceTimersByTimeAsync(step.pauseMs);
  };

  /** Ends the faults, presses Retry on every rejected entry, and waits out the backoff. */
  const drainQueue = async () => {
    remainingFaults.length = 0;
    const { queue, queueStore } = await getRunningContext();
    await jest.advanceTimersByTimeAsync(1_000_000);
    queueStore.getState().entries.forEach((entry) => queue.retryEntry(entry));
    await jest.advanceTimersByTimeAsync(1_000);
  };

  return { server, phone, writes, runStep, killApp, drainQueue };
};

/** The last accepted value, or a later one whose outcome the cleaner never saw. */
const listAllowedValues = (writes) =>
  writes.reduce(
    (values, { outcome, value }) =>
      ({ accepted: [value], unknown: [...values, value], refused: values })[outcome],
    [false],
  );

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...["tick", "notes", "photo", "photoRemoval", "report", "finish", "restart", "foreground"],
  ),
  index: fc.nat(1),
  isSet: fc.boolean(),
  // With null, the next step starts while this one is still being stored.
  pauseMs: fc.constantFrom(0, null, 500, 31_000),
});
const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant("none") },
  {
    weight: 2,
    arbitrary: fc.constantFrom("fail", "killBefore", "killAfter", "delayBefore", "delayAfter"),
  },
  { weight: 2, arbitrary: fc.constantFrom(...Object.keys(REQUEST_FAULTS)) },
);

test("through any failures and restarts, the server ends with exactly the accepted work", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: "max" }),
    fc.array(faultArbitrary, { maxLength: 120, size: "max" }),
    async (steps, faults) => {
      const { server, phone, writes, runStep, killApp, drainQueue } =
        await createSimulation(faults);

      for (const [index, step] of steps.entries()) await runStep(step, index);
      await drainQueue();
      // An entry that was left on the disk is replayed now.
      killApp();
      await drainQueue();

      expect(phone.disk.listKeys("queue:")).toEqual([]);
      for (const { target, readValue } of writes) {
        const allowedValues = listAllowedValues(writes.filter((write) => write.target === target));
        expect(allowedValues).toContain(readValue(server.cleaning));
      }
    },
  );

  await fc.assert(property, { seed: 20310308, numRuns: 200 });
});
