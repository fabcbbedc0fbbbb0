import { crypto } from "../../../src/services/device/crypto";

jest.mock("expo-crypto", () => {
  const { webcrypto } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

test("formats a SHA-256 hash as lowercase hexadecimal with two digits a byte", async () => {
  const hash = await crypto.computeSha256(Buffer.from("abc"));

  expect(hash).toBe("ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad");
});

test("creates ids that are UUIDs", () => {
  expect(crypto.createId()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
});
