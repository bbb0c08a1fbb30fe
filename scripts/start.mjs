// Installs and builds what is missing, then serves the app and the relay.
import "./build.mjs";

await import(new URL("../dist/relay.mjs", import.meta.url).href);
