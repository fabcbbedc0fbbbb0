import escapeHtml from "escape-html";

import { formatStampTime } from "../../utils/dates";
import { listReportAnswers } from "../../utils/reports";
import { findTranslation, joinDetails } from "../../utils/text";
import { buildClaimStylesheet } from "./claimStylesheet";

/** Every text in the document passes through this function, which escapes it. */
const renderText = (tag, text, className = "") =>
  `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;

const renderFacts = (rows) => {
  const cells = rows
    .filter(([, value]) => value)
    .map(([label, value]) => `<tr>${renderText("th", label)}${renderText("td", value)}</tr>`);
  return `<table class="facts">${cells.join("")}</table>`;
};

const renderPhoto = (photo, timeZone, t) => `
  <img src="${photo.dataUri}" alt="">
  ${renderFacts([
    [t("claimDocument.file"), photo.fileName],
    [t("claimDocument.taken"), formatStampTime(photo.takenAt, timeZone)],
    [t("claimDocument.uploaded"), formatStampTime(photo.uploadedAt, timeZone)],
  ])}
  ${renderText("p", `SHA-256 ${photo.sha256}`, "checksum")}`;

const renderPhotoTable = (photos, timeZone, t) => {
  const sides = ["before", "after"].map((name) => ({
    name,
    photos: photos.filter((photo) => photo.side === name),
  }));
  const renderCell = (side, index) => {
    if (side.photos[index]) return renderPhoto(side.photos[index], timeZone, t);
    return index === 0 ? renderText("p", t(`claimKit.${side.name}Missing`), "missing") : "";
  };
  const headings = sides.map(
    ({ name }) =>
      `<th>${renderText("h3", t(`photos.phases.${name}`))}${renderText("p", t(`claimKit.${name}Caption`))}</th>`,
  );
  const rowCount = Math.max(...sides.map((side) => side.photos.length));
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `<tr>${sides.map((side) => `<td>${renderCell(side, index)}</td>`).join("")}</tr>`,
  );
  return `<table class="photos"><thead><tr>${headings.join("")}</tr></thead><tbody>${rows.join("")}</tbody></table>`;
};

/**
 * The claim document. It quotes the cleaner's own description, and leaves out the AI summary and
 * the description's machine translation, because platforms reject altered evidence.
 */
export const buildClaimHtml = (kit, photos, { t, formatter, language }) => {
  const { report } = kit;
  const area = report.area
    ? findTranslation(kit.translations, report.area)
    : t("reports.elsewhere");
  const reservationFacts = renderFacts([
    [t("claimDocument.property"), report.houseName],
    [t("claimDocument.address"), kit.address],
    [t("claimDocument.host"), kit.ownerName],
    [t("claimDocument.reservation"), joinDetails(kit.providerName, kit.reservationCode)],
    [t("cleanings.checkin"), kit.checkinDate && formatter.formatFullDate(kit.checkinDate)],
    [t("cleanings.checkout"), formatter.formatFullDate(kit.checkoutDate)],
  ]);
  const reportFacts = renderFacts([
    ...listReportAnswers({ ...report, area }, t),
    [t("claimDocument.reportedBy"), report.cleanerName],
    [t("claimDocument.reportedAt"), formatStampTime(report.createdAt, report.timezone)],
  ]);

  return `<!doctype html>
<html lang="${language}">
  <head><meta charset="utf-8">${renderText("title", t("claimDocument.title"))}<style>${buildClaimStylesheet(report.id)}</style></head>
  <body>
    <header>
      ${renderText("h1", t("claimDocument.title"))}
      ${renderText("p", t("claimDocument.reference", { date: formatter.formatFullDate(Date.now()), id: report.id }))}
    </header>
    <div class="columns">
      <section>${renderText("h2", t("claimDocument.stay"))}${reservationFacts}</section>
      <section>${renderText("h2", t("claimDocument.report"))}${reportFacts}</section>
    </div>
    ${renderText("h2", t("claimDocument.statement"))}
    ${renderText("blockquote", report.description)}
    ${renderText("h2", t("claimDocument.evidence"))}
    ${renderText("p", t("claimDocument.integrity"), "note")}
    ${renderPhotoTable(photos, report.timezone, t)}
  </body>
</html>`;
};
