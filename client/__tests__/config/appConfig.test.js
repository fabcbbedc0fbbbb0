import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import createAppConfig from "../../app.config";
import { LANGUAGES } from "../../src/services/i18n";
import { colors } from "../../src/styles/theme";

const firebaseDirectory = mkdtempSync(join(tmpdir(), "virada-firebase-"));
const ANDROID_FIREBASE_PATH = join(firebaseDirectory, "google-services.json");
const IOS_FIREBASE_PATH = join(firebaseDirectory, "GoogleService-Info.plist");

const loadConfig = (variables) => {
  jest.replaceProperty(process, "env", {
    PUBLIC_URL: "https://virada.example.com",
    GOOGLE_SERVICES_JSON: ANDROID_FIREBASE_PATH,
    GOOGLE_SERVICES_PLIST: IOS_FIREBASE_PATH,
    ...variables,
  });
  return createAppConfig();
};

beforeEach(() => {
  for (const path of [ANDROID_FIREBASE_PATH, IOS_FIREBASE_PATH]) writeFileSync(path, "");
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(firebaseDirectory, { recursive: true }));

test.each([
  ["https://virada.example.com", "https://virada.example.com/api/v1"],
  ["https://virada.example.com/", "https://virada.example.com/api/v1"],
  ["https://virada.example.com:8443", "https://virada.example.com:8443/api/v1"],
])("derives the API URL from PUBLIC_URL %s", (publicUrl, expectedApiUrl) => {
  expect(loadConfig({ PUBLIC_URL: publicUrl }).extra.apiUrl).toBe(expectedApiUrl);
});

test.each([undefined, "example.com", "http://example.com", "https://example.com/api/v1"])(
  "rejects PUBLIC_URL %s",
  (publicUrl) => {
    expect(() => loadConfig({ PUBLIC_URL: publicUrl })).toThrow("PUBLIC_URL");
  },
);

test("names every missing setting in one error", () => {
  rmSync(ANDROID_FIREBASE_PATH);
  rmSync(IOS_FIREBASE_PATH);

  expect(() => loadConfig({ PUBLIC_URL: undefined })).toThrow(
    /PUBLIC_URL.*google-services\.json.*GoogleService-Info\.plist/s,
  );
});

test("claims the cleaner links of the server's host on both platforms", () => {
  const { ios, android } = loadConfig();

  expect(ios.associatedDomains).toEqual(["applinks:virada.example.com"]);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: "https", host: "virada.example.com", path: "/join" }] },
  ]);
});

test.each([
  [undefined, "app.virada"],
  ["com.example.virada", "com.example.virada"],
])("maps APPLICATION_ID %s to the id %s on both platforms", (applicationId, expectedId) => {
  expect(loadConfig({ APPLICATION_ID: applicationId })).toMatchObject({
    ios: { bundleIdentifier: expectedId },
    android: { package: expectedId },
  });
});

test("applies BUILD_NUMBER on both platforms", () => {
  expect(loadConfig({ BUILD_NUMBER: "42" })).toMatchObject({
    ios: { buildNumber: "42" },
    android: { versionCode: 42 },
  });
});

test("rejects a BUILD_NUMBER that is not an integer", () => {
  expect(() => loadConfig({ BUILD_NUMBER: "1.2" })).toThrow('BUILD_NUMBER ("1.2")');
});

test("has permission texts in each of the app's languages", () => {
  expect(Object.keys(loadConfig().locales)).toEqual(LANGUAGES);
});

test("uses the theme's brand color", () => {
  expect(loadConfig().primaryColor).toBe(colors.primary[700]);
});
