import { createI18n } from "../../src/services/i18n";
import { createFormatter } from "../../src/utils/formatter";
import { CURRENT_TIME } from "../support/records";

const formatters = ["en", "pt-BR"].map((language) =>
  createFormatter(language, createI18n(language).getFixedT(language)),
);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(CURRENT_TIME) });
});

// The phone is in New York, where it is Saturday, March 8, 12:05.
test.each([
  ["formatTime", [CURRENT_TIME], "12:05\u00a0PM", "12:05"],
  ["formatTimeOfDay", ["16:00"], "4:00\u00a0PM", "16:00"],
  ["formatZonedTime", [CURRENT_TIME, "America/Toronto"], "12:05\u00a0PM", "12:05"],
  ["formatZonedTime", [CURRENT_TIME, "America/Denver"], "10:05\u00a0AM MST", "10:05 MST"],
  ["formatZoneLabel", [CURRENT_TIME, "America/Sao_Paulo"], "GMT-3", "GMT-3"],
  ["formatZoneLabel", [CURRENT_TIME, "Asia/Colombo"], "GMT+5:30", "GMT+5:30"],
  ["formatShortDate", ["2031-03-20"], "Mar 20", "20 de mar"],
  ["formatShortDate", ["2032-01-02"], "Jan 2, 2032", "2 de jan de 2032"],
  ["formatShortDate", [CURRENT_TIME, "Asia/Tokyo"], "Mar 9", "9 de mar"],
  ["formatFullDate", ["2031-03-08"], "March 8, 2031", "8 de março de 2031"],
  ["formatDayTitle", ["2031-03-08"], "Today", "Hoje"],
  ["formatDayTitle", ["2031-03-12"], "Wednesday, March 12", "Quarta, 12 de março"],
  ["formatInlineDay", ["2031-03-07"], "yesterday", "ontem"],
  ["formatInlineDay", ["2031-03-09"], "tomorrow", "amanhã"],
  ["formatInlineDay", ["2031-03-09", "Asia/Tokyo"], "today", "hoje"],
  ["formatInlineDay", ["2031-03-10"], "Monday", "segunda"],
  ["formatInlineDay", ["2031-03-15"], "Mar 15", "15 de mar"],
  ["formatIsoWeekday", [7], "Sunday", "domingo"],
  ["formatListTime", ["2031-03-08T14:00:00Z"], "9:00\u00a0AM", "09:00"],
  ["formatListTime", ["2031-03-08T03:00:00Z"], "Fri", "Sex"],
  ["formatListTime", ["2031-03-01T14:00:00Z"], "Mar 1", "1 de mar"],
  ["formatElapsedTime", ["2031-03-08T17:07:00Z"], "just now", "agora"],
  ["formatElapsedTime", ["2031-03-08T17:01:00Z"], "4 min ago", "há 4 min"],
  ["formatElapsedTime", ["2031-03-07T23:30:00Z"], "yesterday, 6:30\u00a0PM", "ontem, às 18:30"],
  ["formatDuration", [CURRENT_TIME, "2031-03-08T17:50:00Z"], "45 min", "45 min"],
  ["formatDuration", [CURRENT_TIME, "2031-03-08T21:35:00Z"], "4 h 30", "4 h 30"],
  ["formatDuration", [CURRENT_TIME, "2031-03-08T22:05:00Z"], "5 h", "5 h"],
  ["formatDuration", [CURRENT_TIME, "2031-03-08T16:00:00Z"], "0 min", "0 min"],
  ["formatMoney", [123456, "USD"], "$1,234.56", "US$\u00a01.234,56"],
  ["formatMoney", [1250, "BRL"], "R$12.50", "R$\u00a012,50"],
  ["formatAmountInput", [123450], "1234.50", "1234,50"],
])("%s of %j is %j and %j", (methodName, parameters, english, portuguese) => {
  const texts = formatters.map((formatter) => formatter[methodName](...parameters));

  expect(texts).toEqual([english, portuguese]);
});
