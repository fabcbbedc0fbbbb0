// The native libraries that the app imports directly. The others reach it as `services`.
import "react-native-gesture-handler/jestSetup";

jest.mock("expo-font", () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", currencyCode: "USD" }],
}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
