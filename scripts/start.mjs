// Installs and builds what is missing, then serves the app and the relay.
import "./build.mjs";
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { fromRoot } from "./support.mjs";

/** The same app, on a page that tells it to fill stores of its own with made-up data. */
function prepareDemo() {
  const web = fromRoot("dist/demo/web");
  rmSync(web, { recursive: true, force: true });
  cpSync(fromRoot("dist/web"), web, { recursive: true });
  const page = readFileSync(`${web}/index.html`, "utf8");
  writeFileSync(`${web}/index.html`, page.replace("<head>", '<head><meta name="demo" />'));
  process.env.WEB_DIR = web;
  process.env.PORT ??= "8090";
  // Never the real relay's data, whatever the environment names.
  process.env.DATA_DIR = fromRoot("dist/demo/data");
  delete process.env.DATABASE_URL;
}

if (process.argv.includes("--demo")) prepareDemo();
process.argv = process.argv.filter((argument) => argument !== "--demo");
await import(new URL("../dist/relay.mjs", import.meta.url).href);
