import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";

import { createFakePush } from "../fakePush.js";
import { buildSampleFeeds } from "../sampleFeeds.js";
import { renderOutboxPage } from "./outboxPage.js";
import { renderPdf } from "./pdfPrinter.js";
import { startSmtpServer } from "./smtpServer.js";

/**
 * Starts the loopback servers that stand in for push, SMTP, calendar feeds and printing.
 * A port of 0 takes a free one. `serverVariables` point the dev server at them.
 */
export const startStandIns = async ({ ports = { standIns: 0, smtp: 0 }, onPush, onEmail } = {}) => {
  const fakePush = createFakePush({ onSend: onPush });
  const smtp = await startSmtpServer({ port: ports.smtp, onEmail });
  const feeds = buildSampleFeeds();

  const routes = {
    "/": () => renderOutboxPage(fakePush.sends, smtp.emails),
    "/print": async (request) => renderPdf(await text(request)),
    "/push/register": async (request) => fakePush.register((await json(request)).token),
    "/push/send": async (request) => {
      const { recipientId, event, payload, title, body } = await json(request);
      fakePush.send(recipientId, event, payload, { title, body });
    },
  };

  const server = createServer(async (request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    const feed = feeds.get(request.url.match(/^\/feeds\/(.+)\.ics$/)?.[1]);
    if (!feed && !routes[request.url]) return response.writeHead(404).end();
    try {
      return response.end(feed ?? (await routes[request.url](request)));
    } catch (error) {
      return response.writeHead(500).end(error.message);
    }
  });
  await once(server.listen(ports.standIns, "127.0.0.1"), "listening");
  const { port } = server.address();

  return {
    port,
    fakePush,
    feeds,
    emails: smtp.emails,
    getFeedUrl: (name) => `http://127.0.0.1:${port}/feeds/${name}.ics`,
    serverVariables: {
      FAKE_PUSH_URL: `http://127.0.0.1:${port}/push`,
      SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    },
    close: () => {
      server.close();
      server.closeAllConnections();
      smtp.close();
    },
  };
};
