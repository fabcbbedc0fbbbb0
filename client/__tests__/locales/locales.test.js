import openapi from "../../../server/openapi.json";
import { createI18n } from "../../src/services/i18n";
import { findMatches, readSourceFiles } from "../support/sourceFiles";

const i18n = createI18n("en");
const sourceFiles = readSourceFiles("client/src", ".js");

const flattenTexts = (node, path) =>
  typeof node === "string"
    ? [[path.join("."), node]]
    : Object.entries(node).flatMap(([name, child]) => flattenTexts(child, [...path, name]));

const listTexts = (language) => flattenTexts(i18n.getResourceBundle(language, "translation"), []);

const mapTexts = (language, mapText) =>
  Object.fromEntries(listTexts(language).map(([key, text]) => [key, mapText(text)]));

const isMissing = (key) => !i18n.exists(key) && !i18n.exists(`${key}_other`);

test("both locales have the same keys", () => {
  const listKeys = (language) => listTexts(language).map(([key]) => key);

  expect(listKeys("pt-BR").sort()).toEqual(listKeys("en").sort());
});

test("both locales have the same placeholders in each text", () => {
  const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

  expect(mapTexts("pt-BR", listPlaceholders)).toEqual(mapTexts("en", listPlaceholders));
});

test("every literal key passed to t exists", () => {
  const keys = findMatches(sourceFiles, /\bt\(\s*"([^"]+)"/g);

  expect(keys.filter(({ value }) => isMissing(value))).toEqual([]);
});

test("every key in a condition or a lookup table exists", () => {
  const sections = Object.keys(i18n.getResourceBundle("en", "translation")).join("|");

  const keys = findMatches(sourceFiles, new RegExp(`"((?:${sections})\\.[\\w.-]+)"`, "g"));

  expect(keys.filter(({ value }) => isMissing(value))).toEqual([]);
});

test("every AppError code of the app has a translation", () => {
  const codes = findMatches(sourceFiles, /new AppError\(\s*"(\w+)"/g);

  expect(codes.filter(({ value }) => isMissing(`errors.${value}`))).toEqual([]);
});

test("every currency of the server has a translation", () => {
  const keys = openapi["x-limits"].currencies.map((currency) => `currencies.${currency}`);

  expect(keys.filter(isMissing)).toEqual([]);
});

test.each([
  ["ErrorCode", "errors.*"],
  ["SyncError", "syncErrors.*.title"],
  ["SyncError", "syncErrors.*.advice"],
  ["CancellationSource", "review.cancelledBy.*"],
  ["CleaningStatus", "cleanings.statuses.*"],
  ["ConfirmationStatus", "cleanings.confirmations.*"],
  ["GuestCaused", "reports.guestCaused.*"],
  ["HouseState", "houses.states.*"],
  ["LedgerEntryKind", "payments.kinds.*"],
  ["PhotoPhase", "photos.phases.*"],
  ["PurchaseStatus", "purchases.statuses.*"],
  ["ReportSeverity", "reports.severity.*"],
  ["ReportStatus", "reports.statuses.*"],
  ["ReportType", "reports.type.*"],
  ["RiskReason", "risks.reasons.*"],
])("every %s of the server has a translation at %s", (schemaName, keyPattern) => {
  const values = openapi.components.schemas[schemaName].enum;

  expect(values.map((value) => keyPattern.replace("*", value)).filter(isMissing)).toEqual([]);
});
