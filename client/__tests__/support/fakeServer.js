import { ROUTES } from "./fakeRoutes";
import { createFakeStream } from "./fakeStream";
import { respondWithError, respondWithJson } from "./interceptors";
import { buildCleaner, buildCleaning } from "./records";

const KEEP_ALIVE_INTERVAL_MS = 15_000;

/** The cleaner's API in memory. The tests in e2e/ run the app against the real server. */
export const createFakeServer = ({
  cleaners = [buildCleaner()],
  cleanings = [buildCleaning()],
} = {}) => {
  const records = { cleanings, messages: [] };
  const cleanersByToken = new Map();
  const requests = [];
  const streams = [];
  let interceptors = [];
  let tokenCount = 0;

  const createToken = (cleaner) => {
    const token = String(++tokenCount).padStart(64, "a");
    cleanersByToken.set(token, cleaner);
    return token;
  };

  const publishChange = (resource) => streams.forEach(({ stream }) => stream.sendChange(resource));

  const signIn = ({ linkToken }) => {
    const cleaner = cleanersByToken.get(linkToken);
    if (!cleaner) return respondWithError(401, "invalid_link")();
    return respondWithJson(201, { token: createToken(cleaner), cleaner })();
  };

  const buildResponse = ({ route, token, body }) => {
    if (route === "POST /cleaner-sessions") return signIn(body);
    const cleaner = cleanersByToken.get(token);
    if (!cleaner) return respondWithError(401, "unauthorized")();
    const definition = ROUTES.find(({ pattern }) => pattern.test(route));
    if (!definition) return respondWithError(404, "not_found")();

    const pathParameters = route.match(definition.pattern).slice(1);
    const data = definition.handleRequest(records, { cleaner, body }, pathParameters);
    if (definition.resource) publishChange(definition.resource);
    return respondWithJson(data ? 200 : 204, data)();
  };

  return {
    ...records,
    cleaning: cleanings[0],
    publishChange,

    createLink: (cleanerId) => createToken(cleaners.find(({ id }) => id === cleanerId)),

    revokeLink: (cleanerId) => {
      for (const [token, { id }] of cleanersByToken) {
        if (id === cleanerId) cleanersByToken.delete(token);
      }
      for (const { token, stream } of streams) {
        if (!cleanersByToken.has(token)) stream.close();
      }
    },

    /** The received requests whose route, such as "GET /schedule", matches `pattern`. */
    listRequests: (pattern) => requests.filter(({ route }) => pattern.test(route)),

    /** Applies `interceptor` to the matching routes, until the returned function is called. */
    interceptRequests: (pattern, interceptor) => {
      const registration = { pattern, interceptor };
      interceptors = [registration, ...interceptors];
      return () => {
        interceptors = interceptors.filter((other) => other !== registration);
      };
    },

    handleRequest: (request) => {
      requests.push({ ...request, time: Date.now() });
      const respond = () => buildResponse(request);
      const registration = interceptors.find(({ pattern }) => pattern.test(request.route));
      return registration ? registration.interceptor(respond, request) : respond();
    },

    openStream: ({ headers, signal }) => {
      const token = headers.Authorization.replace("Bearer ", "");
      if (!cleanersByToken.has(token)) return { ok: false, status: 401 };
      const stream = createFakeStream(signal);
      streams.push({ token, stream });
      stream.sendChange("all");
      setInterval(() => stream.sendText(":\n\n"), KEEP_ALIVE_INTERVAL_MS);
      return stream.response;
    },

    closeStreams: () => streams.forEach(({ stream }) => stream.close()),
  };
};
