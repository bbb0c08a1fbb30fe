import { createCipheriv, createHash } from "node:crypto";

/** Random choices that follow from the name alone. */
export function createDice(name) {
  const key = createHash("sha256").update(name).digest();
  const stream = createCipheriv("aes-256-ctr", key, Buffer.alloc(16));
  let unused = Buffer.alloc(0);

  function bytes(count) {
    if (unused.length < count) unused = stream.update(Buffer.alloc(count + 4096));
    const drawn = unused.subarray(0, count);
    unused = unused.subarray(count);
    return drawn;
  }
  const fraction = () => bytes(4).readUInt32LE() / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);

  return {
    bytes,
    below,
    chance: (probability) => fraction() < probability,
    /** Undefined for an empty list. */
    pick: (list) => list[below(list.length)],
    /** A key of `weights`, each as likely as its weight. */
    weighted(weights) {
      let left = fraction() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((key) => {
        left -= weights[key];
        return left < 0;
      });
    },
    uuid: () =>
      bytes(16)
        .toString("hex")
        .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
  };
}
