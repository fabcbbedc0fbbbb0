/**
 * Merges paged lists into one, newest first. Rows older than the last loaded row of a list with
 * more pages are withheld, so that loading a page only ever appends.
 * @param {{rows: {sortTime: number}[], hasNextPage?: boolean}[]} sources
 */
export const mergeByTime = (sources) => {
  const oldestLoadedTimes = sources
    .filter((source) => source.hasNextPage)
    .map((source) => source.rows.at(-1).sortTime);
  const cutoffTime = Math.max(0, ...oldestLoadedTimes);
  return sources
    .flatMap((source) => source.rows)
    .filter((row) => row.sortTime >= cutoffTime)
    .sort((first, second) => second.sortTime - first.sortTime);
};
