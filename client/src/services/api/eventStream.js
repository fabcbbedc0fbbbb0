import { createParser } from "eventsource-parser";

import { createIdleTimeout } from "../../utils/idleTimeout";

// The server sends a keep-alive comment every 15 s.
const IDLE_TIMEOUT_MS = 45_000;
// Each connection refetches everything, so one that a proxy closes at once must also back off.
const STABLE_CONNECTION_MS = 10_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Reads server-sent events, and reconnects with backoff until the returned function is called.
 * `onUnauthorized` reports a 401 status, which a captive portal can also send.
 */
export const openEventStream = ({ source, streamFetch, onResourceChange, onUnauthorized }) => {
  let isClosed = false;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer;
  let idleTimeout;

  const handleEvent = ({ data }) => onResourceChange(JSON.parse(data).resource);

  const readStream = async () => {
    const headers = { ...source.headers, Accept: "text/event-stream" };
    const response = await streamFetch(source.uri, { headers, signal: idleTimeout.signal });
    if (response.status === 401) onUnauthorized();
    if (!response.ok) return;

    const connectedAt = Date.now();
    const parser = createParser({ onEvent: handleEvent });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      idleTimeout.restart();
      if (Date.now() - connectedAt >= STABLE_CONNECTION_MS)
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  };

  const scheduleReconnect = () => {
    idleTimeout.abort();
    if (isClosed) return;
    reconnectTimer = setTimeout(connectStream, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  };

  const connectStream = () => {
    idleTimeout = createIdleTimeout(IDLE_TIMEOUT_MS);
    readStream().then(scheduleReconnect, scheduleReconnect);
  };

  connectStream();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    idleTimeout.abort();
  };
};
