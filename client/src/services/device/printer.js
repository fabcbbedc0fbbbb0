import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

// In points. iOS ignores the document's @page margins, and Android ignores these.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printer = {
  /** @returns {Promise<Uint8Array>} */
  renderPdf: async (html) => {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
