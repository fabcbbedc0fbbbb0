import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

const SERVER_DIRECTORY = join(import.meta.dirname, "../../server");

/** Builds the workspace, showing Cargo's progress, and returns the path of `virada-dev`. */
export const buildApiServer = (profile = "dev") => {
  execFileSync("cargo", ["build", "--locked", "--profile", profile], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  const metadata = execFileSync("cargo", ["metadata", "--no-deps", "--format-version=1"], {
    cwd: SERVER_DIRECTORY,
  });
  return join(
    JSON.parse(metadata).target_directory,
    profile === "dev" ? "debug" : profile,
    "virada-dev",
  );
};

/** Starts the server with `variables` and resolves once it answers on `port`. */
export const startApiServer = async (executablePath, { host = "127.0.0.1", port, variables }) => {
  const child = spawn(executablePath, {
    env: { RUST_LOG: "error", ...process.env, ...variables, BIND_ADDRESS: `${host}:${port}` },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exited = once(child, "exit");
  const apiUrl = `http://127.0.0.1:${port}/api/v1`;

  const isHealthy = () =>
    fetch(`${apiUrl}/health`).then(
      (response) => response.ok,
      () => false,
    );
  do {
    await setTimeout(100);
    if (child.exitCode !== null || child.signalCode)
      throw new Error("The server exited during start-up.");
  } while (!(await isHealthy()));

  const stop = (signal) => {
    child.kill(signal);
    return exited;
  };
  return { apiUrl, pid: child.pid, exited, stop };
};
