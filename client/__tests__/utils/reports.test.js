import { countClaimDaysLeft, getReportTitle } from "../../src/utils/reports";
import { CURRENT_TIME } from "../support/records";

test("a report's title is the first line of its description that has text", () => {
  expect(getReportTitle("\n  Cracked oven door \r\nIt no longer closes")).toBe("Cracked oven door");
});

test.each([
  ["2031-03-10T16:00:00Z", 14],
  ["2031-03-08T16:00:00Z", 14],
  ["2031-02-22T16:00:00Z", 0],
  ["2031-02-22T03:00:00Z", -1],
])("on March 8 in New York, a checkout at %s leaves %d days to claim", (checkoutAt, dayCount) => {
  jest.useFakeTimers({ now: Date.parse(CURRENT_TIME) });

  expect(countClaimDaysLeft({ checkoutAt, timezone: "America/New_York" })).toBe(dayCount);
});
