// Set before the workers start, since Node reads the zone once. Berlin has daylight saving.
module.exports = () => {
  process.env.TZ = "Europe/Berlin";
};
