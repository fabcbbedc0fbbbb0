import { colors } from "../../styles/theme";

const { neutral, primary } = colors;

export const CLAIM_STYLESHEET = `
  @page { margin: 36pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { font: 10pt/1.4 "Helvetica Neue", Roboto, Arial, sans-serif; color: ${neutral[900]}; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${primary[700]}; }
  header p, .note { font-size: 8.5pt; color: ${neutral[600]}; }
  h1 { font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 11pt; color: ${primary[800]}; break-after: avoid; }
  h3 { font-size: 11pt; color: ${neutral[900]}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { text-align: left; vertical-align: top; }
  th { font-weight: normal; color: ${neutral[600]}; }
  blockquote { padding: 8pt 12pt; border-left: 3pt solid ${neutral[300]}; background: ${neutral[50]}; white-space: pre-wrap; }
  .columns { display: flex; gap: 20pt; }
  .columns section { flex: 1; }
  .facts th { width: 38%; }
  .columns th, .columns td { padding: 3pt 0; border-bottom: 0.5pt solid ${neutral[200]}; }
  .photos { margin-top: 8pt; font-size: 8pt; }
  .photos tr { break-inside: avoid; }
  .photos > * > tr > * { padding: 7pt; border: 0.5pt solid ${neutral[300]}; }
  .photos > thead { background: ${neutral[100]}; }
  .photos .facts * { padding: 0; }
  img { display: block; width: 100%; height: 235pt; margin-bottom: 5pt; object-fit: contain; background: ${neutral[50]}; }
  .checksum { margin-top: 2pt; font: 5.5pt Menlo, "Courier New", monospace; color: ${neutral[600]}; }
  .missing { padding: 90pt 20pt; font-size: 10pt; text-align: center; color: ${neutral[600]}; }
`;
