import { DATABASES, runSql } from "./helpers/databases";
import {
  createTracker,
  edited,
  follower,
  join,
  newPhoto,
  newRecord,
  newRecords,
  noise,
  outcomeOf,
  pause,
  signUp,
} from "./helpers/people";
import { onEveryRelay, realRelay } from "./helpers/relays";

/** Makes a change while a pull is held. Returns its page, and that of a later pull from the same place. */
async function pagesAround(person, change, options = {}) {
  const device = follower(person);
  await device.pullAll();
  const input = { since: [...device.marks.values()], ...options };
  const waiting = person.relay.pull({ ...input, wait: 25 });
  const [woken] = await Promise.all([waiting, pause(100).then(change)]);
  return { woken, later: await person.relay.pull(input) };
}

onEveryRelay((at) => {
  let owner;
  beforeAll(async () => {
    owner = await signUp(at);
  });

  const mixed = [{}, { kind: "newer" }, { deleted: true }];
  const large = Array(4).fill({ ciphertext: noise(600_000) });
  test.each([
    ["known kinds", mixed, {}, 2],
    ["any kind", mixed, { anyKind: true }, 2],
    ["fewer records than were pushed", mixed, { limit: 1 }, 1],
    ["base64 with spare bits", [{ ciphertext: "AB==" }], {}, 1],
    ["more bytes than a page holds", large, {}, 3],
  ])("a woken pull of %s gets the page that a later one does", async (_, kinds, options, count) => {
    const tracker = await createTracker(owner);
    await owner.relay.push({ records: newRecords(tracker, 2) });
    const records = kinds.map((changes) => newRecord(tracker, changes));
    const { woken, later } = await pagesAround(owner, () => owner.relay.push({ records }), options);
    expect(woken).toEqual(later);
    expect(woken.records).toHaveLength(count);
  });

  test("so does one that a member's edit wakes", async () => {
    const [tracker, member] = [await createTracker(owner), await signUp(at)];
    await join(tracker, member);
    const record = newRecord(tracker);
    await owner.relay.push({ records: [record] });
    const edit = () => member.relay.push({ records: [edited(record)] });
    const { woken, later } = await pagesAround(owner, edit);
    expect(woken).toEqual(later);
    expect(woken.records).toHaveLength(1);
  });

  test("so does one that has slept through a write", async () => {
    const tracker = await createTracker(owner);
    const { photo } = await newPhoto(tracker);
    const { woken, later } = await pagesAround(owner, async () => {
      await owner.relay.putBlob({ ...photo, bytes: new Uint8Array(8) });
      await owner.relay.push({ records: [newRecord(tracker)] });
    });
    expect(woken).toEqual(later);
  });
});

(DATABASES.PostgreSQL ? describe : describe.skip)("when another process's notice is lost", () => {
  let at, tracker, member;
  beforeEach(async () => {
    at = await realRelay(DATABASES.PostgreSQL);
    [tracker, member] = [await createTracker(await signUp(at)), await signUp(at)];
    await join(tracker, member);
  });
  afterEach(() => at.close());

  const run = (statement) => runSql(at.environment.DATABASE_URL, statement);
  const write = (to) => to.owner.relay.push({ records: [newRecord(to)] });

  test("a signed-out device that was waiting gets no record", async () => {
    const change = () =>
      run(`delete from devices where "userId" = '${member.userId}'`).then(() => write(tracker));
    expect(await outcomeOf(pagesAround(member, change))).toBe("unknown_token");
  });

  test("nor does a revoked member", async () => {
    const own = await createTracker(member);
    const device = follower(member);
    await device.pull();
    const waiting = outcomeOf(device.pull({ wait: 25 }));
    await pause(100);
    const before = device.marks.get(tracker.trackerId);
    await run("update members set status = 'removed' where role = 'editor'");
    await write(tracker);
    await write(own);
    await waiting;
    expect(device.marks.get(tracker.trackerId)).toEqual(before);
    expect(await outcomeOf(device.pull({ wait: 25 }))).toBe("no_access");
  });
});
