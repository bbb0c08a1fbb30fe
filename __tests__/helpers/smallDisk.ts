// A real file system that can fill up, mounted without privileges in a namespace of its own.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";

const NAMESPACE = ["--user", "--map-root-user", "--mount"];
const mount = (folder) => ["mount", "-t", "tmpfs", "-o", "size=32m", "small", folder];

/** False outside Linux, and where the system forbids user namespaces. */
export const hasSmallDisk = spawnSync("unshare", [...NAMESPACE, ...mount(tmpdir())]).status === 0;

export async function smallDisk() {
  const folder = mkdtempSync(`${tmpdir()}/small-`);
  const script = '"$@" && echo mounted && exec cat';
  const holder = spawn("unshare", [...NAMESPACE, "sh", "-c", script, "sh", ...mount(folder)]);
  await once(holder.stdout, "data");
  const fromOutside = `/proc/${holder.pid}/root${folder}`;
  const enter = ["-t", String(holder.pid), "--user", "--mount", "--preserve-credentials", "--wd"];
  return {
    /** As the programs of `run` see it. */
    folder,
    /** Starts Node beside the disk, with its output in the disk's file `log`. */
    run: (args, env) =>
      spawn(
        "nsenter",
        [...enter, "sh", "-c", `exec "$@" >>${folder}/log`, "sh", process.execPath, ...args],
        { env: { PATH: process.env.PATH, ...env }, stdio: ["ignore", "ignore", "inherit"] },
      ),
    log: () => readFileSync(`${fromOutside}/log`, { encoding: "utf8", flag: "a+" }),
    fill: () =>
      expect(() => appendFileSync(`${fromOutside}/ballast`, Buffer.alloc(40e6))).toThrow("ENOSPC"),
    makeRoom: () => writeFileSync(`${fromOutside}/ballast`, ""),
    remove() {
      holder.kill();
      rmSync(folder, { recursive: true });
    },
  };
}
