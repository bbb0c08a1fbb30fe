import { type ColumnDataType, type Kysely, type Migration, Migrator, sql } from "kysely";
import type { AnyDatabase } from "./sqlQueries";

type Database = Kysely<AnyDatabase>;
type BytesType = "blob" | "bytea";

interface TablePlan {
  key: string[];
  /** A name that ends in `?` may be null. */
  columns: Record<string, ColumnDataType>;
  indexes?: string[][];
}

async function createTable(
  db: Database,
  name: string,
  { key, columns, indexes }: TablePlan,
  keyName = `${name}_key`,
) {
  let table = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns)) {
    table = column.endsWith("?")
      ? table.addColumn(column.slice(0, -1), type)
      : table.addColumn(column, type, (definition) => definition.notNull());
  }
  await table.addPrimaryKeyConstraint(keyName, key as never[]).execute();
  await createIndexes(db, name, indexes);
}

async function createIndexes(db: Database, name: string, indexes: string[][] = []) {
  for (const index of indexes) {
    await db.schema
      .createIndex([name, ...index].join("_"))
      .on(name)
      .columns(index)
      .execute();
  }
}

const firstTables = (bytes: BytesType): Record<string, TablePlan> => ({
  accounts: {
    key: ["userId"],
    columns: { userId: "text", signingKey: "text", contact: "text", createdAt: "bigint" },
  },
  signIns: {
    key: ["tokenHash"],
    columns: { tokenHash: "text", contact: "text", expiresAt: "bigint" },
  },
  devices: {
    key: ["tokenHash"],
    columns: {
      tokenHash: "text",
      userId: "text",
      deviceId: "text",
      certificate: "text",
      sealedName: "text",
      addedAt: "bigint",
      "lastSyncAt?": "bigint",
    },
    indexes: [["userId"]],
  },
  endedTokens: { key: ["tokenHash"], columns: { tokenHash: "text", reason: "text" } },
  links: {
    key: ["code"],
    columns: {
      code: "text",
      userId: "text",
      parcel: "text",
      "fetchedBy?": "text",
      expiresAt: "bigint",
    },
    indexes: [["userId"]],
  },
  trackers: {
    key: ["trackerId"],
    columns: {
      trackerId: "text",
      ownerId: "text",
      ownerKey: "text",
      generation: "integer",
      deleted: "integer",
      revision: "text",
      head: "bigint",
      tag: "text",
      purged: "bigint",
      size: "bigint",
    },
    indexes: [["ownerId"]],
  },
  statements: {
    key: ["trackerId", "generation"],
    columns: { trackerId: "text", generation: "integer", statement: "text" },
  },
  members: {
    key: ["trackerId", "userId"],
    columns: {
      trackerId: "text",
      userId: "text",
      role: "text",
      status: "text",
      "admission?": "text",
      "departure?": "text",
      "keyParcel?": "text",
      grants: "text",
    },
    indexes: [["userId"]],
  },
  invites: {
    key: ["code"],
    columns: {
      code: "text",
      trackerId: "text",
      role: "text",
      invite: "text",
      preview: "text",
      keyParcel: "text",
      usedForSignUp: "integer",
      expiresAt: "bigint",
    },
    indexes: [["trackerId"]],
  },
  pastHeads: {
    key: ["trackerId", "seq"],
    columns: { trackerId: "text", seq: "bigint", tag: "text", expiresAt: "bigint" },
    indexes: [["expiresAt"]],
  },
  records: {
    key: ["key"],
    columns: {
      key: bytes,
      trackerId: "text",
      recordId: "text",
      kind: "text",
      seq: "bigint",
      size: "integer",
      keyGeneration: "integer",
      updatedAt: "text",
      deleted: "integer",
      "expiresAt?": "bigint",
      nonce: "text",
      ciphertext: bytes,
    },
    indexes: [["trackerId", "seq"]],
  },
  blobs: {
    key: ["trackerId", "photoId"],
    columns: { trackerId: "text", photoId: "text", generation: "integer", size: "integer", bytes },
  },
});

/** Copies a table into a new one. Dropping a column would leave its values in PostgreSQL's files. */
async function rebuildTable(db: Database, name: string, plan: TablePlan, values: string) {
  const [table, old] = [sql.table(name), sql.table(`${name}_old`)];
  await sql`alter table ${table} rename to ${old}`.execute(db);
  await createTable(db, name, { ...plan, indexes: [] }, `${name}_primary`);
  await sql`insert into ${table} select ${sql.raw(values)} from ${old}`.execute(db);
  await sql`drop table ${old}`.execute(db);
  await createIndexes(db, name, plan.indexes);
}

const indexTombstones = (db: Database) =>
  db.schema
    .createIndex("records_tombstones")
    .on("records")
    .column("expiresAt")
    .where(sql.ref("expiresAt"), "is not", null)
    .execute();

async function dropContacts(db: Database) {
  const accounts: TablePlan = {
    key: ["userId"],
    columns: { userId: "text", signingKey: "text", isGuest: "integer", createdAt: "bigint" },
  };
  await rebuildTable(db, "accounts", accounts, `"userId", "signingKey", 0, "createdAt"`);
  const signIns: TablePlan = {
    key: ["tokenHash"],
    columns: { tokenHash: "text", expiresAt: "bigint" },
  };
  await rebuildTable(db, "signIns", signIns, `"tokenHash", "expiresAt"`);
}

async function storeRecordsAsBytes(db: Database, bytes: BytesType) {
  const records: TablePlan = {
    key: ["key"],
    columns: {
      key: bytes,
      trackerId: bytes,
      recordId: bytes,
      kind: "text",
      seq: "bigint",
      size: "integer",
      keyGeneration: "integer",
      updatedAt: "text",
      deleted: "integer",
      "expiresAt?": "bigint",
      "writerId?": bytes,
      nonce: bytes,
      ciphertext: bytes,
    },
    indexes: [["trackerId", "seq"]],
  };
  const values = `key, substr(key, 1, 16), substr(key, 17, 16), kind, seq, size, "keyGeneration",
    "updatedAt", deleted, "expiresAt", null, decode(nonce, 'base64'), ciphertext`;
  await rebuildTable(db, "records", records, values);
  await indexTombstones(db);
}

const SECOND_TABLES: Record<string, TablePlan> = {
  deletedBlobs: {
    key: ["trackerId", "photoId"],
    columns: { trackerId: "text", photoId: "text", expiresAt: "bigint" },
    indexes: [["expiresAt"]],
  },
  shares: {
    key: ["trackerId", "userId"],
    columns: { trackerId: "text", userId: "text", ownerId: "text", size: "bigint" },
    indexes: [["ownerId"]],
  },
  erasures: { key: ["trackerId"], columns: { trackerId: "text" } },
};

/** A record's key holds both ids. SQLite then stores neither; PostgreSQL before 18 has to. */
async function generateIdsFromKey(db: Database, bytes: BytesType) {
  const records = db.schema.alterTable("records");
  await db.schema.dropIndex("records_trackerId_seq").execute();
  for (const [name, start] of Object.entries({ trackerId: 1, recordId: 17 })) {
    await records.dropColumn(name).execute();
    await records
      .addColumn(name, bytes, (column) => {
        const generated = column.generatedAlwaysAs(sql`substr(key, ${sql.lit(start)}, 16)`);
        return bytes === "bytea" ? generated.stored() : generated;
      })
      .execute();
  }
  await createIndexes(db, "records", [["trackerId", "seq"]]);
}

/** A migration never changes once it is released; add the next. */
export const migrations = (bytes: BytesType): Record<string, Migration> => ({
  "0001_tables": {
    async up(db: Database) {
      for (const [name, plan] of Object.entries(firstTables(bytes)))
        await createTable(db, name, plan);
      await indexTombstones(db);
    },
  },
  "0002_shares_and_bytes": {
    async up(db: Database) {
      await dropContacts(db);
      await storeRecordsAsBytes(db, bytes);
      for (const [name, plan] of Object.entries(SECOND_TABLES)) await createTable(db, name, plan);
      await db.schema.alterTable("blobs").addColumn("writerId", "text").execute();
      await db.schema.alterTable("endedTokens").addColumn("userId", "text").execute();
      await db.schema.alterTable("endedTokens").addColumn("signOutOrder", "text").execute();
      await createIndexes(db, "endedTokens", [["userId"]]);
    },
  },
  "0003_generated_ids": { up: (db: Database) => generateIdsFromKey(db, bytes) },
});

export async function migrate(db: Database, bytes: BytesType) {
  const provider = { getMigrations: async () => migrations(bytes) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  // Kysely's message when the database has a migration that this version lacks.
  const isNewer = /previously executed migration .* is missing/.test(String(error));
  if (error) throw isNewer ? new Error("a newer version of the relay has changed it") : error;
}
