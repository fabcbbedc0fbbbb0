const CURRENCY_PREFIX = /^([a-z]{0,2}[$€£]|[a-z]{3})\s*/i;
const CURRENCY_SUFFIX = /\s*([a-z]{0,2}[$€£]|usd|brl|eur|gbp|reais)$/i;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d{0,2}))?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Each has thousands separators, and a decimal separator that differs from them.
const GROUPED_NUMBERS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
];

/**
 * Parses an amount in English or Brazilian notation.
 * @returns {{cents: number} | {error: "ambiguous" | "invalid"}}
 */
export const parseAmount = (text) => {
  const number = text.trim().replace(CURRENCY_PREFIX, "").replace(CURRENCY_SUFFIX, "");
  if (AMBIGUOUS_NUMBER.test(number)) return { error: "ambiguous" };

  const pattern = [UNGROUPED_NUMBER, ...GROUPED_NUMBERS].find((candidate) =>
    candidate.test(number),
  );
  if (!pattern || !/\d/.test(number)) return { error: "invalid" };

  const [, integerPart, fractionPart = ""] = number.match(pattern);
  return { cents: Number(integerPart.replace(/\D/g, "") + fractionPart.padEnd(2, "0")) };
};
