import { createHash } from "node:crypto";
import { Encrypter } from "age-encryption";
import { unzipSync } from "fflate";
import { newPhoto } from "@/__tests__/helpers/syncScenes";
import { loadTracker, log, METRIC, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { selectRows } from "@/db/rows";
import { KINDS, TABLES } from "@/db/sync/queue";
import { seedTracker } from "@/dev/demo/seed";
import { confirmRecoveryWords, recoveryWords, setRecoveryKey } from "@/services/account/recovery";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { decrypt } from "@/services/backup/encryption";
import { columnsInBackup } from "@/services/backup/format";
import { restoreBackup } from "@/services/backup/restore";
import { writeBackup } from "@/services/backup/write";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";
import { readPhoto } from "@/services/photos/photoFiles";
import { startTimer } from "@/services/timers/timers";

export async function collect(chunks) {
  const pieces = [];
  for await (const chunk of chunks) pieces.push(chunk);
  return Buffer.concat(pieces);
}

export const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
});

/** Makes words if there are none, confirms them as a user would, and returns their seed. */
export async function writeWordsDown(ctx) {
  if (!(await readRecoveryKey(ctx))) await setRecoveryKey(ctx);
  const words = await recoveryWords(ctx);
  if (words) await confirmRecoveryWords(ctx, { 1: words[0], 9: words[8], 17: words[16] });
  return (await readRecoveryKey(ctx)).seed;
}

export async function backUp(ctx, options) {
  const seed = await writeWordsDown(ctx);
  const { file, ...made } = await writeBackup(ctx, (_name, chunks) => collect(chunks), options);
  return { ...made, bytes: file, seed };
}

export const restore = async (ctx, { bytes, seed }, options) =>
  (await restoreBackup(ctx, sourceOf(bytes), seed, options)).restored;

export const filesIn = async ({ bytes, seed }) =>
  unzipSync(await collect(decrypt(seed, sourceOf(bytes))));

/** Any bytes as an age file under the same words. */
export async function sealed(seed, plain, workFactor = 2) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(wordsOfSeed(seed).join(" "));
  encrypter.setScryptWorkFactor(workFactor);
  return { seed, bytes: await encrypter.encrypt(plain) };
}

/** The signatures of a zip's own headers, which a JPEG can hold by chance. */
export const TRICKY_PHOTO =
  "JPEG PK\x03\x04 PK\x07\x08 PK\x01\x02 and more than a header's length after";

/** A device with each template, their schedules, two photos and a running timer. */
export async function filledDevice(entries = 40, facilities = {}) {
  const ctx = await testContext(facilities);
  const ids = [];
  for (const key of ["baby", "car", "me"]) {
    ids.push(await seedTracker(ctx, key, { entries }, { language: "en", region: METRIC }));
  }
  const baby = await loadTracker(ctx, ids[0]);
  const photos = [
    await newPhoto({ ctx }, TRICKY_PHOTO),
    await newPhoto({ ctx }, "x".repeat(70_000)),
  ];
  const diaper = { type: "diaper", diaper: "wet" };
  const entry = await log(ctx, baby, diaper, undefined, { note: '=1+1, "größe" 👶', photos });
  await startTimer(ctx, baby.id, valuesOf(baby, { type: "sleep" }));
  return { ctx, baby, entry };
}

const rowsOf = (ctx, kind, clause = "") =>
  ctx.db.read((session) => selectRows(session, TABLES[kind], `${clause} order by id`));

/** All that a backup is meant to carry, with each photo as a hash of its bytes. */
export async function contentsOf(ctx) {
  const contents = {};
  for (const kind of KINDS) {
    contents[kind] = [];
    for (const row of await rowsOf(ctx, kind, "where deleted = 0")) {
      const names = [...columnsInBackup(kind), "extra", "kind", "kindFieldId"];
      const record = Object.fromEntries(
        names.flatMap((name) => (name in row ? [[name, row[name]]] : [])),
      );
      if (row.localPath) {
        record.jpeg = createHash("sha1")
          .update(await readPhoto(ctx, row.localPath))
          .digest("hex");
      }
      contents[kind].push(record);
    }
  }
  return contents;
}

/** Every row of every table, and the names of the files. */
export const everythingOn = async (ctx) => ({
  files: await ctx.files.list(),
  tables: await ctx.db.read(async ({ query }) => {
    const tables = {};
    for (const [name] of await query("select name from sqlite_master where type = 'table'", [])) {
      tables[name] = await query(`select * from ${name}`, []);
    }
    return tables;
  }),
});
