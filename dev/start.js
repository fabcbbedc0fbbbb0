// `npm run dev`: the dev server, the stand-ins and Expo, with demo data.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import { dirname, join } from "node:path";

import { createApiClient } from "./apiClient.js";
import { loadDemoData } from "./demoData/loadDemoData.js";
import { signInCleaner } from "./demoData/records.js";
import { DEV_PORTS } from "./ports.js";
import { buildApiServer, startApiServer } from "./servers/apiServer.js";
import { DATABASE_URL, runMaintenanceQuery } from "./servers/database.js";
import { startStandIns } from "./servers/standIns.js";
import { DEMO_OWNER } from "./testLogins.js";

const LINK_TOKEN_PATH = join(import.meta.dirname, "../.cache/demo-link-token");

const findNetworkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost";

/** Loads the demo data into a database without it, and returns a cleaner's working link token. */
const prepareDemoData = async (api, standIns) => {
  const session = await api.post("/owner-sessions", DEMO_OWNER).catch(() => null);
  if (!session) return (await loadDemoData(api, standIns, DEMO_OWNER)).ana.linkToken;

  // A new link would sign the cleaner out, so the last one is reused while it works.
  try {
    const linkToken = await readFile(LINK_TOKEN_PATH, "utf8");
    await api.post("/cleaner-sessions", { linkToken });
    return linkToken;
  } catch {
    const owner = { api: api.withToken(session.token) };
    const [cleaner] = (await owner.api.get("/cleaners")).items;
    return cleaner ? (await signInCleaner(owner, cleaner.id)).linkToken : "";
  }
};

const runDevelopmentStack = async () => {
  await runMaintenanceQuery("SELECT 1");
  const executablePath = buildApiServer();
  const standIns = await startStandIns({
    ports: DEV_PORTS,
    onPush: ({ title, body }) => console.log(`[push] ${title}: ${body}`),
    onEmail: ({ recipient, subject }) => console.log(`[email] ${recipient}: ${subject}`),
  });
  // A phone on the same network must reach the API and open cleaner links.
  const server = await startApiServer(executablePath, {
    host: "0.0.0.0",
    port: DEV_PORTS.api,
    variables: {
      RUST_LOG: process.env.RUST_LOG ?? "warn",
      ...standIns.serverVariables,
      DATABASE_URL,
      PUBLIC_URL: `http://${findNetworkAddress()}:${DEV_PORTS.api}`,
    },
  });
  process.on("exit", () => server.stop());

  const linkToken = await prepareDemoData(createApiClient(server.apiUrl), standIns);
  await mkdir(dirname(LINK_TOKEN_PATH), { recursive: true });
  await writeFile(LINK_TOKEN_PATH, linkToken);
  console.log(`
  Preview         http://localhost:${DEV_PORTS.app}
  Owner login     ${DEMO_OWNER.email} / ${DEMO_OWNER.password}
  Cleaner link    http://127.0.0.1:${DEV_PORTS.app}/join#${linkToken}
  Sample feed     ${standIns.getFeedUrl("harbor")}
  Push and email  http://127.0.0.1:${standIns.port}
`);

  const expo = spawn("expo", ["start", "--dev-client", "--port", DEV_PORTS.app], {
    cwd: import.meta.dirname,
    stdio: "inherit",
  });
  process.on("exit", () => expo.kill());
  const [exitCode] = await Promise.race([once(expo, "exit"), server.exited]);
  process.exit(exitCode);
};

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit());

runDevelopmentStack().catch((error) => {
  console.error(
    error.code === "EADDRINUSE"
      ? `Port ${error.port} is in use. Is \`npm run dev\` already running?`
      : error.message,
  );
  process.exit(1);
});
