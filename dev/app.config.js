// The development build and the browser preview. package.json leaves Firebase unlinked.
import { createBaseConfig } from "virada-client/config/baseConfig.js";

const baseConfig = createBaseConfig({
  applicationId: "app.virada.dev",
  assetDirectory: "../client/assets",
});

export default {
  ...baseConfig,
  name: "Virada Dev",
  platforms: [...baseConfig.platforms, "web"],
  web: { name: baseConfig.name, favicon: baseConfig.icon },
  plugins: [
    ...baseConfig.plugins,
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ],
};
