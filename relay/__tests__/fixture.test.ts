import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { verifyAdmission } from "@/protocol/admissions";
import { verifyStatement } from "@/protocol/statements";
import { SQLITE_FILE } from "@/relay/store/sqlite";
import saved from "./fixtures/relay-1.json";
import { DATABASES } from "./helpers/databases";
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

test("a database of the first format opens, with its tokens, cursors and signatures", async () => {
  const { token, cursor, unseen, ownerKey, photoId, code } = saved;
  const { trackerId } = cursor;
  const at = await realRelay(firstFormat, {}, () => saved.now);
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
});
