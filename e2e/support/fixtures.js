import { test as base, expect } from "@playwright/test";
import getPort from "get-port";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { createApiClient } from "../../dev/apiClient.js";
import { startApiServer } from "../../dev/servers/apiServer.js";
import { buildDatabaseUrl, runMaintenanceQuery } from "../../dev/servers/database.js";
import { startStandIns } from "../../dev/servers/standIns.js";

/** The email and password of an owner that no other test has. */
export const createCredentials = () => ({
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: randomUUID(),
});

const startBackend = async ({ browserName: _browserName }, provideFixture) => {
  const databaseName = `virada_e2e_${randomUUID().slice(0, 8)}`;
  const photoDirectory = await mkdtemp(join(tmpdir(), "virada-e2e-"));
  const standIns = await startStandIns();
  const port = await getPort();
  const server = await startApiServer(process.env.API_SERVER_PATH, {
    port,
    variables: {
      ...standIns.serverVariables,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      PHOTO_STORE_URL: pathToFileURL(photoDirectory).href,
      // A cleaner link then opens the app, as it does on a phone that has it installed.
      PUBLIC_URL: process.env.APP_URL,
    },
  });

  await provideFixture({
    apiUrl: server.apiUrl,
    api: createApiClient(server.apiUrl),
    standIns,
    ports: { api: port, standIns: standIns.port },
  });

  await server.stop("SIGKILL");
  standIns.close();
  await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  await rm(photoDirectory, { recursive: true, force: true });
};

export const test = base.extend({
  /** The worker's own server, database and stand-ins. Tests stay apart by creating their own owners. */
  backend: [startBackend, { scope: "worker" }],

  /** Opens a page with its own storage, like a phone with a fresh install. An uncaught error fails the test. */
  openPhone: async ({ browser, backend }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (contextOptions) => {
      const context = await browser.newContext({ reducedMotion: "reduce", ...contextOptions });
      contexts.push(context);
      await context.addInitScript(
        (ports) => Object.assign(globalThis, { viradaPorts: ports }),
        backend.ports,
      );
      context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
