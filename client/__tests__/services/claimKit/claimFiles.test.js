import JSZip from "jszip";

import { AppError } from "../../../src/services/AppError";
import { buildClaimFiles, buildClaimZip } from "../../../src/services/claimKit/claimFiles";
import { createFormatter } from "../../../src/utils/formatter";
import { fakeImageManipulator } from "../../support/fakeImageManipulator";
import { buildReportRequest } from "../../support/records";
import { t } from "../../support/translations";

const PDF_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);
const JPEG_BYTES_BY_ID = {
  earlier: Uint8Array.of(0xff, 0xd8, 1),
  evidence: Uint8Array.of(0xff, 0xd8, 2),
  arrival: Uint8Array.of(0xff, 0xd8, 3),
};

const buildPhoto = (id) => ({
  id,
  sha256: `checksum-of-${id}`,
  takenAt: "2031-03-08T17:05:00Z",
  uploadedAt: "2031-03-09T14:30:00Z",
});

const buildKit = ({ report, ...overrides } = {}) => ({
  address: "12 Shore Road",
  ownerName: "Dana Reed",
  providerName: "Airbnb",
  reservationCode: "HMABC123",
  checkinDate: "2031-03-04",
  checkoutDate: "2031-03-08",
  beforePhotos: [buildPhoto("earlier")],
  afterPhotos: [buildPhoto("evidence"), buildPhoto("arrival")],
  translations: {},
  report: buildReportRequest({
    houseName: "Lake House",
    area: "Kitchen",
    cleanerName: "Maria Souza",
    createdAt: "2031-03-08T17:10:00Z",
    timezone: "America/New_York",
    ...report,
  }),
  ...overrides,
});

const buildFiles = async (kit, downloadPhoto = async (id) => JPEG_BYTES_BY_ID[id]) => {
  const temporaryUris = new Set();
  const createTemporaryFile = (uri) => {
    temporaryUris.add(uri);
    return uri;
  };
  fakeImageManipulator({ width: 1600, height: 1200 }, () => ({
    uri: createTemporaryFile("downscaled.jpg"),
    base64: "DOWNSCALED",
  }));
  const renderPdf = jest.fn(async () => PDF_BYTES);
  const progress = [];
  const files = await buildClaimFiles(kit, {
    api: { photos: { downloadPhoto } },
    printer: { renderPdf },
    photoFiles: {
      writeTemporaryFile: async (fileName) => createTemporaryFile(fileName),
      deleteTemporaryFile: async (uri) => temporaryUris.delete(uri),
    },
    locale: { t, formatter: createFormatter("en", t), language: "en" },
    onProgress: ({ value, total }) => progress.push(value / total),
  });
  return { files, progress, temporaryUris, html: renderPdf.mock.lastCall[0] };
};

describe("the document", () => {
  test.each([
    ["the house", "Lake House"],
    ["the check-in date", "March 4, 2031"],
    ["the checkout date", "March 8, 2031"],
    ["the reservation code", "HMABC123"],
    ["the description", "The oven door is cracked"],
    ["a photo's capture time", "2031-03-08 12:05 EST"],
    ["a photo's upload time, after the change to daylight saving time", "2031-03-09 10:30 EDT"],
    ["a photo's checksum", "SHA-256 checksum-of-evidence"],
  ])("states %s", async (_, expectedText) => {
    const { html } = await buildFiles(buildKit());

    expect(html).toContain(expectedText);
  });

  test("inlines a downscaled copy of each photo", async () => {
    const { html } = await buildFiles(buildKit());

    const expectedSource = 'src="data:image/jpeg;base64,DOWNSCALED"';
    expect(html.match(/src="[^"]*"/g)).toEqual(Array(3).fill(expectedSource));
  });

  test.each(["description", "houseName", "area", "cleanerName"])(
    "shows markup in the report's %s as text",
    async (fieldName) => {
      const { html } = await buildFiles(buildKit({ report: { [fieldName]: '<b>"A" & B</b>' } }));

      expect(html).toContain("&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;");
      expect(html).not.toContain("<b>");
    },
  );

  test("says so when there is no earlier photo", async () => {
    const { html } = await buildFiles(buildKit({ beforePhotos: [] }));

    expect(html).toContain(t("claimKit.beforeMissing"));
  });

  test("holds neither the AI summary nor a machine translation of the description", async () => {
    const report = { description: "Forno quebrado", summary: "AI-written summary" };

    const { html } = await buildFiles(
      buildKit({ report, translations: { "Forno quebrado": "Broken oven" } }),
    );

    expect(html).toContain("Forno quebrado");
    expect(html).not.toMatch(/AI-written summary|Broken oven/);
  });

  test("omits the reservation of a cleaning that was added by hand", async () => {
    const { html } = await buildFiles(
      buildKit({ providerName: null, reservationCode: null, checkinDate: null }),
    );

    expect(html).not.toContain(t("claimDocument.reservation"));
    expect(html).not.toMatch(/null|undefined|Invalid date/);
  });
});

test("the ZIP holds the PDF and the unchanged JPEGs", async () => {
  const { files } = await buildFiles(buildKit());

  const zip = await new JSZip().loadAsync((await buildClaimZip(files)).bytes);

  const readEntry = async (file) => [file.name, await file.async("uint8array")];
  expect(Object.fromEntries(await Promise.all(Object.values(zip.files).map(readEntry)))).toEqual({
    "claim-lake-house-2031-03-08.pdf": PDF_BYTES,
    "before-01.jpg": JPEG_BYTES_BY_ID.earlier,
    "after-01.jpg": JPEG_BYTES_BY_ID.evidence,
    "after-02.jpg": JPEG_BYTES_BY_ID.arrival,
  });
});

test("a house name with accents and slashes yields a safe file name", async () => {
  const { files } = await buildFiles(buildKit({ report: { houseName: "Chalé São João 2/B" } }));

  expect(files.pdf.fileName).toBe("claim-chale-sao-joao-2-b-2031-03-08.pdf");
});

test("progress advances with each photo and ends with the PDF", async () => {
  const { progress } = await buildFiles(buildKit());

  expect(progress).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test("no temporary file remains", async () => {
  const { temporaryUris } = await buildFiles(buildKit());

  expect([...temporaryUris]).toEqual([]);
});

test("a failed download fails the kit instead of omitting the photo", async () => {
  const result = buildFiles(buildKit(), () => Promise.reject(new AppError("network")));

  await expect(result).rejects.toMatchObject({ code: "network" });
});

test("a kit without photos fails with no_photos_selected", async () => {
  const result = buildFiles(buildKit({ beforePhotos: [], afterPhotos: [] }));

  await expect(result).rejects.toMatchObject({ code: "no_photos_selected" });
});
