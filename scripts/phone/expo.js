import { execFileSync } from "node:child_process";
import { join } from "node:path";

export const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
export const PLACEHOLDER_HOST = "virada.example.com";

const BUILD_VARIABLES = {
  CI: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_GIT_STATUS: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  GOOGLE_SERVICES_JSON: join(ROOT_DIRECTORY, "dev/firebase/google-services.json"),
  GOOGLE_SERVICES_PLIST: join(ROOT_DIRECTORY, "dev/firebase/GoogleService-Info.plist"),
  PUBLIC_URL: `https://${PLACEHOLDER_HOST}`,
};

/** Runs one of Expo's commands with placeholder build settings, and returns its output. */
export const runExpoCommand = (projectDirectory, [command, ...commandArguments]) =>
  execFileSync(join(ROOT_DIRECTORY, "node_modules/.bin", command), commandArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_VARIABLES },
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });

/** The names of the packages whose Android code is linked into the project. */
export const listLinkedPackages = (projectDirectory) => {
  const runAutolinking = (subcommand) =>
    JSON.parse(
      runExpoCommand(projectDirectory, [
        "expo-modules-autolinking",
        subcommand,
        "--platform=android",
        "--json",
      ]),
    );
  return [
    ...runAutolinking("resolve").modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking("react-native-config").dependencies),
  ];
};
