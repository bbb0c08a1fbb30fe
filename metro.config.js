const { dirname, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");

// A module is evaluated when it is first used, which keeps what Home does not need out of start-up.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...details) => {
  const options = await getTransformOptions(...details);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

// For a phone, Metro would pick jschardet's Node build, which needs zlib.
const jschardet = join(dirname(require.resolve("jschardet")), "../dist/jschardet.esm.min.js");
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === "jschardet" ? jschardet : name, platform);

module.exports = config;
