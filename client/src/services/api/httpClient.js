import { create as createAxios } from "axios";
import configureRetry from "axios-retry";

import { AppError } from "../AppError";

export const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 400;

const createNetworkError = () => new AppError("network", { isTransient: true });

// An AxiosError holds the bearer token, so none leaves this module.
const toAppError = (error) => {
  if (error instanceof AppError) return error;
  const { status, data } = error.response ?? {};
  const isApiResponse = typeof data?.code === "string" && typeof data.message === "string";
  if (!isApiResponse) return createNetworkError();
  const isTransient = status === 408 || status === 429 || status >= 500;
  return new AppError(data.code, { status, fieldErrors: data.fieldErrors, isTransient });
};

const shouldRetry = (error) => {
  const { isTransient, status } = toAppError(error);
  return isTransient && status !== 429;
};

/** Each method resolves to the response body, or rejects with an `AppError`. */
export const createHttpClient = ({
  baseUrl,
  token,
  adapter,
  onUnauthorized,
  onReachabilityChange,
}) => {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, headers, adapter });
  configureRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: shouldRetry,
    retryDelay: (retryNumber) => retryNumber * RETRY_DELAY_MS,
    shouldResetTimeout: true,
  });

  const sendRequest = async (config) => {
    try {
      const { status, data } = await client.request(config);
      // A Wi-Fi sign-in page answers 200 with HTML.
      if (status !== 204 && typeof data !== "object") throw createNetworkError();
      onReachabilityChange?.(true);
      return data;
    } catch (cause) {
      const error = toAppError(cause);
      // During an outage too, the screens must say that their data may be old.
      onReachabilityChange?.(error.code !== "network" && error.status !== 503);
      if (error.status === 401) onUnauthorized?.();
      throw error;
    }
  };

  return {
    get: (url, params, config) => sendRequest({ method: "get", url, params, ...config }),
    post: (url, data, config) => sendRequest({ method: "post", url, data, ...config }),
    put: (url, data) => sendRequest({ method: "put", url, data }),
    patch: (url, data) => sendRequest({ method: "patch", url, data }),
    delete: (url, params) => sendRequest({ method: "delete", url, params }),
    /** For loaders that make their own request: images and the event stream. */
    buildSource: (path) => ({ uri: baseUrl + path, headers }),
  };
};
