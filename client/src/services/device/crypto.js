import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

export const crypto = {
  createId: () => randomUUID(),

  /** @returns {Promise<string>} Lowercase hexadecimal. */
  computeSha256: async (bytes) => {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
};
