// `npm run check:phone`: every step of a phone build that needs neither Xcode nor the Android SDK.
import { rmSync } from "node:fs";
import { join } from "node:path";

import { checkBundles } from "./phone/bundles.js";
import { ROOT_DIRECTORY } from "./phone/expo.js";
import { checkNativeProjects } from "./phone/nativeProjects.js";

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, ".cache/phone-build");

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkNativeProjects(OUTPUT_DIRECTORY);
checkBundles(join(OUTPUT_DIRECTORY, "bundles"));
