// No row names a thumbnail. Its file is named after its photo's, and goes when that does.
const SUFFIX = ".thumbnail";

export const thumbnailNameOf = (localPath: string): string => localPath + SUFFIX;

/** The photo that a file holds, in full or as a thumbnail. */
export const photoNameOf = (name: string): string =>
  name.endsWith(SUFFIX) ? name.slice(0, -SUFFIX.length) : name;
