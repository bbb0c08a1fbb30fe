const resolveAsPreset = require(require("jest-expo/jest-preset").resolver);

/** As in metro.config.js, a phone gets jschardet's browser build. */
module.exports = (name, options) =>
  resolveAsPreset(name, name === "jschardet" ? { ...options, conditions: ["browser"] } : options);
