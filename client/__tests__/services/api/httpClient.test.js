import { inspect } from "node:util";

import { createHttpClient } from "../../../src/services/api/httpClient";
import { createHttpAdapter } from "../../support/httpAdapter";
import {
  delayResponse,
  dropRequest,
  respondWithError,
  respondWithHtml,
  respondWithJson,
  stallRequest,
} from "../../support/interceptors";

const respondWithHouse = respondWithJson(200, { id: "house-1" });

/** Sends one request. Each attempt gets the next of `responders`, and the last one repeats. */
const sendRequest = async (...responders) => {
  jest.useFakeTimers({ now: 0 });
  const attempts = [];
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const adapter = createHttpAdapter((request) => {
    const responder = responders[attempts.length] ?? responders.at(-1);
    attempts.push({ ...request, time: Date.now() });
    return responder(respondWithHouse);
  });
  const http = createHttpClient({ token: "secret-token", adapter, ...callbacks });

  const settled = Promise.allSettled([http.post("/houses", { id: "house-1" })]);
  await jest.runAllTimersAsync();
  const [{ value, reason }] = await settled;
  return { body: value, error: reason, attempts, ...callbacks };
};

test("a request carries the bearer token and resolves to the response body", async () => {
  const { body, attempts } = await sendRequest(respondWithHouse);

  expect(body).toEqual({ id: "house-1" });
  expect(attempts).toMatchObject([{ token: "secret-token" }]);
});

test("a 204 succeeds without a body", async () => {
  const { error } = await sendRequest(() => ({ status: 204, data: "" }));

  expect(error).toBeUndefined();
});

test("a response that takes 19 s succeeds", async () => {
  const { body, attempts } = await sendRequest(delayResponse(19_000));

  expect(body).toEqual({ id: "house-1" });
  expect(attempts).toHaveLength(1);
});

test("each of three attempts times out after 20 s", async () => {
  const { error, attempts } = await sendRequest(stallRequest);

  expect(attempts.map(({ time }) => time)).toEqual([0, 20_400, 41_200]);
  expect(error).toMatchObject({ code: "network", isTransient: true });
});

test.each([
  ["no response", dropRequest],
  ["a 408", respondWithError(408, "request_timeout")],
  ["a 503", respondWithError(503, "service_unavailable")],
  ["a proxy's 502", respondWithHtml(502)],
])("after %s, the same body is sent again", async (_, responder) => {
  const { body, attempts } = await sendRequest(responder, respondWithHouse);

  expect(body).toEqual({ id: "house-1" });
  expect(attempts.map((attempt) => attempt.body)).toEqual([{ id: "house-1" }, { id: "house-1" }]);
});

test("a 429 is transient, and is not retried at once", async () => {
  const { error, attempts } = await sendRequest(respondWithError(429, "too_many_attempts"));

  expect(error).toMatchObject({ code: "too_many_attempts", isTransient: true });
  expect(attempts).toHaveLength(1);
});

test("a 422 is permanent and keeps its field errors", async () => {
  const fieldErrors = { name: "length" };

  const { error, attempts } = await sendRequest(
    respondWithJson(422, { code: "validation_failed", message: "name is too long", fieldErrors }),
  );

  expect(error).toMatchObject({ code: "validation_failed", isTransient: false, fieldErrors });
  expect(attempts).toHaveLength(1);
});

test("the API's 401 calls onUnauthorized once", async () => {
  const { onUnauthorized } = await sendRequest(respondWithError(401, "unauthorized"));

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a Wi-Fi sign-in page's 401 does not call onUnauthorized", async () => {
  const { error, onUnauthorized } = await sendRequest(respondWithHtml(401));

  expect(error.code).toBe("network");
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ["a success", true, respondWithHouse],
  ["an API error", true, respondWithError(404, "not_found")],
  ["a 503", false, respondWithError(503, "service_unavailable")],
  ["no response", false, dropRequest],
  ["a 200 with HTML", false, respondWithHtml(200)],
])("%s reports the server's reachability as %s", async (_, isReachable, responder) => {
  const { onReachabilityChange } = await sendRequest(responder);

  expect(onReachabilityChange.mock.calls).toEqual([[isReachable]]);
});

test("an error does not hold the token", async () => {
  const { error } = await sendRequest(dropRequest);

  expect(inspect(error, { depth: null, showHidden: true })).not.toContain("secret-token");
});
