// An interceptor replaces the server's response. `respond()` handles the request normally.

export const dropRequest = () => {
  throw new Error("connection failed");
};

export const dropResponse = (respond) => {
  respond();
  throw new Error("connection closed before the response");
};

export const stallRequest = () => new Promise(() => {});

export const stallResponse = (respond) => {
  respond();
  return stallRequest();
};

export const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** The response holds the data from the time of the request. */
export const delayResponse = (delayMs) => async (respond) => {
  const response = respond();
  await waitForDelay(delayMs);
  return response;
};

export const respondWithJson = (status, body) => () => ({ status, data: JSON.stringify(body) });

export const respondWithError = (status, code) => respondWithJson(status, { code, message: code });

export const respondWithHtml = (status) => () => ({ status, data: "<html>Guest Wi-Fi</html>" });
