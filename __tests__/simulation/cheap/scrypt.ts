// Nobody guesses at codes in a simulation, so they are stretched as little as scrypt allows.
import { scryptSync } from "node:crypto";

export const scryptAsync = async (code, salt, { dkLen }) =>
  new Uint8Array(scryptSync(code, salt, dkLen, { N: 2, r: 1 }));
