import { createI18n } from "../../src/services/i18n";

/** Tests find text by its key, so that rewording it breaks none. */
export const t = createI18n("en").getFixedT("en");
