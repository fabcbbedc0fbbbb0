import { createInstance } from "i18next";

import en from "../locales/en.json";
import ptBR from "../locales/pt-BR.json";

export const LANGUAGES = ["en", "pt-BR"];

export const createI18n = (language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, "pt-BR": { translation: ptBR } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
