import * as SecureStore from "expo-secure-store";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const buildKey = (sessionId) => `token.${sessionId}`;

export const tokenStore = {
  getToken: (sessionId) => SecureStore.getItemAsync(buildKey(sessionId), OPTIONS),
  setToken: (sessionId, token) => SecureStore.setItemAsync(buildKey(sessionId), token, OPTIONS),
  deleteToken: (sessionId) => SecureStore.deleteItemAsync(buildKey(sessionId), OPTIONS),
};
