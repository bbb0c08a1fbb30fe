/**
 * Phones send bodies as they are. Expo's fetch does not compress, and gzip in JavaScript holds up
 * an engine without a JIT for over a second a megabyte, to save a quarter.
 */
export const toGzipBody = null;
