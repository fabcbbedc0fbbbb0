import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { listLinkedPackages, PLACEHOLDER_HOST, ROOT_DIRECTORY, runExpoCommand } from "./expo.js";

const PREBUILD_INPUTS = [
  "client/app.config.js",
  "client/assets",
  "client/config",
  "client/package.json",
  "dev/app.config.js",
  "dev/package.json",
];

const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.VIBRATE",
];

const EXPECTED_IOS_PERMISSIONS = ["NSCameraUsageDescription"];

const IOS_PERMISSION_FILES = [
  "Info.plist",
  "Supporting/en.lproj/InfoPlist.strings",
  "Supporting/pt-BR.lproj/InfoPlist.strings",
];

/** What Gradle's merger keeps of the permissions in `manifests`. */
const mergePermissions = (manifests) => {
  const elements = manifests.join("").match(/<uses-permission\b[^>]*>/g);
  const getName = (element) => element.match(/android:name="([^"]+)"/)[1];
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
};

const checkAndroidProject = (directory, linkedPackages) => {
  const manifest = readFileSync(join(directory, "app/src/main/AndroidManifest.xml"), "utf8");
  const libraryManifests = linkedPackages
    .map((name) =>
      join(ROOT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, "utf8"));

  assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), EXPECTED_ANDROID_PERMISSIONS);
  assert.ok(
    manifest.includes(`android:host="${PLACEHOLDER_HOST}" android:path="/join"`),
    "AndroidManifest.xml has no app link for /join",
  );
};

const checkIosProject = (directory) => {
  const readText = (path) => readFileSync(join(directory, "Virada", path), "utf8");

  // Prebuild applies the plugin of expo-dev-client whenever it is installed, even unlinked.
  const strippedKeys = readText("../Virada.xcodeproj/project.pbxproj").includes(
    "Strip Local Network Keys for Release",
  )
    ? ["NSLocalNetworkUsageDescription"]
    : [];

  for (const path of IOS_PERMISSION_FILES) {
    const keys = readText(path).match(/NS\w+UsageDescription/g);
    assert.deepEqual(
      keys.filter((key) => !strippedKeys.includes(key)),
      EXPECTED_IOS_PERMISSIONS,
    );
  }
  assert.ok(
    readText("Virada.entitlements").includes(`applinks:${PLACEHOLDER_HOST}`),
    "Virada.entitlements has no associated domain",
  );
  // Firebase's plugin only warns when it finds no insertion point.
  assert.ok(
    readText("AppDelegate.swift").includes("FirebaseApp.configure()"),
    "AppDelegate.swift does not configure Firebase",
  );
};

/** Prebuild overwrites ios/ and android/, so it runs on a copy in `outputDirectory`. */
export const checkNativeProjects = (outputDirectory) => {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, path), join(outputDirectory, path), { recursive: true });
  }
  for (const project of ["client", "dev"]) {
    runExpoCommand(join(outputDirectory, project), ["expo", "prebuild", "--no-install"]);
  }

  const productionPackages = listLinkedPackages(join(ROOT_DIRECTORY, "client"));
  const developmentPackages = listLinkedPackages(join(ROOT_DIRECTORY, "dev"));
  checkAndroidProject(join(outputDirectory, "client/android"), productionPackages);
  checkIosProject(join(outputDirectory, "client/ios"));
  assert.ok(
    !productionPackages.includes("expo-dev-client"),
    "the production build links expo-dev-client",
  );
  // The development build has every native module of the app except Firebase.
  assert.deepEqual(
    productionPackages.filter((name) => !developmentPackages.includes(name)).sort(),
    ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
  );
  console.log("Native projects: permissions, links and linked modules are as expected");
};
