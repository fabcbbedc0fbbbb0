import { AxiosError, CanceledError } from "axios";

const parseBody = (data) =>
  data instanceof FormData ? Object.fromEntries(data.entries()) : data && JSON.parse(data);

/** An axios adapter that applies `timeout`, `signal` and `validateStatus` as the phone's does. */
export const createHttpAdapter = (handleRequest) => (config) => {
  let timer;
  return new Promise((resolve, reject) => {
    const rejectRequest = (code, response) =>
      reject(new AxiosError(code, code, config, {}, response));
    if (config.timeout)
      timer = setTimeout(() => rejectRequest(AxiosError.ECONNABORTED), config.timeout);
    config.signal?.addEventListener("abort", () => reject(new CanceledError(null, config)));

    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      token: config.headers.Authorization?.replace("Bearer ", ""),
      params: config.params,
      body: parseBody(config.data),
      reportProgress: config.onUploadProgress,
    };
    Promise.resolve(request)
      .then(handleRequest)
      .then(
        ({ status, data }) => {
          const response = { status, data, headers: {}, config };
          if (config.validateStatus(status)) resolve(response);
          else rejectRequest(AxiosError.ERR_BAD_RESPONSE, response);
        },
        () => rejectRequest(AxiosError.ERR_NETWORK),
      );
  }).finally(() => clearTimeout(timer));
};
