export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the non-empty parts of a detail line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

const splitWords = (text) => text.trim().split(/\s+/);

export const getFirstName = (name) => splitWords(name)[0];

export const getInitials = (name) =>
  splitWords(name)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();

/** The trimmed, non-blank lines of `text`. */
export const splitLines = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

/** Removes letter case and diacritics. */
export const normalizeForSearch = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();

export const equalsIgnoringCase = (first, second) => first.toLowerCase() === second.toLowerCase();

/** Lowercase ASCII letters, digits and hyphens: safe in a file name on every platform. */
export const toSlug = (text) =>
  normalizeForSearch(text)
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/^-|-$/g, "");

/** The entries of a typed list, separated by commas, semicolons or line breaks. "1,5 L" stays whole. */
export const splitList = (text) => splitLines(text.replace(/;|,(?!\d)/g, "\n"));

/** Appends the texts that `texts` does not already have in some letter case. */
export const mergeIgnoringCase = (texts, newTexts) =>
  newTexts.reduce(
    (merged, text) =>
      merged.some((other) => equalsIgnoringCase(other, text)) ? merged : [...merged, text],
    texts,
  );

/** Looks `text` up in a response's map of translations. Without one, it stays as typed. */
export const findTranslation = (translations, text) =>
  Object.hasOwn(translations, text) ? translations[text] : text;
