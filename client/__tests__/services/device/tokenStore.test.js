import { tokenStore } from "../../../src/services/device/tokenStore";

const mockKeychain = new Map();

// Only the native module is replaced, so the library's own validation of keys runs.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

const SESSION_ID = "0b0e7c9e-6f1d-4a57-9d53-0c6a1f4f7a01";
const OTHER_SESSION_ID = "7d3f2a44-1c8b-4e0a-8a3e-5b9d2c6e4f02";

beforeEach(() => mockKeychain.clear());

test("keeps one token for each session", async () => {
  await tokenStore.setToken(SESSION_ID, "first token");
  await tokenStore.setToken(OTHER_SESSION_ID, "second token");

  expect(await tokenStore.getToken(SESSION_ID)).toBe("first token");
  expect(await tokenStore.getToken(OTHER_SESSION_ID)).toBe("second token");
});

test("returns null for a deleted token", async () => {
  await tokenStore.setToken(SESSION_ID, "token");

  await tokenStore.deleteToken(SESSION_ID);

  expect(await tokenStore.getToken(SESSION_ID)).toBeNull();
});

test("stores a token so that no backup moves it to another phone", async () => {
  await tokenStore.setToken(SESSION_ID, "token");

  const [{ options }] = mockKeychain.values();
  expect(options).toEqual({ keychainAccessible: "afterFirstUnlockThisDeviceOnly" });
});
