// Creates records through the API, for the demo data and the end-to-end tests.
import { randomUUID } from "node:crypto";

import { getRelativeDate } from "../sampleFeeds.js";

export const createOwner = async (api, fields) => {
  const request = { displayName: "Olivia Hart", language: "en", currency: "USD", ...fields };
  const { token, owner } = await api.post("/owners", request);
  return { ...owner, password: request.password, api: api.withToken(token) };
};

/** Creates a new link for the cleaner and opens it. */
export const signInCleaner = async (owner, id) => {
  const { url } = await owner.api.post(`/cleaners/${id}/link`);
  const linkToken = new URL(url).hash.slice(1);
  const { token, cleaner } = await owner.api.post("/cleaner-sessions", { linkToken });
  return { ...cleaner, linkToken, api: owner.api.withToken(token) };
};

export const createCleaner = async (owner, fields) => {
  const { id } = await owner.api.post("/cleaners", {
    id: randomUUID(),
    displayName: "Ana Souza",
    language: "pt-BR",
    ...fields,
  });
  return signInCleaner(owner, id);
};

/** `areas` are `{name, items: string[]}`, and default to the server's checklist. */
export const createHouse = async (owner, { areas, ...fields }) =>
  owner.api.post("/houses", {
    id: randomUUID(),
    name: "Harbor Cottage",
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    defaultCheckout: "11:00",
    defaultCheckin: "16:00",
    feeCents: 120_00,
    areas: (areas ?? (await owner.api.get("/house-defaults")).areas).map(({ name, items }) => ({
      id: randomUUID(),
      name,
      items: items.map((text) => ({ id: randomUUID(), text })),
    })),
    ...fields,
  });

export const connectCalendar = (owner, house, feedUrl) =>
  owner.api.post(`/houses/${house.id}/calendar-connections`, {
    id: randomUUID(),
    kind: "ical",
    feedUrl,
  });

export const createCleaning = (owner, house, dayOffset, fields) =>
  owner.api.post(`/houses/${house.id}/cleanings`, {
    id: randomUUID(),
    date: getRelativeDate(dayOffset, house.timezone),
    ...fields,
  });

export const sendMessage = (sender, cleaner, text) =>
  sender.api.post(`/cleaners/${cleaner.id}/messages`, { id: randomUUID(), text });
