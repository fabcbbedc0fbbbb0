/** A small API client for demo data and tests. It throws on any status but 2xx. */
export const createApiClient = (apiUrl, token) => {
  const fetchResponse = async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response;
  };

  const createMethod = (method) => async (path, body) => {
    const response = await fetchResponse(method, path, body);
    return response.status === 204 ? null : response.json();
  };

  return {
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
    download: async (path) => Buffer.from(await (await fetchResponse("GET", path)).arrayBuffer()),
    withToken: (newToken) => createApiClient(apiUrl, newToken),
  };
};
