// The outer layer of a backup: an age file whose passphrase is the 24 words.
import { Decrypter, Encrypter } from "age-encryption";
import { BackupError } from "@/services/backup/format";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";

/** A file that can be read in pieces, and more than once. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/**
 * The passphrase holds 256 random bits, so it needs no key stretching. age's default work factor of
 * 18 would freeze a phone for a minute.
 */
const WORK_FACTOR = 8;
const MAX_WORK_FACTOR = 14;
const HEADER = /^age-encryption\.org\/v1\n-> scrypt \S+ (\d+)\n\S+\n--- /;
const HEADER_BYTES = 160;
const READ_BYTES = 64 * 1024;

const passphraseOf = (seed: Uint8Array) => wordsOfSeed(seed).join(" ");

async function* chunksOf(stream: ReadableStream<Uint8Array>) {
  const reader = stream.getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    await reader.cancel().catch(() => {});
  }
}

const streamOf = (chunks: AsyncIterator<Uint8Array>) =>
  new ReadableStream<Uint8Array>({
    async pull(controller) {
      const next = await chunks.next();
      if (next.done) controller.close();
      else controller.enqueue(next.value);
    },
  });

export async function* encrypt(seed: Uint8Array, plain: AsyncIterator<Uint8Array>) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphraseOf(seed));
  encrypter.setScryptWorkFactor(WORK_FACTOR);
  yield* chunksOf(await encrypter.encrypt(streamOf(plain)));
}

/** Refuses any other kind of file at once, before the words are asked for. */
export async function checkHeader(source: ByteSource): Promise<void> {
  const header = HEADER.exec(String.fromCharCode(...(await source.read(0, HEADER_BYTES))));
  if (!header || Number(header[1]) > MAX_WORK_FACTOR) throw new BackupError("notBackup");
}

async function* readAll(source: ByteSource) {
  for (let offset = 0; offset < source.size; offset += READ_BYTES) {
    yield await source.read(offset, READ_BYTES);
  }
}

/** Each chunk is authenticated before it is yielded, but only the end shows that none is missing. */
export async function* decrypt(seed: Uint8Array, source: ByteSource) {
  await checkHeader(source);
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphraseOf(seed));
  try {
    yield* chunksOf(await decrypter.decrypt(streamOf(readAll(source))));
  } catch (error) {
    throw new BackupError(/no identity matched/.test(String(error)) ? "wrongWords" : "damaged");
  }
}
