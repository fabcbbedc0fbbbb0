import { mergeByTime } from "../../src/utils/inbox";

const buildSource = (sortTimes, hasNextPage) => ({
  rows: sortTimes.map((sortTime) => ({ sortTime })),
  hasNextPage,
});

const mergeTimes = (...sources) => mergeByTime(sources).map(({ sortTime }) => sortTime);

test("complete lists merge newest first", () => {
  expect(mergeTimes(buildSource([9, 2]), buildSource([]), buildSource([5]))).toEqual([9, 5, 2]);
});

test("rows older than a list's last loaded row wait for its next page", () => {
  expect(mergeTimes(buildSource([9, 6], true), buildSource([8, 6, 3]))).toEqual([9, 8, 6, 6]);
});

test("of two incomplete lists, the one with the newer last row sets the cutoff", () => {
  expect(mergeTimes(buildSource([9, 2], true), buildSource([8, 7], true))).toEqual([9, 8, 7]);
});
