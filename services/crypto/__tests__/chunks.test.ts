import { randomBytes } from "node:crypto";
import { openChunks, sealChunks } from "@/services/crypto/chunks";

const CHUNK = 64 * 1024;
const STRIDE = CHUNK + 16;
const PREFIX = 20;
const key = new Uint8Array(randomBytes(32));
const bytes = (length) => new Uint8Array(randomBytes(length));

test.each([0, 1, CHUNK - 1, CHUNK, CHUNK + 1, 3 * CHUNK])("%i bytes come back", async (size) => {
  const plain = bytes(size);
  const opened = await openChunks(key, await sealChunks(key, plain, "test/v1|a"), "test/v1|a");
  expect(Buffer.compare(opened, plain)).toBe(0);
});

test("a file opens only whole, in order, and as what it was sealed for", async () => {
  const sealed = await sealChunks(key, bytes(3 * CHUNK), "test/v1|a");
  const other = await sealChunks(key, bytes(3 * CHUNK), "test/v1|a");
  const chunk = (file, index) => file.slice(PREFIX + index * STRIDE, PREFIX + (index + 1) * STRIDE);
  const file = (...chunks) => new Uint8Array(Buffer.concat([sealed.slice(0, PREFIX), ...chunks]));
  const [first, second, third] = [0, 1, 2].map((index) => chunk(sealed, index));

  expect(await openChunks(key, file(first, second, third), "test/v1|a")).not.toBeNull();
  for (const broken of [
    file(),
    file(first, second),
    file(second, first, third),
    file(first, chunk(other, 1), third),
    sealed.slice(0, -1),
    sealed.slice(0, 7),
  ]) {
    expect(await openChunks(key, broken, "test/v1|a")).toBeNull();
  }
  expect(await openChunks(key, sealed, "test/v1|b")).toBeNull();
  expect(await openChunks(bytes(32), sealed, "test/v1|a")).toBeNull();
});
