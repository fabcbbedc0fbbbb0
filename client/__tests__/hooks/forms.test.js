import { useFormRules } from "../../src/hooks/forms";
import { setUpCleaner } from "../support/headlessApp";
import { t } from "../support/translations";

const validateInput = async (ruleName, value) => {
  const { app } = await setUpCleaner();
  const rules = await app.mountHook(useFormRules);
  return rules.current[ruleName].validate(value);
};

test.each([
  ["amount", "R$ 12,50"],
  ["amount", "1,000,000.00"],
  ["amountOrZero", "0"],
  ["email", " Dana@Example.com "],
])("the %s rule accepts %j", async (ruleName, value) => {
  expect(await validateInput(ruleName, value)).toBe(true);
});

test.each([
  ["amount", "1,234", t("validation.amount.ambiguous", { value: "1,234", digits: "1234" })],
  ["amount", "1.234", t("validation.amount.ambiguous", { value: "1.234", digits: "1234" })],
  ["amount", "twelve", t("validation.amount.invalid")],
  ["amount", "0,00", t("validation.amount.zero")],
  ["amount", "1000000.01", t("validation.amount.tooLarge", { maxAmount: "1,000,000" })],
  ["email", "dana@example", t("validation.email")],
  ["name", "   ", t("validation.required")],
])("the %s rule explains why it rejects %j", async (ruleName, value, expectedMessage) => {
  expect(await validateInput(ruleName, value)).toBe(expectedMessage);
});

test("a length limit counts an emoji as one character", async () => {
  expect(await validateInput("name", "🏠".repeat(60))).toBe(true);
});
