import { redactError } from "../../../src/services/device/redactError";

const TOKEN = "0123456789abcdef".repeat(4);

test.each([
  ["an Android map URL", "Could not open geo:0,0?q=Rua%20D'Avila%2012", "Could not open [url]"],
  ["an iOS map URL", "Unable to open URL: maps:?q=12%20Dune%20Road", "Unable to open URL: [url]"],
  ["a cleaner link", `https://example.com/join#${TOKEN} is invalid`, "[url] is invalid"],
  ["a session token", `Invalid header: Bearer ${TOKEN}`, "Invalid header: Bearer [token]"],
  ["an email address", "ana@example.com was rejected", "[email] was rejected"],
  ["a claim kit's name", "Cannot write /cache/claim-dune-house.pdf", "Cannot write [file]"],
])("removes %s from the message", (_description, message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

test("keeps the name and a message without personal data", () => {
  const error = new TypeError("Cannot read property 'areas' of undefined");

  expect(String(redactError(error))).toBe("TypeError: Cannot read property 'areas' of undefined");
});

test("redacts the message in the stack and keeps the frames", () => {
  const frame = "    at openMaps (address at index.android.bundle:1:2048)";
  const error = new Error("Could not open maps:?q=Dune");
  error.stack = `Error: ${error.message}\n${frame}`;

  expect(redactError(error).stack).toBe(`Error: Could not open [url]\n${frame}`);
});

test("drops the properties that a library attached", () => {
  const error = Object.assign(new Error("Request failed"), { headers: { Authorization: TOKEN } });

  expect(redactError(error)).not.toHaveProperty("headers");
});

test("reports only the type of a thrown value that is not an error", () => {
  expect(redactError("The door code is 1234").message).toBe("a value of type string was thrown");
});
