// The sentences here have translations in server/dev/src/demo_sentences.json.
import { randomUUID } from "node:crypto";

import { buildFeed, getRelativeDate } from "../sampleFeeds.js";
import {
  cleanAreas,
  createPurchase,
  createReport,
  finishCleaning,
  flagSupply,
} from "./cleaningWork.js";
import {
  connectCalendar,
  createCleaner,
  createCleaning,
  createHouse,
  createOwner,
  sendMessage,
} from "./records.js";

const createHouses = async ({ owner, ana }) => ({
  harbor: await createHouse(owner, {
    address: "12 Harbor Rd, Chatham",
    entryNotes: "Lockbox 4821, by the side door.\nWi-Fi: Harbor / seashell22",
    defaultCleanerId: ana.id,
  }),
  dune: await createHouse(owner, {
    name: "Dune House",
    address: "88 Shore Dr, Truro",
    entryNotes: "Keypad 7350#",
  }),
  pine: await createHouse(owner, {
    name: "Pine Loft",
    address: "5 Pine St, Orleans",
    defaultCheckout: "10:00",
    feeCents: 90_00,
    defaultCleanerId: ana.id,
  }),
});

const loadHistory = async ({ owner, ana, marta, harbor, dune, pine }) => {
  const finishPastCleaning = async (cleaner, house, dayOffset) =>
    finishCleaning(
      cleaner,
      await createCleaning(owner, house, dayOffset, { cleanerId: cleaner.id }),
    );
  const recordPayment = (cleaner, amountCents, dayOffset) =>
    owner.api.post(`/cleaners/${cleaner.id}/payments`, {
      id: randomUUID(),
      amountCents,
      paidOn: getRelativeDate(dayOffset),
      note: "Bank transfer",
    });

  const firstCleaning = await finishPastCleaning(ana, harbor, -9);
  const lightReport = await createReport(ana, firstCleaning, {
    type: "repair",
    areaIndex: 4,
    description: "Luz da varanda queimada",
  });
  await owner.api.patch(`/reports/${lightReport.id}`, { status: "resolved", read: true });
  await recordPayment(ana, 100_00, -8);

  const pineCleaning = await finishPastCleaning(ana, pine, -2);
  const faucetReport = await createReport(ana, pineCleaning, {
    type: "repair",
    areaIndex: 1,
    description: "Torneira pingando\nPinga mesmo bem fechada.",
  });
  await owner.api.patch(`/reports/${faucetReport.id}`, { status: "acknowledged", read: true });
  const purchase = await createPurchase(ana, pineCleaning, "Sacos de lixo e café", 32_00);
  await owner.api.put(`/purchases/${purchase.id}/status`, { status: "approved" });
  await owner.api.post(`/cleaners/${ana.id}/extra-fees`, {
    id: randomUUID(),
    amountCents: 40_00,
    earnedOn: getRelativeDate(-2),
    note: "Deep clean of the oven",
  });

  await finishPastCleaning(marta, dune, -5);
  await recordPayment(marta, 260_00, -4);
  await Promise.all([owner, ana, marta].map(({ api }) => api.post("/notifications/read", {})));
};

const loadInstructions = async ({ owner, harbor, dune }) => {
  const addInstruction = (house, kind, text, recurrence) =>
    owner.api.post(`/houses/${house.id}/${kind}`, { id: randomUUID(), text, recurrence });
  await addInstruction(harbor, "reminders", "Leave the thermostat at 68 °F.");
  await addInstruction(dune, "reminders", "Lock the patio door before you leave.");
  await addInstruction(harbor, "todos", "Change the air filter", {
    type: "once",
    date: getRelativeDate(0),
  });
  await addInstruction(harbor, "todos", "Water the porch plants", { type: "weekly", weekday: 1 });
  await addInstruction(dune, "todos", "Wash the duvet", { type: "everyN", n: 1 });
};

const loadCalendars = async ({ owner, harbor, dune, pine }, { feeds, getFeedUrl }) => {
  for (const [name, house] of Object.entries({ harbor, dune, pine }))
    await connectCalendar(owner, house, getFeedUrl(name));

  // This feed works once and then disappears, which leaves its connection in error.
  const vrboFeed = buildFeed([{ code: "V7731", checkin: 10, checkout: 14 }]);
  feeds.set(pine.id, vrboFeed.replace("Airbnb Inc", "HomeAway.com, Inc."));
  const connection = await connectCalendar(owner, pine, getFeedUrl(pine.id));
  feeds.delete(pine.id);
  await owner.api.post(`/calendar-connections/${connection.id}/sync`);
};

const loadToday = async ({ owner, ana, marta, harbor, dune }) => {
  const findTodaysCleaning = async (house) =>
    (await owner.api.get(`/houses/${house.id}/cleanings`)).items[0];

  const duneCleaning = await findTodaysCleaning(dune);
  await owner.api.put(`/cleanings/${duneCleaning.id}/cleaner`, { cleanerId: marta.id });
  await createReport(marta, duneCleaning, {
    type: "damage",
    areaIndex: 2,
    description: "Cabeceira rachada\nA madeira abriu do lado esquerdo, de cima até embaixo.",
    summary:
      "Os hóspedes racharam a cabeceira do quarto. Está solta e precisa de conserto antes da próxima estadia.",
  });
  await flagSupply(marta, duneCleaning, dune.supplyItems[8]);
  await finishCleaning(
    marta,
    duneCleaning,
    "Os hóspedes esqueceram um carregador. Está na gaveta da cozinha.",
  );

  const harborCleaning = await findTodaysCleaning(harbor);
  await cleanAreas(ana, harborCleaning, 2);
  await createPurchase(ana, harborCleaning, "Detergente, esponjas", 12_00);
  for (const item of harbor.supplyItems.slice(0, 3)) await flagSupply(ana, harborCleaning, item);

  const scheduledIds = (await ana.api.get("/schedule")).items
    .filter(({ status }) => status === "scheduled")
    .map(({ id }) => id);
  await ana.api.put("/cleaning-confirmations", {
    cleaningIds: scheduledIds.slice(1),
    status: "confirmed",
  });
};

const loadMessages = async ({ owner, ana, marta }) => {
  await sendMessage(marta, marta, "Tudo pronto. Deixei a chave no cofre.");
  await owner.api.post(`/cleaners/${marta.id}/messages/read`);
  await sendMessage(owner, marta, "Thank you!");
  await sendMessage(owner, ana, "Good morning! The guests have just left.");
  await sendMessage(owner, ana, "Please check the drain");
  await ana.api.post(`/cleaners/${ana.id}/messages/read`);
  await sendMessage(ana, ana, "O ralo já está desentupido.");
  await sendMessage(ana, ana, "Termino até as 2.");
};

/** Creates an owner with two cleaners, three houses and their work, dated relative to today. */
export const loadDemoData = async (api, standIns, ownerFields) => {
  const owner = await createOwner(api, ownerFields);
  const people = {
    owner,
    ana: await createCleaner(owner),
    marta: await createCleaner(owner, { displayName: "Marta Silva" }),
  };
  const demo = { ...people, ...(await createHouses(people)) };
  await loadHistory(demo);
  await loadInstructions(demo);
  await loadCalendars(demo, standIns);
  await loadToday(demo);
  await loadMessages(demo);
  return demo;
};
