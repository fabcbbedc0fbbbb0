import { focusManager, onlineManager } from "@tanstack/react-query";
import { createHash } from "node:crypto";
import { EventEmitter } from "node:events";
import { AppState } from "react-native";

import { createFakeDisk } from "./fakeDisk";
import { createHttpAdapter } from "./httpAdapter";
import { dropRequest } from "./interceptors";
import { CURRENT_TIME } from "./records";

const blockForever = () => new Promise(() => {});

export const computeSha256 = (content) => createHash("sha256").update(content).digest("hex");

/** A phone that reaches `server`. It starts Jest's fake timers at `CURRENT_TIME`. */
export const createFakePhone = (server) => {
  jest.useFakeTimers({ now: Date.parse(CURRENT_TIME), doNotFake: ["nextTick", "queueMicrotask"] });
  focusManager.setFocused(true);
  onlineManager.setOnline(true);

  const disk = createFakeDisk();
  const events = new EventEmitter();
  let isOnline = true;
  let killCount = 0;
  let idCount = 0;

  const subscribeTo = (eventName) => (listener) => {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  };
  AppState.addEventListener.mockImplementation((eventName, listener) => ({
    remove: subscribeTo(eventName)(listener),
  }));

  /** The `services` of one run of the app. After `killApp`, none of its calls starts or returns. */
  const createServices = () => {
    const initialKillCount = killCount;
    const wrapCall =
      (name, call) =>
      async (...parameters) => {
        const runCall = () =>
          killCount === initialKillCount ? call(...parameters) : blockForever();
        if (killCount !== initialKillCount) await blockForever();
        try {
          return await phone.interceptCall(name, runCall);
        } finally {
          if (killCount !== initialKillCount) await blockForever();
        }
      };
    const wrapService = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, call]) => [name, wrapCall(name, call)]),
      );
    const sendRequest = (request) => (isOnline ? server.handleRequest(request) : dropRequest());

    return {
      apiUrl: "https://virada.test/api/v1",
      httpAdapter: createHttpAdapter(wrapCall("sendRequest", sendRequest)),
      streamFetch: async (_uri, options) => (isOnline ? server.openStream(options) : dropRequest()),
      storage: wrapService(disk.storage),
      tokenStore: wrapService(disk.tokenStore),
      photoFiles: wrapService(disk.photoFiles),
      network: { subscribe: subscribeTo("network") },
      crypto: {
        createId: () => `id-${++idCount}`,
        computeSha256: async (bytes) => computeSha256(bytes),
      },
      crashReporter: { recordError: phone.recordError, setRole: () => {} },
      imageCache: { prefetchImage: phone.prefetchImage, clearImages: async () => {} },
      notifications: {
        getPermission: async () => "granted",
        createChannel: async () => {},
        getPushToken: async () => ({ token: "push-token", platform: "ios" }),
        subscribeToTaps: subscribeTo("notificationTap"),
      },
    };
  };

  const phone = {
    disk,
    createServices,
    recordError: jest.fn(),
    prefetchImage: jest.fn(async () => true),

    /** Wraps each disk call and each request. Tests replace it to inject a fault. */
    interceptCall: (_name, runCall) => runCall(),

    /** Makes the named calls, such as "setItem", fail from now on, and all others succeed. */
    failCalls: (...names) => {
      phone.interceptCall = (name, runCall) => {
        if (names.includes(name)) throw new Error(`${name} failed`);
        return runCall();
      };
    },

    killApp: () => {
      killCount += 1;
      events.removeAllListeners();
    },

    setOnline: (value) => {
      isOnline = value;
      if (!isOnline) server.closeStreams();
      events.emit("network", isOnline);
    },

    setAppState: (appState) => events.emit("change", appState),

    tapNotification: (notification) => events.emit("notificationTap", notification),
  };
  return phone;
};
