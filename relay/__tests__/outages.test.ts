import { once } from "node:events";
import net from "node:net";
import pg from "pg";
import { hasSmallDisk, smallDisk } from "@/__tests__/helpers/smallDisk";
import { connectRelay } from "@/services/relay/httpClient";
import { DATABASES, runSql } from "./helpers/databases";
import {
  createTracker,
  follower,
  newCode,
  newRecords,
  outcomeOf,
  pause,
  signUp,
} from "./helpers/people";
import { COMMAND } from "./helpers/process";
import { realRelay } from "./helpers/relays";

const undo = [];
afterEach(async () => {
  for (const step of undo.splice(0).reverse()) await step();
});

/** Someone with one record on the relay, and more to send. */
async function writerAt(address) {
  const owner = await signUp(address);
  const [kept, ...waiting] = newRecords(await createTracker(owner), 200);
  await owner.relay.push({ records: [kept] });
  return {
    kept,
    send: () => outcomeOf(owner.relay.push({ records: waiting })),
    pull: () => follower(owner).pullAll(),
  };
}

(hasSmallDisk ? test : test.skip)(
  "with its database and its log on a full disk, it names that, reads on, and writes once there is room",
  async () => {
    const disk = await smallDisk();
    undo.push(disk.remove);
    const relay = disk.run(COMMAND, { PORT: "0", DATA_DIR: `${disk.folder}/data` });
    undo.push(() => relay.kill("SIGKILL"));
    const findOrigin = () => /http:\/\/localhost:\d+/.exec(disk.log())?.[0];
    while (!findOrigin() && relay.exitCode === null) await pause(50);
    const writer = await writerAt({ origin: findOrigin(), connect: connectRelay });

    disk.fill();
    // Enough lines to use up the log's last block.
    for (let round = 0; round < 30; round++) expect(await writer.send()).toBe("disk_full");
    expect(disk.log()).toContain("SQLITE_FULL");
    expect(await writer.pull()).toEqual([writer.kept]);

    disk.makeRoom();
    expect(await writer.send()).toBe("ok");
    expect(await writer.pull()).toHaveLength(200);
  },
);

(DATABASES.PostgreSQL ? describe : describe.skip)("on PostgreSQL", () => {
  test("a table that cannot grow is named a full disk, and reading goes on", async () => {
    const at = await realRelay(DATABASES.PostgreSQL);
    undo.push(at.close);
    const run = (...statements) => runSql(at.environment.DATABASE_URL, ...statements);
    const writer = await writerAt(at);
    await run(
      "create function fail() returns trigger language plpgsql as 'begin raise disk_full; end'",
      "create trigger no_room before insert on records execute function fail()",
    );
    expect(await writer.send()).toBe("disk_full");
    expect(await writer.pull()).toEqual([writer.kept]);
    await run("drop trigger no_room on records");
    expect(await writer.send()).toBe("ok");
  });

  test("with every pooled connection taken it is busy, not down", async () => {
    const at = await realRelay(DATABASES.PostgreSQL);
    undo.push(at.close);
    const { relay } = await signUp(at);
    const blocker = new pg.Client(at.environment.DATABASE_URL);
    await blocker.connect();
    await blocker.query("begin; lock table invites");
    const preview = () => relay.previewInvite({ code: newCode() }).catch((error) => error);
    const calls = Array.from({ length: 7 }, preview);
    const first = await Promise.race(calls).finally(() => blocker.end());
    expect(first).toMatchObject({ status: 503, code: "busy" });
    expect((await Promise.all(calls)).filter((answer) => answer.code === "gone")).toHaveLength(6);
  }, 30_000);

  test("options in the address apply, and leave commits durable", async () => {
    const database = await DATABASES.PostgreSQL();
    const url = database.environment.DATABASE_URL;
    const options = encodeURIComponent("-c lock_timeout=7s -c synchronous_commit=off");
    const at = await realRelay(() => database, { DATABASE_URL: `${url}?options=${options}` });
    undo.push(at.close);
    const settings = ["lock_timeout", "synchronous_commit", "jit"].map(
      (name) => `current_setting('${name}')`,
    );
    await runSql(url, `alter table accounts add settings text default concat_ws(' ', ${settings})`);
    await signUp(at);
    expect(await runSql(url, "select settings from accounts")).toEqual([{ settings: "7s on off" }]);
  });

  // PostgreSQL shuts down when its own log has no room.
  test("a server that goes away is named, and the relay carries on when it is back", async () => {
    const database = await DATABASES.PostgreSQL();
    const url = new URL(database.environment.DATABASE_URL);
    const server = { host: url.hostname, port: Number(url.port || 5432) };
    const sockets = [];
    const line = net.createServer((near) => {
      const far = net.connect(server);
      for (const socket of [near, far]) sockets.push(socket.on("error", () => undefined));
      near.pipe(far).pipe(near);
    });
    await once(line.listen(0, "127.0.0.1"), "listening");
    undo.push(() => line.close());
    const { port } = line.address();
    url.host = `127.0.0.1:${port}`;
    const at = await realRelay(() => ({ ...database, environment: { DATABASE_URL: url.href } }));
    undo.push(at.close);
    const writer = await writerAt(at);

    line.close();
    for (const socket of sockets) socket.destroy();
    expect([await writer.send(), await writer.send()]).toEqual(Array(2).fill("database_down"));
    expect((await fetch(`${at.url()}/health`)).status).toBe(503);

    await once(line.listen(port, "127.0.0.1"), "listening");
    expect(await writer.send()).toBe("ok");
    expect(await writer.pull()).toHaveLength(200);
  });
});
