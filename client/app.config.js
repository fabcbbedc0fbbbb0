// The production build. Its variables are listed in docs/building-for-phones.md.
const { existsSync } = require("node:fs");
const { resolve } = require("node:path");

const { createBaseConfig } = require("./config/baseConfig");

// Universal links work only over https, from the root of a host.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#@]+\/?$/;

const readBuildSettings = ({
  PUBLIC_URL = "",
  APPLICATION_ID = "app.virada",
  BUILD_NUMBER = "1",
  GOOGLE_SERVICES_JSON = "./google-services.json",
  GOOGLE_SERVICES_PLIST = "./GoogleService-Info.plist",
}) => {
  const errors = [];
  if (!HTTPS_ORIGIN_PATTERN.test(PUBLIC_URL)) {
    errors.push(`PUBLIC_URL ("${PUBLIC_URL}") must be the server's https URL, without a path`);
  }
  if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
    errors.push(`BUILD_NUMBER ("${BUILD_NUMBER}") must be a positive integer`);
  }
  for (const [name, path] of Object.entries({ GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST })) {
    const absolutePath = resolve(__dirname, path);
    if (!existsSync(absolutePath)) {
      errors.push(`Firebase file ${absolutePath} does not exist: add it, or set ${name}`);
    }
  }
  if (errors.length > 0) {
    throw new Error(["The production build is not configured:", ...errors].join("\n- "));
  }

  return {
    publicUrl: new URL(PUBLIC_URL),
    applicationId: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    firebaseFiles: { android: GOOGLE_SERVICES_JSON, ios: GOOGLE_SERVICES_PLIST },
  };
};

module.exports = () => {
  const { publicUrl, applicationId, buildNumber, firebaseFiles } = readBuildSettings(process.env);
  const baseConfig = createBaseConfig({ applicationId, assetDirectory: "./assets" });

  return {
    ...baseConfig,
    extra: { apiUrl: `${publicUrl.origin}/api/v1` },
    ios: {
      ...baseConfig.ios,
      buildNumber,
      googleServicesFile: firebaseFiles.ios,
      associatedDomains: [`applinks:${publicUrl.host}`],
    },
    android: {
      ...baseConfig.android,
      versionCode: Number(buildNumber),
      googleServicesFile: firebaseFiles.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: publicUrl.hostname, path: "/join" }],
        },
      ],
    },
    plugins: [
      ...baseConfig.plugins,
      // Firebase's pods need static frameworks, and the iOS 27 SDK needs the scene lifecycle.
      ["expo-build-properties", { ios: { useFrameworks: "static", enableSceneSupport: true } }],
      ["@react-native-firebase/app", { ios: { disableSPM: true } }],
      "@react-native-firebase/crashlytics",
    ],
  };
};
