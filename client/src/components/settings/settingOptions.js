import limits from "../../services/api/generated/limits.json";

/** Each language is named in itself. */
export const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "pt-BR", label: "Português" },
];

export const buildCurrencyOptions = (t) =>
  limits.currencies.map((value) => ({ value, label: `${t(`currencies.${value}`)} (${value})` }));
