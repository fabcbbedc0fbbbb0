// Libraries quote their arguments in error messages, and these arguments hold personal data.
const PERSONAL_DATA_PATTERNS = {
  url: /\b(?:https?|virada|geo|maps|file|content):\S+/gi,
  email: /[^\s@]+@[^\s@]+/g,
  token: /\b[0-9a-f]{32,}\b/gi,
  // A claim kit is named after its house.
  file: /\S+\.(?:pdf|zip)\b/gi,
};

const redactText = (text) =>
  Object.entries(PERSONAL_DATA_PATTERNS).reduce(
    (result, [label, pattern]) => result.replace(pattern, `[${label}]`),
    text,
  );

/** A copy of `error` with its name, its stack frames, a redacted message and no other property. */
export const redactError = (error) => {
  if (!(error instanceof Error)) return new Error(`a value of type ${typeof error} was thrown`);
  const message = redactText(error.message);
  const stack = error.stack?.replace(error.message, () => message);
  return Object.assign(new Error(message), { name: error.name, stack });
};
