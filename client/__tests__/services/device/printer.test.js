import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { printer } from "../../../src/services/device/printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const HTML = "<h1>Damage claim</h1>";
const PDF_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);
const printedFile = new File(Paths.cache, "printed.pdf");

beforeEach(() => {
  printedFile.create({ overwrite: true });
  printedFile.write(PDF_BYTES);
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
});

test("returns the bytes of the printed file", async () => {
  expect(await printer.renderPdf(HTML)).toEqual(PDF_BYTES);
});

test("deletes the printed file", async () => {
  await printer.renderPdf(HTML);

  expect(printedFile.exists).toBe(false);
});

test("prints with explicit margins, which iOS does not take from the document", async () => {
  await printer.renderPdf(HTML);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: HTML,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});
