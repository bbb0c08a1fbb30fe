const { dirname, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");

// For a phone, Metro would pick jschardet's Node build, which needs zlib.
const jschardet = join(dirname(require.resolve("jschardet")), "../dist/jschardet.esm.min.js");
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === "jschardet" ? jschardet : name, platform);

module.exports = config;
