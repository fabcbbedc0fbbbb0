import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const REPOSITORY_ROOT = join(__dirname, "../../..");

/** `{path, text}` of each file under `directory`, which is relative to the repository's root. */
export const readSourceFiles = (directory, extension) =>
  readdirSync(join(REPOSITORY_ROOT, directory), { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => ({ path, text: readFileSync(join(REPOSITORY_ROOT, directory, path), "utf8") }));

/** `{path, value}` of each match, where `value` is its first group. Throws when none matches. */
export const findMatches = (files, pattern) => {
  const matches = files.flatMap(({ path, text }) =>
    [...text.matchAll(pattern)].map(([, value]) => ({ path, value })),
  );
  if (matches.length === 0) throw new Error(`pattern ${pattern} matches no source file`);
  return matches;
};

export const listUniqueValues = (matches) => [...new Set(matches.map(({ value }) => value))].sort();
