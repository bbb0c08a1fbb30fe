import { createStandIn } from "@/dev/relay/standIn";
import { startRelay } from "@/relay/start";
import { connectRelay } from "@/services/relay/httpClient";
import { DATABASES } from "./databases";

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

function standIn(environment, now) {
  const { SIGNUP_CODE = null, QUOTA_MB = 5000 } = environment;
  const policy = { signUpCode: SIGNUP_CODE, quotaBytes: QUOTA_MB * 1_000_000 };
  const relay = createStandIn({ now, ...policy });
  let saved = null;
  return {
    origin: "https://relay.test",
    connect: relay.connect,
    backup: async () => {
      saved = await relay.backup();
    },
    restore: () => relay.restore(saved),
    cleanUp: relay.cleanUp,
    close: relay.close,
  };
}

/** The real server over real HTTP. Its clients follow it to each new port. */
export async function realRelay(newDatabase, environment = {}, now = Date.now) {
  const database = await newDatabase();
  const lines = [];
  const settings = { PORT: "0", RATE_LIMIT: "0", ...database.environment, ...environment };
  const start = () => startRelay(settings, { now, log: { write: (line) => lines.push(line) } });
  let relay = await start();
  const whileStopped = async (work = async () => {}) => {
    await relay.close();
    await work();
    relay = await start();
  };
  return {
    origin: relay.url,
    url: () => relay.url,
    environment: database.environment,
    lines,
    connect: (origin, token) =>
      new Proxy(
        {},
        { get: (_, name) => (name === "origin" ? origin : connectRelay(relay.url, token)[name]) },
      ),
    backup: () => whileStopped(database.backup),
    restore: () => whileStopped(database.restore),
    // A relay cleans up as it starts, and finishes that before it stops.
    cleanUp: () => whileStopped().then(() => whileStopped()),
    close: () => relay.close().then(database.drop),
  };
}

/** Runs the same tests against the stand-in and against each database. */
export function onEveryRelay(tests, environment = {}) {
  const real = Object.entries(DATABASES).map(([name, database]) => [
    name,
    (settings, now) => realRelay(database, settings, now),
  ]);
  describe.each([["the stand-in", standIn], ...real])("on %s", (_, start) => {
    let time = Date.parse("2027-01-01T00:00:00Z");
    const relay = {
      advance(milliseconds) {
        time += milliseconds;
      },
    };
    beforeAll(async () => Object.assign(relay, await start(environment, () => time)));
    afterAll(() => relay.close());
    tests(relay);
  });
}
