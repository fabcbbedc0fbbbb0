import { parseAmount } from "../../utils/amounts";
import { getPhoneTimeZone } from "../../utils/dates";

/** A checklist with new ids, for use in another house. */
export const copyAreas = (areas, createId) =>
  areas.map(({ name, items }) => ({
    id: createId(),
    name,
    items: items.map(({ text }) => ({ id: createId(), text })),
  }));

export const buildNewHouseValues = ({ areas, supplyItems }, createId) => ({
  id: createId(),
  name: "",
  address: "",
  entryNotes: "",
  timezone: getPhoneTimeZone(),
  defaultCheckout: "11:00",
  defaultCheckin: "16:00",
  amount: "",
  supplyItems,
  areas: copyAreas(
    areas.map(({ name, items }) => ({ name, items: items.map((text) => ({ text })) })),
    createId,
  ),
});

export const toHouseRequest = ({ amount, ...values }) => ({
  ...values,
  feeCents: parseAmount(amount).cents,
});
