import { colors } from "../../styles/theme";

const { neutral, primary } = colors;

const FONT_FAMILY = `"Helvetica Neue", Roboto, Arial, sans-serif`;
const PAGE_FOOTER = `font: 7.5pt ${FONT_FAMILY}; color: ${neutral[600]}; vertical-align: top; padding-top: 6pt;`;

/**
 * One pair of photos and a statement of up to six lines fit on the first US Letter page, and two
 * pairs on each later one. A web view without page-margin boxes leaves the footer out.
 */
export const buildClaimStylesheet = (reportId) => `
  @page {
    margin: 36pt;
    @bottom-left { content: "Virada · ${encodeURIComponent(reportId)}"; ${PAGE_FOOTER} }
    @bottom-right { content: counter(page) " / " counter(pages); ${PAGE_FOOTER} }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { font: 9.5pt/1.35 ${FONT_FAMILY}; color: ${neutral[900]}; overflow-wrap: anywhere; }
  header { padding-bottom: 6pt; border-bottom: 2pt solid ${primary[700]}; }
  header p, .note { font-size: 8.5pt; color: ${neutral[600]}; }
  .note { break-after: avoid; }
  h1 { font-size: 18pt; }
  h2 { margin: 11pt 0 3pt; font-size: 11pt; color: ${primary[800]}; break-after: avoid; }
  h3 { font-size: 10pt; color: ${neutral[900]}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { text-align: left; vertical-align: top; }
  th { font-weight: normal; color: ${neutral[600]}; }
  blockquote { padding: 6pt 10pt; border-left: 3pt solid ${neutral[300]}; background: ${neutral[50]}; white-space: pre-wrap; }
  .columns { display: flex; gap: 20pt; }
  .columns section { flex: 1; }
  .facts th { width: 35%; }
  .columns th, .columns td { padding: 2pt 0; border-bottom: 0.5pt solid ${neutral[200]}; }
  .photos { margin-top: 8pt; font-size: 8pt; }
  .photos tr { break-inside: avoid; }
  .photos > * > tr > * { padding: 5pt 7pt; border: 0.5pt solid ${neutral[300]}; }
  .photos > thead { background: ${neutral[100]}; }
  .photos .facts * { padding: 0; }
  .photos .facts th { width: 22%; }
  img { display: block; width: 100%; height: 230pt; margin-bottom: 5pt; object-fit: contain; background: ${neutral[50]}; }
  .checksum { margin-top: 2pt; font: 5.75pt Menlo, "Courier New", monospace; }
  .missing { padding: 90pt 20pt; font-size: 10pt; text-align: center; color: ${neutral[600]}; }
`;
