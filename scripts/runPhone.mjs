// `ios` or `android` builds and runs the app. `generate` makes both native projects anew.
import "./install.mjs";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { fromRoot, runExpo } from "./support.mjs";

/**
 * Prebuild adds expo and React Native to `dependencies`, which lists what an installed relay
 * needs, so package.json is put back, also when prebuild fails.
 * @param {string} platform
 */
function generate(platform) {
  const manifest = readFileSync(fromRoot("package.json"));
  const restore = () => writeFileSync(fromRoot("package.json"), manifest);
  process.once("exit", restore);
  runExpo(["prebuild", "--no-install", "--platform", platform]);
  process.off("exit", restore);
  restore();
}

const [target = "generate", ...options] = process.argv.slice(2);
if (target === "generate") {
  generate("all");
} else {
  if (!existsSync(fromRoot(target))) generate(target);
  runExpo([`run:${target}`, ...options]);
}
