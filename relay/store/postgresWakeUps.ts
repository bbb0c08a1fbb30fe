import { randomUUID } from "node:crypto";
import pg from "pg";
import type { WakeListener } from "./store";

const CHANNEL = "relay_wake";
const NOTIFY = { name: "notify", text: "select pg_notify($1, $2)" };
/** A notification holds under 8,000 bytes. */
const USERS_PER_NOTICE = 150;
const RECONNECT_MS = 1000;

/** Keeps one connection listening, and wakes everyone after each gap in it. */
async function listen(
  config: pg.ClientConfig,
  onNotice: (text: string) => void,
  onGap: () => void,
) {
  let client: pg.Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connect() {
    client = new pg.Client(config);
    client.on("notification", ({ payload = "" }) => onNotice(payload));
    // An error is followed by `end`, which reconnects.
    client.on("error", () => undefined);
    client.once("end", () => {
      if (!isStopped)
        retry = setTimeout(() => connect().then(onGap, () => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function stop() {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  }

  await connect().catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}

/**
 * Passes wake-ups between the processes that share a database. A notice follows its commit: inside
 * the transaction it would take a lock that makes all commits wait for the disk one by one. If a
 * notice is lost, the device finds the change when its wait ends.
 */
export async function shareWakeUps(config: pg.ClientConfig, pool: pg.Pool, onWake: WakeListener) {
  const processId = randomUUID();
  const onNotice = (text: string) => {
    const [sender, ...userIds] = text.split(",");
    if (sender !== processId) onWake(userIds);
  };
  const stopListening = await listen(config, onNotice, () => onWake(null));

  const untold = new Set<string>();
  let sending = Promise.resolve();

  async function sendUntold() {
    const userIds = [...untold];
    untold.clear();
    while (userIds.length > 0) {
      const notice = [processId, ...userIds.splice(0, USERS_PER_NOTICE)].join();
      await pool.query({ ...NOTIFY, values: [CHANNEL, notice] }).catch(() => undefined);
    }
  }

  return {
    announce(userIds: string[]) {
      for (const userId of userIds) untold.add(userId);
      sending = sending.then(sendUntold);
    },
    stop: () => sending.then(stopListening),
  };
}
