module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Without it, using one of Paper's components bundles and evaluates them all.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
