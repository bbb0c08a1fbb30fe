// Stands in for noble's curves with Node's own, which give the same bytes many times faster.
import { createPrivateKey, createPublicKey, diffieHellman, sign, verify } from "node:crypto";

const text = (bytes) => Buffer.from(bytes).toString("base64url");

/** Every device and the relay use the same few keys, and check the same few signatures. */
const results = new Map();
function once(name, work) {
  if (results.size > 1000) results.clear();
  if (!results.has(name)) results.set(name, work());
  return results.get(name);
}

const secretOf = (crv, bytes) =>
  once(crv + text(bytes), () =>
    createPrivateKey({ format: "jwk", key: { kty: "OKP", crv, d: text(bytes), x: "" } }),
  );
const publicOf = (crv, bytes) =>
  createPublicKey({ format: "jwk", key: { kty: "OKP", crv, x: text(bytes) } });
const publicBytes = (crv, secret) =>
  new Uint8Array(Buffer.from(secretOf(crv, secret).export({ format: "jwk" }).x, "base64url"));

export const ed25519 = {
  Point: { BASE: { precompute() {} } },
  getPublicKey: (secret) => publicBytes("Ed25519", secret),
  sign: (message, secret) => new Uint8Array(sign(null, message, secretOf("Ed25519", secret))),
  verify: (signature, message, key) =>
    once([signature, message, key].map(text).join(), () =>
      verify(null, message, publicOf("Ed25519", key), signature),
    ),
};

export const x25519 = {
  getPublicKey: (secret) => publicBytes("X25519", secret),
  keygen() {
    const secretKey = crypto.getRandomValues(new Uint8Array(32));
    return { secretKey, publicKey: x25519.getPublicKey(secretKey) };
  },
  getSharedSecret: (secret, key) =>
    new Uint8Array(
      diffieHellman({ privateKey: secretOf("X25519", secret), publicKey: publicOf("X25519", key) }),
    ),
};
