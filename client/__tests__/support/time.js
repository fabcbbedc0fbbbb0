import { act } from "@testing-library/react-native";

/** Covers the HTTP client's retries and a batch of events, but not the queue's first backoff. */
const SETTLE_TIME_MS = 2_000;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action` and what it triggers within `SETTLE_TIME_MS`, and returns its result. */
export const runAndSettle = async (action) => {
  let result;
  await act(async () => {
    result = Promise.resolve(action());
    // The caller receives the rejection once the time has passed.
    result.catch(() => {});
  });
  // React runs effects when an `act` ends, so that they see the time pass in steps.
  for (let elapsedMs = 0; elapsedMs < SETTLE_TIME_MS; elapsedMs += 250) await advanceTime(250);
  return result;
};
