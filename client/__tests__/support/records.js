/** A Saturday, 12:05 in New York. */
export const CURRENT_TIME = "2031-03-08T17:05:00.000Z";
export const CLEANER_ID = "cleaner-1";
export const CLEANING_ID = "cleaning-1";
export const HOUSE_NAME = "Lake House";

export const buildCleaner = (overrides) => ({
  id: CLEANER_ID,
  displayName: "Maria Souza",
  language: "en",
  currency: "USD",
  ownerId: "owner-1",
  ownerName: "Dana Reed",
  ownerLanguage: "en",
  archived: false,
  hasActiveLink: true,
  linkRevoked: false,
  ...overrides,
});

/** The id of an area or an item is its text in lowercase. */
export const buildArea = (name, itemTexts) => ({
  id: name.toLowerCase(),
  name,
  items: itemTexts.map((text) => ({ id: text.toLowerCase(), text, done: false })),
});

export const buildCleaning = (overrides) => ({
  id: CLEANING_ID,
  cleanerId: CLEANER_ID,
  houseId: "house-1",
  houseName: HOUSE_NAME,
  address: "12 Shore Road",
  entryNotes: "Door code 1234",
  timezone: "America/New_York",
  checkoutAt: "2031-03-08T16:00:00Z",
  checkoutDate: "2031-03-08",
  nextCheckinAt: null,
  sameDay: false,
  dateChanged: false,
  status: "scheduled",
  confirmationStatus: "confirmed",
  feeCents: 9000,
  checklistUpdatedAt: "2031-03-01T12:00:00Z",
  areas: [buildArea("Kitchen", ["Sink", "Oven"]), buildArea("Bathroom", ["Mirror"])],
  todoCount: 1,
  todos: [{ id: "plants", text: "Water the plants", done: false }],
  notes: "",
  supplyItems: ["Soap"],
  neededSupplies: [],
  reminders: [],
  photos: [],
  previousPhotos: [],
  reports: [],
  openReports: [],
  purchases: [],
  lateWork: [],
  paidCleanerIds: [],
  sources: [],
  translations: {},
  ...overrides,
});

export const buildReportRequest = (overrides) => ({
  id: "report-1",
  type: "damage",
  areaId: "kitchen",
  severity: "functional",
  guestCaused: "yes",
  description: "The oven door is cracked",
  photoIds: [],
  ...overrides,
});

export const buildPurchaseRequest = (overrides) => ({
  id: "purchase-1",
  description: "Sponges",
  amountCents: 450,
  photoIds: [],
  ...overrides,
});

export const listDoneItemIds = (cleaning) =>
  cleaning.areas.flatMap((area) => area.items.filter((item) => item.done).map(({ id }) => id));
