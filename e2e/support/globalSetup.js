import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import serveDirectory from "sirv";

import { buildApiServer } from "../../dev/servers/apiServer.js";

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");

/** Builds the dev server, and serves a static web export of the app's dev entry point. */
export default async function setUpTests(config) {
  process.env.API_SERVER_PATH = buildApiServer();

  const outputDirectory = join(ROOT_DIRECTORY, "dev/.expo/web-export");
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory],
    {
      cwd: join(ROOT_DIRECTORY, "dev"),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const server = createServer(serveDirectory(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");

  // Workers inherit these. TZ makes "today" the same in the tests as in the browser.
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  process.env.TZ = config.projects[0].use.timezoneId;
  return () => server.close();
}
