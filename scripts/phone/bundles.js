import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { DEMO_OWNER } from "../../dev/testLogins.js";
import { ROOT_DIRECTORY, runExpoCommand } from "./expo.js";

const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_BYTES = 7_000_000;

const readJson = (...pathSegments) => JSON.parse(readFileSync(join(...pathSegments), "utf8"));

/** Source map prefixes of dev/ and of the packages that only dev/ depends on. */
const listDevelopmentPrefixes = () => {
  const clientDependencies = readJson(ROOT_DIRECTORY, "client/package.json").dependencies;
  const packageNames = Object.keys(
    readJson(ROOT_DIRECTORY, "dev/package.json").dependencies,
  ).filter((name) => !(name in clientDependencies));
  return ["/dev/", ...packageNames.map((name) => `/node_modules/${name}/`)];
};

const checkBundle = (platform, bundlePath) => {
  const bytecode = readFileSync(bundlePath);
  console.log(`${platform} bundle: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert.ok(bundlePath.endsWith(".hbc"), `${bundlePath} is not Hermes bytecode`);
  assert.ok(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `${platform} bundle (${bytecode.length} bytes) exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES})`,
  );

  for (const credential of Object.values(DEMO_OWNER)) {
    assert.ok(!bytecode.includes(credential), `${platform} bundle contains "${credential}"`);
  }

  const { sources } = readJson(`${bundlePath}.map`);
  const prefixes = listDevelopmentPrefixes();
  assert.ok(sources.includes("/client/index.js"), `${platform} source map lacks /client/index.js`);
  assert.deepEqual(
    sources.filter((source) => prefixes.some((prefix) => source.startsWith(prefix))),
    [],
  );
};

/** Exports the production bundles, and checks their size and that they hold nothing from dev/. */
export const checkBundles = (outputDirectory) => {
  runExpoCommand(join(ROOT_DIRECTORY, "client"), [
    "expo",
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${outputDirectory}`,
    "--source-maps",
  ]);
  const { fileMetadata } = readJson(outputDirectory, "metadata.json");
  for (const platform of PLATFORMS) {
    checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
  }
};
