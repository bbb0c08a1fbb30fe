import { spawn } from "node:child_process";
import { once } from "node:events";
import { connectRelay } from "@/services/relay/httpClient";

/** Runs the real command, with a capped heap. */
export function runCli(environment, ...args) {
  const node = ["--max-old-space-size=256", "--import", "tsx", "relay/cli.ts"];
  const child = spawn(process.execPath, [...node, ...args], {
    env: { PATH: process.env.PATH, PORT: "0", ...environment },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (text) => {
      output += text;
    });
  }
  const ended = once(child, "close").then(([status]) => ({ status, output }));
  return { child, ended, output: () => output };
}

export async function spawnRelay(environment) {
  const { child, ended, output } = runCli(environment);
  const origin = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const [url] = /http:\/\/localhost:\d+/.exec(output()) ?? [];
      if (url) resolve(url);
    });
    ended.then(() => reject(new Error(output())));
  });
  return {
    origin,
    connect: connectRelay,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
