import { countDaysFromToday, toMoment } from "./dates";
import { capitalizeText } from "./text";

const MINUTE_MS = 60_000;
const RELATIVE_DAY_KEYS = { "-1": "dates.yesterday", 0: "dates.today", 1: "dates.tomorrow" };

/** Every date, time and amount on screen. A missing `timeZone` means the phone's. */
export const createFormatter = (language, t) => {
  const currencyFormats = new Map();

  const formatPattern = (value, timeZone, pattern) =>
    toMoment(value, timeZone).locale(language).format(pattern);

  const formatDate = (value, timeZone, patternKey) => {
    const isCurrentYear = toMoment(value, timeZone).year() === new Date().getFullYear();
    return formatPattern(
      value,
      timeZone,
      t(patternKey) + (isCurrentYear ? "" : t("dates.yearPattern")),
    );
  };

  const findRelativeDay = (value, timeZone) => {
    const key = RELATIVE_DAY_KEYS[countDaysFromToday(value, timeZone)];
    return key && t(key);
  };

  /** "11:00 AM", with a no-break space. */
  const formatTime = (instant, timeZone) =>
    formatPattern(instant, timeZone, "LT").replace(" ", "\u00a0");

  /** "EST", or "" when `timeZone` shows the same time as the phone. */
  const formatZoneLabel = (instant, timeZone) => {
    const zonedTime = toMoment(instant, timeZone);
    if (zonedTime.utcOffset() === toMoment(instant).utcOffset()) return "";
    // A zone without an abbreviation is named by its offset: "-03" or "+0530".
    return zonedTime
      .format("z")
      .replace(/(\d\d)(\d\d)/, "$1:$2")
      .replace(/^([+-])0?/, "GMT$1");
  };

  /** "11:00 AM EST" */
  const formatZonedTime = (instant, timeZone) =>
    `${formatTime(instant, timeZone)} ${formatZoneLabel(instant, timeZone)}`.trim();

  /** "Mar 8" */
  const formatShortDate = (value, timeZone) => formatDate(value, timeZone, "dates.shortPattern");

  /** "Saturday, March 8" */
  const formatLongDate = (value, timeZone) =>
    capitalizeText(formatDate(value, timeZone, "dates.longPattern"));

  /** Inside a sentence: "tomorrow", "Thursday" or "Mar 20". */
  const formatInlineDay = (value, timeZone) => {
    const dayCount = countDaysFromToday(value, timeZone);
    if (dayCount > 1 && dayCount < 7) return formatPattern(value, timeZone, "dddd");
    return findRelativeDay(value, timeZone) ?? formatShortDate(value, timeZone);
  };

  /** "yesterday, 6:30 PM" */
  const formatDayAndTime = (instant, timeZone) =>
    t("dates.dayAndTime", {
      day: formatInlineDay(instant, timeZone),
      time: formatZonedTime(instant, timeZone),
    });

  return {
    formatTime,
    formatZoneLabel,
    formatZonedTime,
    formatShortDate,
    formatLongDate,
    formatInlineDay,
    formatDayAndTime,

    /** "March 8, 2031" */
    formatFullDate: (value, timeZone) => formatPattern(value, timeZone, "LL"),

    /** "Sat" */
    formatShortWeekday: (value, timeZone) => capitalizeText(formatPattern(value, timeZone, "ddd")),

    /** "Monday" for 1. */
    formatIsoWeekday: (weekday) => formatPattern(toMoment().isoWeekday(weekday), undefined, "dddd"),

    /** "4:00 PM" for "16:00". */
    formatTimeOfDay: (time) => formatTime(`2000-01-01T${time}`, "UTC"),

    /** "11:00 AM – 4:00 PM" */
    formatTimeRange: (start, end, timeZone) =>
      `${formatTime(start, timeZone)} – ${formatZonedTime(end, timeZone)}`,

    /** A section title: "Today" or "Wednesday, March 12". */
    formatDayTitle: (value, timeZone) =>
      capitalizeText(findRelativeDay(value, timeZone) ?? formatLongDate(value, timeZone)),

    /** In a list row: the time today, the weekday within a week, otherwise the date. */
    formatListTime: (instant) => {
      const dayCount = countDaysFromToday(instant);
      if (dayCount === 0) return formatTime(instant);
      return dayCount > -7
        ? capitalizeText(formatPattern(instant, undefined, "ddd"))
        : formatShortDate(instant);
    },

    /** "just now", "4 min ago" or "yesterday, 6:30 PM". */
    formatElapsedTime: (instant) => {
      const minuteCount = Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS);
      if (minuteCount < 1) return t("dates.justNow");
      return minuteCount < 60 ? t("dates.minutesAgo", { minuteCount }) : formatDayAndTime(instant);
    },

    /** "5 h" or "4 h 30" */
    formatDuration: (start, end) => {
      const minuteCount = Math.max(
        0,
        Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS),
      );
      if (minuteCount < 60) return `${minuteCount} min`;
      const minutes = String(minuteCount % 60).padStart(2, "0");
      return `${Math.floor(minuteCount / 60)} h${minutes === "00" ? "" : ` ${minutes}`}`;
    },

    formatMoney: (cents, currency) => {
      // Constructing a NumberFormat takes milliseconds on Hermes.
      if (!currencyFormats.has(currency)) {
        currencyFormats.set(
          currency,
          new Intl.NumberFormat(language, { style: "currency", currency }),
        );
      }
      return currencyFormats.get(currency).format(cents / 100);
    },

    formatNumber: (number) => number.toLocaleString(language),

    /** The initial text of an amount field: "1234.50". */
    formatAmountInput: (cents) =>
      (cents / 100).toFixed(2).replace(".", t("common.decimalSeparator")),
  };
};
