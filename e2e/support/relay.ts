import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { spawnRelay } from "@/scripts/relayProcess";

/** The built relay and app. Rates are unlimited, since all profiles share an address. */
export async function startRelay(env: Record<string, string> = {}, checkout = ".") {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), "relay-"));
  const settings = { RATE_LIMIT: "0", DATA_DIR: dataDir, ...env };
  const relay = await spawnRelay([join(checkout, "dist/relay.mjs")], settings);
  return {
    url: relay.origin,
    dataDir,
    async stop() {
      await relay.stop("SIGKILL");
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
