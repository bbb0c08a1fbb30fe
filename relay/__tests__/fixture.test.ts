import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import pg from "pg";
import { verifyAdmission } from "@/protocol/admissions";
import { verifyStatement } from "@/protocol/statements";
import { migrations } from "@/relay/store/migrations";
import { SQLITE_FILE } from "@/relay/store/sqlite";
import saved from "./fixtures/relay-1.json";
import { DATABASES, queryAll } from "./helpers/databases";
import { edited } from "./helpers/people";
import { realRelay } from "./helpers/relays";

// Never remake this fixture: every later version must open it as it is.
function firstFormat() {
  const database = DATABASES.SQLite();
  const { DATA_DIR } = database.environment;
  mkdirSync(DATA_DIR);
  const packed = readFileSync(`${__dirname}/fixtures/relay-1.db.gz`);
  writeFileSync(`${DATA_DIR}/${SQLITE_FILE}`, gunzipSync(packed));
  return database;
}

/** The same rows, in the tables that the first migration makes. */
async function firstFormatInPostgres() {
  const [source, database] = [firstFormat(), await DATABASES.PostgreSQL()];
  const pool = new pg.Pool({ connectionString: database.environment.DATABASE_URL });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: async () => migrations("bytea") };
  await new Migrator({ db, provider }).migrateTo("0001_tables");
  const file = new Sqlite(`${source.environment.DATA_DIR}/${SQLITE_FILE}`);
  for (const { name } of await db.introspection.getTables()) {
    for (const row of file.prepare(`select * from ${name}`).all()) {
      await db.insertInto(name).values(row).execute();
    }
  }
  file.close();
  await Promise.all([db.destroy(), source.drop()]);
  return database;
}

const FIRST_FORMATS = { SQLite: firstFormat, PostgreSQL: firstFormatInPostgres };

test.each(Object.keys(DATABASES))(
  "on %s, the migration drops every contact and keeps every row",
  async (name) => {
    const database = await FIRST_FORMATS[name]();
    const { environment } = database;
    const tables = ["accounts", "signIns", "devices", "members", "statements", "records", "blobs"];
    const read = () =>
      Promise.all(tables.map((table) => queryAll(environment, `select * from "${table}"`)));
    const before = await read();
    const [[{ contact }]] = before;
    const at = await realRelay(
      () => database,
      {},
      () => saved.now,
    );
    try {
      const after = await read();
      expect(after.map((rows) => rows.length)).toEqual(before.map((rows) => rows.length));
      expect(JSON.stringify(after)).not.toContain(contact);
      for (const ending of environment.DATA_DIR ? ["", "-wal"] : []) {
        expect(
          readFileSync(`${environment.DATA_DIR}/${SQLITE_FILE}${ending}`).includes(contact),
        ).toBe(false);
      }
    } finally {
      await at.close();
    }
  },
);

test.each(Object.keys(DATABASES))(
  "on %s, the first format opens, with its tokens, cursors and signatures",
  async (name) => {
    const { token, cursor, unseen, ownerKey, photoId, code } = saved;
    const { trackerId } = cursor;
    const at = await realRelay(FIRST_FORMATS[name], {}, () => saved.now);
    const relay = at.connect(at.origin, token);
    try {
      expect(await relay.pull({ since: [cursor] })).toMatchObject({ resets: [], records: unseen });
      const { statements, members } = await relay.getTracker({ trackerId });
      const [previous, newest] = statements;
      expect(verifyStatement(newest, { trackerId, ownerKey, previous }).generation).toBe(2);
      const { admission, userId } = members.find((member) => member.role === "editor");
      expect(verifyAdmission(admission, trackerId).userId).toBe(userId);
      expect([...(await relay.getBlob({ trackerId, photoId })).bytes]).toEqual([1, 2, 3]);
      expect((await relay.previewInvite({ code })).expiresAt).toBe("2027-01-03T00:00:00.000Z");
      const { refused } = await relay.push({
        records: unseen.map((one) => edited(one, { replaces: null })),
      });
      expect(refused.map(({ current }) => current)).toEqual(unseen);
    } finally {
      await at.close();
    }
  },
);
