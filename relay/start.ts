import { randomBytes } from "node:crypto";
import type { AddressInfo } from "node:net";
import { describeFault } from "./http/errors";
import { createServer, type LogStream } from "./http/server";
import type { Facilities } from "./rules/call";
import { cleanUp } from "./rules/erasure";
import { createWaiters } from "./rules/waiters";
import { policyOf, readSettings } from "./settings";
import { openPostgresStore } from "./store/postgres";
import { openSqliteStore } from "./store/sqlite";

const CLEAN_UP_EVERY_MS = 60_000;
const DRAIN_MS = 10_000;
const IDLE_SWEEP_MS = 50;
/** Node's default of 511 resets connections when many devices arrive together. */
const WAITING_CONNECTIONS = 4096;

interface RunningRelay {
  url: string;
  /** Answers the waiting devices, lets requests finish, and closes the database. */
  close(): Promise<void>;
}

/** Starts a relay in this process. `environment` holds the settings that `--help` lists. */
export async function startRelay(
  environment: Record<string, string | undefined>,
  { now = Date.now, log }: { now?: () => number; log?: LogStream } = {},
): Promise<RunningRelay> {
  const settings = readSettings(environment);
  const waiters = createWaiters();
  const store = settings.DATABASE_URL
    ? await openPostgresStore(settings.DATABASE_URL, waiters.wake)
    : await openSqliteStore(settings.DATA_DIR, waiters.wake);
  const facilities: Facilities = {
    store,
    waiters,
    now,
    randomHex: (bytes) => randomBytes(bytes).toString("hex"),
    policy: policyOf(settings),
  };

  const app = await createServer(facilities, settings, log);
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT, backlog: WAITING_CONNECTIONS });
  } catch (error) {
    await store.close();
    throw error;
  }

  let cleaning = Promise.resolve();
  const clean = () => {
    cleaning = cleaning
      .then(() => cleanUp(store, now()))
      .catch((error) => app.log.error({ fault: describeFault(error) }, "Clean-up failed"));
  };
  clean();
  const cleaner = setInterval(clean, CLEAN_UP_EVERY_MS);

  const { address, port } = app.server.address() as AddressInfo;
  const isLocal = ["127.0.0.1", "0.0.0.0", "::"].includes(address);
  const host = address.includes(":") ? `[${address}]` : address;
  return {
    url: `http://${isLocal ? "localhost" : host}:${port}`,
    async close() {
      clearInterval(cleaner);
      waiters.close();
      // A connection that falls idle after `close` would otherwise be kept alive.
      const sweeper = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
      await app.close();
      clearInterval(sweeper);
      clearTimeout(deadline);
      await cleaning;
      await store.close();
    },
  };
}
