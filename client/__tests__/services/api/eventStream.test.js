import { openEventStream } from "../../../src/services/api/eventStream";
import { createFakeStream } from "../../support/fakeStream";
import { dropRequest } from "../../support/interceptors";

/** `handleConnection(stream)` is the server's side. It may return another response. */
const openStream = async (handleConnection = () => {}) => {
  jest.useFakeTimers({ now: 0, doNotFake: ["nextTick", "queueMicrotask"] });
  const streams = [];
  const connectionSeconds = [];
  const callbacks = { onResourceChange: jest.fn(), onUnauthorized: jest.fn() };
  const streamFetch = jest.fn(async (_uri, { signal }) => {
    const stream = createFakeStream(signal);
    streams.push(stream);
    connectionSeconds.push(Date.now() / 1000);
    return handleConnection(stream) ?? stream.response;
  });
  const source = { uri: "https://virada.test/events", headers: { Authorization: "Bearer token" } };
  const closeStream = openEventStream({ source, streamFetch, ...callbacks });
  await jest.advanceTimersByTimeAsync(0);
  return { streams, connectionSeconds, streamFetch, closeStream, ...callbacks };
};

test("the request carries the bearer token", async () => {
  const { streamFetch } = await openStream();

  expect(streamFetch.mock.lastCall[1].headers).toMatchObject({ Authorization: "Bearer token" });
});

test("an event that arrives in two chunks is reported once", async () => {
  const { streams, onResourceChange } = await openStream();

  streams[0].sendText('data: {"resour');
  streams[0].sendText('ce":"photos"}\n\n');
  await jest.advanceTimersByTimeAsync(0);

  expect(onResourceChange.mock.calls).toEqual([["photos"]]);
});

test.each([
  ["cannot connect", dropRequest],
  ["gets a 503", () => ({ ok: false, status: 503 })],
  [
    "is closed after its first event",
    (stream) => {
      stream.sendChange("all");
      stream.close();
    },
  ],
])("a stream that %s reconnects after 1 s, doubling to 60 s", async (_, handleConnection) => {
  const { connectionSeconds } = await openStream(handleConnection);

  await jest.advanceTimersByTimeAsync(200_000);

  expect(connectionSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("a stream that has worked for a while resets the reconnect delay", async () => {
  const { streams, connectionSeconds } = await openStream(() => {
    if (Date.now() < 7_000) dropRequest();
  });
  await jest.advanceTimersByTimeAsync(22_000);
  streams.at(-1).sendText(":\n\n");

  streams.at(-1).close();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(connectionSeconds).toEqual([0, 1, 3, 7, 23]);
});

test("a stream is replaced after 45 s without a keep-alive comment", async () => {
  const { streams, connectionSeconds } = await openStream();
  await jest.advanceTimersByTimeAsync(30_000);
  streams[0].sendText(":\n\n");

  await jest.advanceTimersByTimeAsync(50_000);

  expect(connectionSeconds).toEqual([0, 30 + 45 + 1]);
});

test("a 401 calls onUnauthorized", async () => {
  const { onUnauthorized } = await openStream(() => ({ ok: false, status: 401 }));

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("closing aborts the request and stops reconnecting", async () => {
  const { streams, closeStream } = await openStream();

  closeStream();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(streams).toMatchObject([{ isOpen: false }]);
});
