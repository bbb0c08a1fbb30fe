// A relay as docs/hosting.md sets it up: on PostgreSQL, with a sign-up code, behind nginx.
import { execFileSync, spawn } from "node:child_process";
import { createHash, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { type AddressInfo, connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import { DATABASES } from "@/relay/__tests__/helpers/databases";
import { spawnRelay } from "@/scripts/relayProcess";

const HOST = "relay.test";

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Returns the hash by which Chromium is told to trust this one certificate. */
function makeCertificate(folder: string) {
  const options = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout privkey.pem -out fullchain.pem
    -subj /CN=${HOST} -addext subjectAltName=DNS:${HOST}`;
  execFileSync("openssl", options.split(/\s+/), { cwd: folder, stdio: "pipe" });
  const { publicKey } = new X509Certificate(readFileSync(join(folder, "fullchain.pem")));
  return createHash("sha256")
    .update(publicKey.export({ type: "spki", format: "der" }))
    .digest("base64");
}

/** The page's own server block, with only its addresses and paths changed. */
function nginxConfig(folder: string, port: number, relayPort: string) {
  const [, block] = /```nginx\n(.*?)```/s.exec(readFileSync("docs/hosting.md", "utf8")) ?? [];
  if (!block) throw new Error("docs/hosting.md has no nginx block");
  const server = block
    .replace("listen 443", `listen 127.0.0.1:${port}`)
    .replace("relay.example.org", HOST)
    .replaceAll("/etc/ssl/relay", folder)
    .replace("127.0.0.1:8080", `127.0.0.1:${relayPort}`);
  const scratch = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${folder}/${name};`,
  );
  return `daemon off; master_process off; pid ${folder}/pid; events {}
    http { access_log off; ${scratch.join(" ")} ${server} }`;
}

async function startNginx(folder: string, port: number, relayPort: string) {
  writeFileSync(join(folder, "nginx.conf"), nginxConfig(folder, port, relayPort));
  const nginx = spawn("nginx", ["-p", folder, "-c", "nginx.conf", "-e", "stderr"], {
    env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: "inherit",
  });
  await once(nginx, "spawn");
  return nginx;
}

export async function withHostedRelay(
  signUpCode: string,
  use: (hosted: { url: string; browserArgs: string[] }) => Promise<void>,
) {
  const cleanUps: (() => unknown)[] = [];
  try {
    const folder = mkdtempSync(join(tmpdir(), "proxy-"));
    cleanUps.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
    const database = await DATABASES.PostgreSQL();
    cleanUps.push(database.drop);

    const port = await freePort();
    const url = `https://${HOST}:${port}`;
    const settings = { PUBLIC_URL: url, SIGNUP_CODE: signUpCode, TRUST_PROXY: "1" };
    const relay = await spawnRelay(["dist/relay.mjs"], { ...settings, ...database.environment });
    cleanUps.push(() => relay.stop("SIGKILL"));

    const keyHash = makeCertificate(folder);
    const nginx = await startNginx(folder, port, new URL(relay.origin).port);
    cleanUps.push(() => nginx.kill("SIGKILL"));
    await expect(() => once(connect(port, "127.0.0.1").end(), "connect")).toPass({
      timeout: 20_000,
    });

    const browserArgs = [
      `--host-resolver-rules=MAP ${HOST} 127.0.0.1`,
      `--ignore-certificate-errors-spki-list=${keyHash}`,
      "--no-proxy-server",
    ];
    await use({ url, browserArgs });
  } finally {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  }
}
