import { createAccountsApi } from "./accounts";
import { createCalendarsApi } from "./calendars";
import { createCleanersApi } from "./cleaners";
import { createCleaningsApi } from "./cleanings";
import { createCleaningWorkApi } from "./cleaningWork";
import { createHousesApi } from "./houses";
import { createHttpClient } from "./httpClient";
import { createInstructionsApi } from "./instructions";
import { createLedgerApi } from "./ledger";
import { createMessagesApi } from "./messages";
import { createNotificationsApi } from "./notifications";
import { createPhotosApi } from "./photos";
import { createReportsApi } from "./reports";
import { createSuppliesApi } from "./supplies";

/** Every resource module on one HTTP client. Takes the options of `createHttpClient`. */
export const createApi = (options) => {
  const http = createHttpClient(options);
  return {
    accounts: createAccountsApi(http),
    calendars: createCalendarsApi(http),
    cleaners: createCleanersApi(http),
    cleanings: createCleaningsApi(http),
    cleaningWork: createCleaningWorkApi(http),
    houses: createHousesApi(http),
    ledger: createLedgerApi(http),
    messages: createMessagesApi(http),
    notifications: createNotificationsApi(http),
    photos: createPhotosApi(http),
    reminders: createInstructionsApi(http, "reminders"),
    reports: createReportsApi(http),
    supplies: createSuppliesApi(http),
    todos: createInstructionsApi(http, "todos"),
  };
};
