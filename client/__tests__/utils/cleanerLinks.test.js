import { parseLinkToken } from "../../src/utils/cleanerLinks";

const TOKEN = "0123456789abcdef".repeat(4);
const LINK = `https://virada.test/join#${TOKEN}`;

test.each([
  ["an https link", LINK],
  ["a link of the app's scheme", `virada://join#${TOKEN}`],
  ["a whole pasted message", `Oi, Maria! Instale o Virada e toque de novo: ${LINK}\nAté já.`],
  ["a link followed by a full stop", `${LINK}.`],
  ["a link with a trailing slash", `https://virada.test/join/#${TOKEN}`],
  ["a link with tracking parameters", `https://virada.test/join?utm_source=chat#${TOKEN}`],
  ["a link with an escaped fragment", `https://virada.test/join%23${TOKEN}`],
  ["a link in uppercase", LINK.toUpperCase()],
])("the token is found in %s", (_, text) => {
  expect(parseLinkToken(text)).toBe(TOKEN);
});

test.each([
  "",
  "Bom dia",
  "https://virada.test/join",
  "https://virada.test/join#",
  "https://virada.test/#abc",
])("%j has no token", (text) => {
  expect(parseLinkToken(text)).toBeNull();
});
