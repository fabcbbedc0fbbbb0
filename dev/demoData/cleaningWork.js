// Does a cleaner's work through the API, for the demo data and the end-to-end tests.
import { createHash, randomUUID } from "node:crypto";
import sharp from "sharp";

import { drawScene } from "./scenes.js";

const MINUTE_MS = 60_000;
const MINUTES_PER_AREA = 27;
const MAX_DURATION_MINUTES = 150;
/** In the order of the default checklist. */
const AREA_SCENES = ["kitchen", "bathroom", "bedroom", "livingRoom", "outside"];

/** `minutes` after the work began: soon after checkout, but early enough to be over by now. */
const getWorkTime = (cleaning, minutes) => {
  const startTime = Math.min(
    Date.parse(cleaning.checkoutAt) + 20 * MINUTE_MS,
    Date.now() - MAX_DURATION_MINUTES * MINUTE_MS,
  );
  return new Date(startTime + minutes * MINUTE_MS).toISOString();
};

const formatStampTime = (instant, timeZone) => {
  const date = new Date(instant);
  const timeOptions = {
    timeZone,
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
    timeZoneName: "short",
  };
  return `${date.toLocaleDateString("en-CA", { timeZone })} ${date.toLocaleTimeString("en-US", timeOptions)}`;
};

export const uploadPhoto = async (cleaner, cleaning, { scene, minutes = 0, ...subject }) => {
  const takenAt = getWorkTime(cleaning, minutes);
  const timeText = formatStampTime(takenAt, cleaning.timezone);
  const svg = drawScene(scene, {
    isUntidy: subject.phase === "before",
    stamp: { houseName: cleaning.houseName, timeText },
  });
  const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer();

  const form = new FormData();
  const fields = {
    id: randomUUID(),
    takenAt,
    stampText: `${cleaning.houseName} · ${timeText}`,
    sha256: createHash("sha256").update(bytes).digest("hex"),
    ...subject,
  };
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append("file", new File([bytes], "photo.jpg", { type: "image/jpeg" }));
  return cleaner.api.post(`/cleanings/${cleaning.id}/photos`, form);
};

/** Ticks and photographs the first `areaCount` areas (default: all). */
export const cleanAreas = async (cleaner, cleaning, areaCount) => {
  const path = `/cleanings/${cleaning.id}`;
  const { areas } = await cleaner.api.get(path);
  const cleanArea = async ({ id: areaId, items }, index) => {
    const [scene, minutes] = [AREA_SCENES[index], index * MINUTES_PER_AREA];
    await uploadPhoto(cleaner, cleaning, { scene, minutes, areaId, phase: "before" });
    for (const item of items)
      await cleaner.api.put(`${path}/ticks/${item.id}`, {
        done: true,
        occurredAt: getWorkTime(cleaning, minutes),
      });
    await uploadPhoto(cleaner, cleaning, {
      scene,
      minutes: minutes + MINUTES_PER_AREA - 2,
      areaId,
      phase: "after",
    });
  };
  await Promise.all(areas.slice(0, areaCount).map(cleanArea));
};

export const finishCleaning = async (cleaner, cleaning, notes = "") => {
  const path = `/cleanings/${cleaning.id}`;
  const occurredAt = getWorkTime(cleaning, MAX_DURATION_MINUTES - 5);
  await cleanAreas(cleaner, cleaning);
  for (const todo of (await cleaner.api.get(path)).todos)
    await cleaner.api.put(`${path}/todo-ticks/${todo.id}`, { done: true, occurredAt });
  await cleaner.api.put(`${path}/notes`, { notes, occurredAt });
  return cleaner.api.post(`${path}/finish`, { finishedAt: occurredAt, photos: [] });
};

export const createReport = async (cleaner, cleaning, { areaIndex, ...fields }) => {
  const id = randomUUID();
  const { areas } = await cleaner.api.get(`/cleanings/${cleaning.id}`);
  const minutes = areaIndex * MINUTES_PER_AREA + 1;
  const scene = fields.type === "damage" ? "damage" : AREA_SCENES[areaIndex];
  const photo = await uploadPhoto(cleaner, cleaning, {
    scene,
    minutes,
    phase: "evidence",
    reportId: id,
  });
  return cleaner.api.post(`/cleanings/${cleaning.id}/reports`, {
    id,
    areaId: areas[areaIndex].id,
    severity: "functional",
    guestCaused: fields.type === "damage" ? "yes" : "no",
    photoIds: [photo.id],
    occurredAt: getWorkTime(cleaning, minutes),
    ...fields,
  });
};

export const createPurchase = async (cleaner, cleaning, description, amountCents) => {
  const id = randomUUID();
  const photo = await uploadPhoto(cleaner, cleaning, {
    scene: "receipt",
    phase: "receipt",
    purchaseId: id,
  });
  return cleaner.api.post(`/cleanings/${cleaning.id}/purchases`, {
    id,
    description,
    amountCents,
    photoIds: [photo.id],
    occurredAt: getWorkTime(cleaning, 0),
  });
};

export const flagSupply = (cleaner, cleaning, item) =>
  cleaner.api.put(`/cleanings/${cleaning.id}/supply-flags`, {
    id: randomUUID(),
    item,
    needed: true,
    occurredAt: getWorkTime(cleaning, 0),
  });
