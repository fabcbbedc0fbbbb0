import { format } from "node:util";

// A warning, such as React's about a missing key, fails the test that caused it.
const consoleMessages = [];
const recordMessage = (...values) => consoleMessages.push(format(...values));
Object.assign(console, { error: recordMessage, warn: recordMessage });

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
