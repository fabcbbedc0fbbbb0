import { countDaysFromToday } from "./dates";
import { splitLines } from "./text";

/** What Airbnb, Vrbo and Booking.com usually allow, counted from checkout. */
const CLAIM_PERIOD_DAYS = 14;

export const getReportTitle = (description) => splitLines(description)[0];

/** Negative once the claim period has ended. */
export const countClaimDaysLeft = ({ checkoutAt, timezone }) =>
  CLAIM_PERIOD_DAYS + Math.min(0, countDaysFromToday(checkoutAt, timezone));

/** `[label, value]` rows for a report's answers. `area` is already in the reader's language. */
export const listReportAnswers = ({ type, area, severity, guestCaused }, t) => [
  [t("reports.labels.type"), t(`reports.type.${type}`)],
  [t("reports.labels.area"), area],
  [t("reports.labels.severity"), t(`reports.severity.${severity}`)],
  [t("reports.labels.guestCaused"), t(`reports.guestCaused.${guestCaused}`)],
];
