const { version } = require("../package.json");
const blockedPermissions = require("./blockedPermissions");

// `colors.primary[700]` of the theme. Expo loads this file without Babel, so it cannot import that.
const BRAND_COLOR = "#0f766e";

const CAMERA_PERMISSION_TEXTS = {
  en: "Virada uses the camera to take photos of cleanings, problems and receipts.",
  "pt-BR": "O Virada usa a câmera para tirar fotos das limpezas, dos problemas e dos recibos.",
};

const locales = Object.fromEntries(
  Object.entries(CAMERA_PERMISSION_TEXTS).map(([language, text]) => [
    language,
    { ios: { NSCameraUsageDescription: text } },
  ]),
);

const CAMERA_OPTIONS = {
  cameraPermission: CAMERA_PERMISSION_TEXTS.en,
  microphonePermission: false,
  recordAudioAndroid: false,
  barcodeScannerEnabled: false,
};

const PICKER_COLOR = { light: BRAND_COLOR };
const PICKER_OPTIONS = {
  android: {
    datePicker: { colorAccent: PICKER_COLOR },
    timePicker: { headerBackground: PICKER_COLOR, numbersSelectorColor: PICKER_COLOR },
  },
};

/**
 * The Expo configuration that the production and development builds share.
 * `assetDirectory` is the path of client/assets, relative to the Expo project.
 */
const createBaseConfig = ({ applicationId, assetDirectory }) => ({
  name: "Virada",
  slug: "virada",
  scheme: "virada",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  primaryColor: BRAND_COLOR,
  icon: `${assetDirectory}/icon.png`,
  locales,
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    // A restored backup would list sessions whose tokens stayed in the old phone's keystore.
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/monochrome-icon.png`,
    },
  },
  plugins: [
    ["@react-native-community/datetimepicker", PICKER_OPTIONS],
    ["expo-camera", CAMERA_OPTIONS],
    ["expo-localization", { supportedLocales: Object.keys(locales) }],
    [
      "expo-notifications",
      {
        icon: `${assetDirectory}/notification-icon.png`,
        color: BRAND_COLOR,
        defaultChannel: "default",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: `${assetDirectory}/splash-icon.png`, imageWidth: 112, backgroundColor: BRAND_COLOR },
    ],
  ],
});

module.exports = { BRAND_COLOR, createBaseConfig };
