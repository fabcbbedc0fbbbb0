import { createCleaner, createHouse, createOwner } from "../../../dev/demoData/records.js";
import { getRelativeDate } from "../../../dev/sampleFeeds.js";
import { createCredentials } from "../../support/fixtures.js";

const AREAS = [
  { name: "Kitchen", items: ["Wipe the counters"] },
  { name: "Bathroom", items: ["Scrub the toilet"] },
];

/** Olivia Hart, her cleaner Ana Souza and Harbor Cottage. `fields` overrides parts of each. */
export const createRental = async (api, fields = {}) => {
  const owner = await createOwner(api, { ...createCredentials(), ...fields.owner });
  const cleaner = await createCleaner(owner, { language: "en", ...fields.cleaner });
  const house = await createHouse(owner, {
    areas: AREAS,
    feeCents: 50_00,
    defaultCleanerId: cleaner.id,
    ...fields.house,
  });
  return { owner, cleaner, house };
};

/** Matches the owner's row of a cleaning that is scheduled `dayOffset` days from today at 11:00. */
export const buildCleaningRowPattern = (dayOffset) => {
  const date = new Date(getRelativeDate(dayOffset)).toLocaleDateString("en-US", {
    month: "short",
    day: "numeric",
    timeZone: "UTC",
  });
  return new RegExp(`${date}(, \\d{4})? · 11:00\\sAM`);
};
