import JSZip from "jszip";

import { createReport, finishCleaning, uploadPhoto } from "../../dev/demoData/cleaningWork.js";
import { connectCalendar, createCleaning } from "../../dev/demoData/records.js";
import {
  computeChecksum,
  computeImageDifference,
  readPdfPages,
  shareFile,
} from "./support/claimFiles.js";
import { expect, test as base } from "./support/fixtures.js";
import { createRental } from "./support/rental.js";

/** Resizing and JPEG encoding stay below this. */
const MAX_IMAGE_DIFFERENCE = 3;
const DESCRIPTION_LINES = [
  "Cracked stove top",
  "The glass is split from the front left burner to the edge.",
  "A cast iron pan was lying on it when I arrived.",
  "It was in one piece after my last cleaning.",
];
const AI_SUMMARY = "Guests probably dropped a pan.";

const test = base.extend({
  /** A damage report in the kitchen, after a reservation that followed a finished cleaning. */
  claim: async ({ backend, feed }, provideFixture) => {
    const { owner, cleaner, house } = await createRental(backend.api, {
      house: { address: "12 Harbor Rd, Chatham, MA 02633, United States" },
    });
    const areaId = house.areas[0].id;
    const priorCleaning = await createCleaning(owner, house, -4);
    await finishCleaning(cleaner, priorCleaning);
    feed.setEvents([{ code: "HMB4K7Q2ZD", checkin: -3, checkout: 0 }]);
    await connectCalendar(owner, house, feed.url);
    const cleaning = (await cleaner.api.get("/schedule")).items.at(-1);
    await createReport(cleaner, cleaning, {
      type: "damage",
      areaIndex: 0,
      description: DESCRIPTION_LINES.join("\n"),
      summary: AI_SUMMARY,
    });
    const listPhotos = async ({ id }) => (await owner.api.get(`/cleanings/${id}`)).photos;
    const beforePhoto = (await listPhotos(priorCleaning)).find(
      (photo) => photo.areaId === areaId && photo.phase === "after",
    );
    const [afterPhoto] = await listPhotos(cleaning);
    const downloadPhoto = ({ id }) => owner.api.download(`/photos/${id}/content`);

    await provideFixture({
      owner,
      cleaner,
      areaId,
      priorCleaning,
      cleaning,
      beforeBytes: await downloadPhoto(beforePhoto),
      afterBytes: await downloadPhoto(afterPhoto),
    });
  },
});

const openClaimKit = async (phone) => {
  await phone.openTab("Inbox");
  await phone.tapButton(/^Cracked stove top/);
  await phone.tapButton("Make claim kit");
};

test("check 12: the claim PDF pairs the area's before and after photos on one page", async ({
  claim: { owner, beforeBytes, afterBytes },
  openOwnerApp,
}) => {
  const phone = await openOwnerApp(owner);

  await openClaimKit(phone);
  const { bytes } = await shareFile(phone, "Share PDF");

  const pages = await readPdfPages(bytes);
  expect(pages.map(({ images }) => images.length)).toEqual([2]);
  const [{ text, images, findPosition }] = pages;
  for (const fact of ["Harbor Cottage", "HMB4K7Q2ZD", "Kitchen", "Ana Souza", ...DESCRIPTION_LINES])
    expect(text).toContain(fact);
  expect(text).not.toContain(AI_SUMMARY);
  expect(await computeImageDifference(images[0], beforeBytes)).toBeLessThan(MAX_IMAGE_DIFFERENCE);
  expect(await computeImageDifference(images[1], afterBytes)).toBeLessThan(MAX_IMAGE_DIFFERENCE);
  const beforePosition = findPosition(computeChecksum(beforeBytes));
  const afterPosition = findPosition(computeChecksum(afterBytes));
  expect(beforePosition.y).toBe(afterPosition.y);
  expect(beforePosition.x).toBeLessThan(afterPosition.x);
});

test("the claim ZIP holds the PDF and the unchanged JPEGs that it lists", async ({
  claim: { owner, cleaning, beforeBytes, afterBytes },
  openOwnerApp,
}) => {
  const baseName = `claim-harbor-cottage-${cleaning.checkoutDate}`;
  const expectedPhotos = { "before-01.jpg": beforeBytes, "after-01.jpg": afterBytes };
  const phone = await openOwnerApp(owner);

  await openClaimKit(phone);
  const { fileName, bytes } = await shareFile(phone, "Share ZIP");

  expect(fileName).toBe(`${baseName}.zip`);
  const { files } = await JSZip.loadAsync(bytes);
  expect(Object.keys(files)).toEqual([`${baseName}.pdf`, ...Object.keys(expectedPhotos)]);
  const [{ text }] = await readPdfPages(await files[`${baseName}.pdf`].async("uint8array"));
  for (const [photoName, expectedBytes] of Object.entries(expectedPhotos)) {
    const checksum = computeChecksum(await files[photoName].async("uint8array"));
    expect(checksum).toBe(computeChecksum(expectedBytes));
    expect(text).toContain(checksum);
  }
});

test("a claim PDF of 24 photos keeps each pair on one page with its captions", async ({
  claim: { owner, cleaner, areaId, priorCleaning, cleaning },
  openOwnerApp,
}) => {
  for (let minutes = 1; minutes <= 11; minutes++) {
    const fields = { scene: "kitchen", areaId, minutes };
    await uploadPhoto(cleaner, priorCleaning, { ...fields, phase: "after" });
    await uploadPhoto(cleaner, cleaning, { ...fields, phase: "before" });
  }
  const phone = await openOwnerApp(owner);

  await openClaimKit(phone);
  const { bytes } = await shareFile(phone, "Share PDF");

  const pages = await readPdfPages(bytes);
  expect(pages.flatMap(({ images }) => images).length).toBe(24);
  for (const { text, images } of pages) {
    expect(text.match(/\b[0-9a-f]{64}\b/g)).toHaveLength(images.length);
    expect(text.match(/(?<=before-)\d+/g)).toEqual(text.match(/(?<=after-)\d+/g));
  }
});
