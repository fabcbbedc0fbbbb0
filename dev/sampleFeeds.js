/** The date `dayOffset` days from today in `timeZone` (default: this computer's), as YYYY-MM-DD. */
export const getRelativeDate = (dayOffset, timeZone) => {
  const today = new Date(new Date().toLocaleDateString("en-CA", { timeZone }));
  return new Date(today.setUTCDate(today.getUTCDate() + dayOffset)).toISOString().slice(0, 10);
};

/** An Airbnb-style feed. Each event is `{code, checkin, checkout, summary}`, in days from today. */
export const buildFeed = (events, timeZone) => {
  const formatDate = (dayOffset) => getRelativeDate(dayOffset, timeZone).replaceAll("-", "");
  const eventLines = events.flatMap(({ code, checkin, checkout, summary = "Reserved" }) => [
    "BEGIN:VEVENT",
    `UID:${code}@example.com`,
    `DTSTART;VALUE=DATE:${formatDate(checkin)}`,
    `DTEND;VALUE=DATE:${formatDate(checkout)}`,
    `SUMMARY:${summary}`,
    `DESCRIPTION:Reservation URL: https://www.airbnb.com/hosting/reservations/details/${code}`,
    "END:VEVENT",
  ]);
  return [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Airbnb Inc//Hosting Calendar 1.0//EN",
    ...eventLines,
    "END:VCALENDAR",
    "",
  ].join("\r\n");
};

/** Served at /feeds/<name>.ics by the stand-in server. */
export const buildSampleFeeds = () =>
  new Map([
    [
      "harbor",
      buildFeed([
        { code: "HMB4K7Q2ZD", checkin: -3, checkout: 0 },
        { code: "HM9TR2XW5A", checkin: 0, checkout: 4 },
        { code: "HMC3P8N6YE", checkin: 5, checkout: 9 },
        { code: "HMF7D2S9KQ", checkin: 9, checkout: 16 },
        { code: "BLOCK1", checkin: 20, checkout: 24, summary: "Airbnb (Not available)" },
      ]),
    ],
    [
      "dune",
      buildFeed([
        { code: "HMZ5W8J3TC", checkin: -4, checkout: 0 },
        { code: "HM2QA6V9RB", checkin: 1, checkout: 2 },
        { code: "HME8Y4H7PN", checkin: 5, checkout: 12 },
      ]),
    ],
    [
      "pine",
      buildFeed([
        { code: "HMK6G3M2XS", checkin: -2, checkout: 1 },
        { code: "HMT9B5C4WJ", checkin: 3, checkout: 6 },
      ]),
    ],
  ]);
