import { createContext, useContext } from "react";

import { findTranslation } from "../utils/text";

export const TranslationContext = createContext({ translations: {}, isOriginalShown: false });

/** Returns a function that maps the other person's text to the reader's language. */
export const useTranslateText = () => {
  const { translations, isOriginalShown } = useContext(TranslationContext);
  return (text) => (isOriginalShown ? text : findTranslation(translations, text));
};
