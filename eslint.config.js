import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

/** Each layer of the app imports only from the layers after it. */
const LAYERS = ["navigation", "components", "hooks", "stores", "services", "utils"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `client/src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `client/src/${upperLayer}`),
}));

export default defineConfig([
  globalIgnores([
    ".cache",
    "server",
    "test-results",
    "**/.expo",
    "**/generated",
    "*/android",
    "*/ios",
  ]),
  expoConfig,
  { rules: { "import/no-restricted-paths": ["error", { zones: layerZones }] } },
  {
    files: ["*.js", "{bench,dev,e2e,scripts}/**", "client/*.js", "client/config/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["client/__tests__/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
