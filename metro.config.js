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
config.resolver.resolveRequest = (context, name, platform) => {
  const conditions = name === "jschardet" ? { unstable_conditionNames: ["browser"] } : {};
  return context.resolveRequest({ ...context, ...conditions }, name, platform);
};

module.exports = config;
