/** Finds the token in a link, or in a whole pasted message that contains one. */
export const parseLinkToken = (text) =>
  text.match(/join\/?(?:\?[^#\s]*)?(?:#|%23)([0-9a-f]+)/i)?.[1].toLowerCase() ?? null;
