import pg from "pg";
import { DATABASES } from "./helpers/databases";
import { createTracker, edited, follower, newRecords, signUp } from "./helpers/people";
import { realRelay } from "./helpers/relays";

const BATCHES = 12;
const BATCH = 500;

async function rowsRead(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  const { rows } = await client.query(`
    select seq_tup_read + (select sum(idx_tup_read) from pg_stat_user_indexes where relname = 'records') as count
    from pg_stat_user_tables where relname = 'records'`);
  await client.end();
  return Number(rows[0].count);
}

(DATABASES.PostgreSQL ? test : test.skip)(
  "PostgreSQL reads rows in proportion to a request, with plans that it made on empty tables",
  async () => {
    const at = await realRelay(DATABASES.PostgreSQL);
    try {
      const owner = await signUp(at);
      const tracker = await createTracker(owner);
      const [writer, reader] = [follower(owner), follower(owner)];
      for (let batch = 0; batch < BATCHES; batch++) {
        const records = newRecords(tracker, BATCH);
        await writer.push(records);
        for (const record of records.slice(0, 3)) {
          await writer.push([edited(record)]);
          await reader.pullAll({ limit: 200 });
        }
      }
      // A connection reports its counts as it closes, which a backup waits for.
      await at.backup();
      // A pull reads each record twice: once for its size.
      const readsPerRecord = (await rowsRead(at.environment.DATABASE_URL)) / (BATCHES * BATCH);
      expect(readsPerRecord).toBeGreaterThan(1.9);
      expect(readsPerRecord).toBeLessThan(2.5);
    } finally {
      await at.close();
    }
  },
);
