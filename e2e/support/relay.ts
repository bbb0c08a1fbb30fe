import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The built relay and app, on a free port. Rates are unlimited, since all profiles share an address. */
export async function startRelay(env: Record<string, string> = {}) {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), "relay-"));
  const relay = spawn(process.execPath, ["dist/relay.mjs"], {
    env: {
      NODE_ENV: "production",
      PATH: process.env.PATH,
      PORT: "0",
      RATE_LIMIT: "0",
      DATA_DIR: dataDir,
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  // A test that fails never reaches `stop`.
  const kill = () => relay.kill("SIGKILL");
  process.once("exit", kill);
  const exited = once(relay, "exit").finally(() => process.off("exit", kill));
  const url = await new Promise<string>((started, failed) => {
    relay.stdout.on("data", (line) => {
      const address = String(line).match(/http:\/\/localhost:\d+/);
      if (address) started(address[0]);
    });
    exited.then(() => failed(new Error("The relay did not start. Has `npm run build` run?")));
  });
  return {
    url,
    dataDir,
    async stop() {
      kill();
      await exited;
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
