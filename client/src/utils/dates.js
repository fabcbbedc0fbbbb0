import moment from "moment-timezone";
import "moment/locale/pt-br";

moment.updateLocale("pt-br", {
  weekdays: ["domingo", "segunda", "terça", "quarta", "quinta", "sexta", "sábado"],
});
// Loading or updating a locale also makes it the global default.
moment.locale("en");

export const DATE_FORMAT = "YYYY-MM-DD";
export const TIME_FORMAT = "HH:mm";

export const getPhoneTimeZone = () => moment.tz.guess();

/** `value` is an instant or a `YYYY-MM-DD` date. Without `timeZone`, the phone's applies. */
export const toMoment = (value, timeZone) =>
  timeZone ? moment.tz(value, timeZone) : moment(value);

export const toLocalDate = (instant, timeZone) => toMoment(instant, timeZone).format(DATE_FORMAT);

export const toLocalTime = (instant, timeZone) => toMoment(instant, timeZone).format(TIME_FORMAT);

export const getToday = (timeZone) => toLocalDate(Date.now(), timeZone);

/** Calendar days from today in `timeZone`; negative for a past date. */
export const countDaysFromToday = (value, timeZone) =>
  moment.utc(toLocalDate(value, timeZone)).diff(moment.utc(getToday(timeZone)), "days");

/** The same in both languages, for photo stamps and the claim kit. */
export const formatStampTime = (instant, timeZone) =>
  toMoment(instant, timeZone).format("YYYY-MM-DD HH:mm z");

/** The phone's zone, then every zone that a country uses. */
export const listTimeZones = () => {
  const zones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([getPhoneTimeZone(), ...zones.sort()])];
};

/** "New York (GMT-05:00)" */
export const formatZoneName = (timeZone) =>
  `${timeZone.split("/").at(-1).replaceAll("_", " ")} (GMT${toMoment(Date.now(), timeZone).format("Z")})`;
