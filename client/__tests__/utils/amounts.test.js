import * as fc from "fast-check";

import { createI18n, LANGUAGES } from "../../src/services/i18n";
import { parseAmount } from "../../src/utils/amounts";
import { createFormatter } from "../../src/utils/formatter";

test.each([
  ["12", 1200],
  ["12.5", 1250],
  ["12,50", 1250],
  ["1,234.56", 123456],
  ["1.234,56", 123456],
  ["R$ 12,50", 1250],
  ["r$12,5", 1250],
  ["$12.50", 1250],
  ["US$ 12.50", 1250],
  ["12,50 €", 1250],
  ["12$", 1200],
  ["CHF 12.50", 1250],
  ["12 reais", 1200],
  ["12,50 R$", 1250],
  ["  12.50 ", 1250],
  [".5", 50],
  [",50", 50],
  ["12,", 1200],
  ["012", 1200],
  ["0", 0],
  ["19.99", 1999],
  ["1234,56", 123456],
  ["1 234,56", 123456],
  ["1.000.000", 100000000],
])("%j is %d cents", (text, cents) => {
  expect(parseAmount(text)).toEqual({ cents });
});

test.each(["1,234", "1.234", "R$ 1.500", "12,500"])("%j is ambiguous", (text) => {
  expect(parseAmount(text)).toEqual({ error: "ambiguous" });
});

test.each([
  "",
  " ",
  ".",
  "R$",
  "twelve",
  "-12",
  "1e3",
  "0x10",
  "12..5",
  "12,50,00",
  "0,125",
  "1234.567",
  "1,23.45",
  "1.234.56",
  "12 50",
  "10+5",
  "12%",
  "1k",
])("%j is invalid", (text) => {
  expect(parseAmount(text)).toEqual({ error: "invalid" });
});

test.each(LANGUAGES)("an amount that the app shows in %s parses to the same cents", (language) => {
  const formatter = createFormatter(language, createI18n(language).getFixedT(language));

  const property = fc.property(
    fc.nat(100_000_000),
    fc.constantFrom("USD", "BRL", "EUR", "GBP", "CAD", "CHF"),
    (cents, currency) => {
      expect(parseAmount(formatter.formatAmountInput(cents))).toEqual({ cents });
      expect(parseAmount(formatter.formatMoney(cents, currency))).toEqual({ cents });
    },
  );

  fc.assert(property, { seed: 20310308 });
});
