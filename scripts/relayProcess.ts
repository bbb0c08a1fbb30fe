// The relay as a process of its own, for tests and benchmarks.
import { spawn } from "node:child_process";
import { once } from "node:events";

type Settings = Record<string, string>;

/** `command` is what follows `node`. It takes a free port, and no setting from this process. */
export function runRelay(command: string[], settings: Settings) {
  const child = spawn(process.execPath, command, {
    env: { NODE_ENV: "production", PATH: process.env.PATH, PORT: "0", ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (text) => {
      output += text;
    });
  }
  // A run that fails never reaches its own clean-up.
  const kill = () => child.kill("SIGKILL");
  process.once("exit", kill);
  const ended = once(child, "close").then(([status]) => {
    process.off("exit", kill);
    return { status, output };
  });
  return { child, ended, output: () => output };
}

/** Resolves once it listens. */
export async function spawnRelay(command: string[], settings: Settings) {
  const { child, ended, output } = runRelay(command, settings);
  const origin = await new Promise<string>((started, failed) => {
    child.stdout.on("data", function findOrigin() {
      const [found] = /http:\/\/localhost:\d+/.exec(output()) ?? [];
      if (!found) return;
      child.stdout.off("data", findOrigin);
      started(found);
    });
    void ended.then(() => failed(new Error(`The relay did not start:\n${output()}`)));
  });
  return {
    origin,
    pid: child.pid,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
