import { Database } from "@/db/database";
import { migrate } from "@/db/migrate";
import { StorageError } from "@/db/storageError";
import { relayClientFrom } from "@/protocol/client";
import { memoryStore } from "@/scripts/nodeContext";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { openContext } from "@/services/context";
import { runHousekeeping } from "@/services/housekeeping";
import { SyncEngine } from "@/services/sync/engine/engine";

export class Crash extends StorageError {
  constructor() {
    super("failed", "crashed");
  }
}

/** Kept from run to run, since migrating and preparing statements cost more than a run's queries. */
const drivers = new Map();

async function emptyDatabase(name) {
  const driver = drivers.get(name) ?? openNodeDriver();
  drivers.set(name, driver);
  await driver.exec("rollback").catch(() => {});
  await migrate(driver);
  for (const [table] of await driver.query(
    "select name from sqlite_master where type = 'table'",
    [],
  )) {
    await driver.query(`delete from ${table}`, []);
  }
  return driver;
}

/** One launch's view of the storage. Once the launch has ended, nothing gets through. */
function storageFor({ driver, secrets, files }, launch, isWatched) {
  const guarded =
    (work, isDurable = () => false) =>
    async (...input) => {
      if (isDurable(...input) && --launch.writesLeft === 0) launch.end();
      if (launch.hasEnded) throw new Crash();
      return work(...input);
    };
  const durable = (work) => guarded(work, () => true);
  // The counts on the status screen steer nothing, and would take a fifth of a run's time.
  const query = (sql, params) =>
    sql.startsWith("with me(") && !isWatched() ? [] : driver.query(sql, params);
  return {
    driver: { exec: guarded(driver.exec), query: guarded(query, (sql) => sql === "commit") },
    secrets: {
      get: guarded(secrets.get),
      set: durable(secrets.set),
      delete: durable(secrets.delete),
    },
    files: {
      read: guarded(files.read),
      list: guarded(files.list),
      write: durable(files.write),
      delete: durable(files.delete),
    },
  };
}

/** A phone that runs the app's real sync loop, on the simulation's clock and network. */
export async function createDevice({ dice, clock, relay, network }, person, name) {
  const storage = {
    driver: await emptyDatabase(name),
    secrets: memoryStore(),
    files: memoryStore(),
  };
  const now = () => clock.now() + device.clockError;
  const inspector = new Database(storage.driver, { now });
  const timers = new Set();
  let launch;

  function setTimer(action, delay) {
    const timer = { action, due: clock.now() + delay, launch };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  const connectDuring = (own) => (origin, token) => {
    const client = relay.connect(origin, token);
    return relayClientFrom(origin, (call, input, signal) => {
      const line = new AbortController();
      const cut = () => line.abort();
      if (own.hasEnded || !device.isOnline || signal?.aborted) cut();
      signal?.addEventListener("abort", cut);
      own.cuts.add(cut);
      const ask = () => client[call](input, call === "pull" ? line.signal : undefined);
      return network.carry({ device, name: call, input }, ask, line.signal).finally(() => {
        signal?.removeEventListener("abort", cut);
        own.cuts.delete(cut);
      });
    });
  };

  const device = {
    name,
    person,
    clockError: 0,
    isOnline: true,
    /** Someone is looking at the sync status. */
    isWatched: false,
    /** Looks into the device whether or not the app is running. */
    read: (work) => inspector.read(work),
    secrets: storage.secrets,
    files: storage.files,
    get hasCrashed() {
      return launch.hasEnded;
    },
    /** The app dies just before that many more durable writes are done. */
    crashAfter(writes) {
      launch.writesLeft = writes;
    },
    stop: () => launch.end(),
    cutConnections() {
      for (const cut of [...launch.cuts]) cut();
    },
    setOnline(isOnline) {
      device.isOnline = isOnline;
      if (!isOnline) device.cutConnections();
      device.engine.setOnline(isOnline);
    },
    fireDueTimers() {
      for (const timer of [...timers].filter(({ due }) => due <= clock.now())) {
        if (timers.delete(timer) && !timer.launch.hasEnded) timer.action();
      }
    },
    async launch() {
      launch?.end();
      const own = { hasEnded: false, writesLeft: Infinity, cuts: new Set() };
      own.end = () => {
        if (own.hasEnded) return;
        own.hasEnded = true;
        storage.driver.exec("rollback").catch(() => {});
        for (const cut of [...own.cuts]) cut();
      };
      launch = own;
      device.ctx = await openContext({
        ...storageFor(storage, own, () => device.isWatched),
        now,
        newId: dice.uuid,
      });
      device.ctx.db.subscribe((changes) => {
        device.hasChangedTrackers ||= changes.some(({ table }) => table === "trackers");
      });
      await runHousekeeping(device.ctx);
      const connect = connectDuring(own);
      device.engine = new SyncEngine(device.ctx, {
        connect,
        deviceName: name,
        setTimer,
        pace() {},
      });
      device.engine.setOnline(device.isOnline);
      await device.engine.start();
    },
  };
  await device.launch();
  return device;
}
