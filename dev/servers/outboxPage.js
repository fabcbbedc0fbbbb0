import escapeHtml from "escape-html";

import { DEV_PORTS } from "../ports.js";

const renderPush = ({ title, body, ...notification }) => {
  const url = `http://localhost:${DEV_PORTS.app}/?${new URLSearchParams({ notification: JSON.stringify(notification) })}`;
  return `<li><a href="${escapeHtml(url)}">${escapeHtml(title)}</a><br>${escapeHtml(body)}</li>`;
};

const renderEmail = ({ recipient, subject, html }) => `
  <details>
    <summary>${escapeHtml(subject)} (${escapeHtml(recipient)})</summary>
    <iframe sandbox srcdoc="${escapeHtml(html)}" width="100%" height="480"></iframe>
  </details>`;

/** Lists what the fake push gateway and the mock SMTP server have received, newest first. */
export const renderOutboxPage = (sends, emails) => `<!doctype html>
  <meta charset="utf-8">
  <title>Virada: sent push and email</title>
  <body style="max-width: 44rem; margin: 2rem auto; font: 16px/1.5 system-ui">
    <h2>Email</h2>
    ${emails.toReversed().map(renderEmail).join("")}
    <h2>Push (a link acts as a tap)</h2>
    <ul>${sends.toReversed().map(renderPush).join("")}</ul>
  </body>`;
