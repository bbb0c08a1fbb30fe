import pg from "pg";
import { hashToken } from "@/protocol/signing";
import { openPostgresStore } from "@/relay/store/postgres";
import { DATABASES } from "./helpers/databases";
import { createTracker, follower, newRecord, pause, signUp } from "./helpers/people";
import { realRelay } from "./helpers/relays";

/** As "select trackers": the verb, and the first table or function. */
const summarize = (text: string) =>
  [/^\w+/.exec(text)[0], /(?:from|into|update) "(\w+)"|pg_\w+/.exec(text)?.findLast(Boolean)]
    .join(" ")
    .trim();

(DATABASES.PostgreSQL ? describe : describe.skip)("on PostgreSQL", () => {
  let at, query;
  beforeAll(async () => {
    at = await realRelay(DATABASES.PostgreSQL);
    query = jest.spyOn(pg.Client.prototype, "query");
  });
  afterAll(() => {
    query.mockRestore();
    return at.close();
  });

  /** The statements since the last call, once there are this many and all are answered. */
  async function statements(least = 0) {
    while (query.mock.calls.length < least) await pause(5);
    await Promise.all(query.mock.results.map((result) => result.value));
    await pause(0);
    const summaries = query.mock.calls.map(([config]) => summarize(config.text ?? config));
    query.mockClear();
    return summaries;
  }

  test("a write and its wake-up take 15 statements and one transaction", async () => {
    const owner = await signUp(at);
    const [tracker] = [await createTracker(owner), await createTracker(owner)];
    const device = follower(owner);
    await device.pull();
    query.mockClear();

    const waiting = device.pull({ wait: 25 });
    expect(await statements(2)).toEqual(["select devices", "select trackers"]);

    const record = newRecord(tracker);
    await owner.relay.push({ records: [record] });
    expect((await waiting).records).toEqual([record]);
    expect(await statements()).toEqual([
      "select devices",
      "begin",
      "select pg_advisory_xact_lock",
      "select members",
      "select trackers",
      "select records",
      "select trackers",
      "insert records",
      "insert pastHeads",
      "update trackers",
      "commit",
      // Each takes a connection of its own, so either can be first.
      ...Array(2).fill(expect.stringMatching(/^select (pg_notify|devices)$/)),
    ]);
  });

  test("tokens that arrive together are looked up in one statement, each for its own device", async () => {
    const people = [await signUp(at), await signUp(at)];
    const store = await openPostgresStore(at.environment.DATABASE_URL, () => {});
    try {
      query.mockClear();
      const tokens = [people[1].token, "unknown", people[0].token];
      const devices = await Promise.all(tokens.map((token) => store.findDevice(hashToken(token))));
      expect(devices.map((device) => device?.userId)).toEqual([
        people[1].userId,
        undefined,
        people[0].userId,
      ]);
      expect(await statements()).toEqual(["select devices"]);
    } finally {
      await store.close();
    }
  });
});
