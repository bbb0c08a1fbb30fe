import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createServer, type IncomingMessage, request } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { buffer } from "node:stream/consumers";
import { brotliDecompressSync, unzipSync } from "node:zlib";
import { startRelay } from "@/relay/start";

function inflated({ headers }: IncomingMessage, body: Buffer): Buffer {
  const encoding = headers["content-encoding"];
  if (!encoding || body.length === 0) return body;
  return encoding === "br" ? brotliDecompressSync(body) : unzipSync(body);
}

/**
 * The real relay in this process, behind a proxy that keeps all that devices send it and all its
 * answers but the app's own files. A test can move its clock and read what it holds.
 */
export async function startWatchedRelay(settings: Record<string, string> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "relay-"));
  const log: string[] = [];
  const traffic: Buffer[] = [];
  let clockShift = 0;

  const relay = await startRelay(
    { PORT: "0", DATA_DIR: dataDir, WEB_DIR: resolve("dist/web"), LOG_LEVEL: "debug", ...settings },
    { now: () => Date.now() + clockShift, log: { write: (line: string) => void log.push(line) } },
  );
  const { port } = new URL(relay.url);
  const keep = (message: IncomingMessage, body: Buffer) =>
    traffic.push(Buffer.from(`${message.url} ${message.rawHeaders}`), inflated(message, body));

  const proxy = createServer(async (asked, reply) => {
    try {
      const { method, url: path, headers } = asked;
      const isAppFile = method === "GET" && !headers.authorization;
      const sent = await buffer(asked);
      keep(asked, sent);
      const passed = request({ host: "127.0.0.1", port, method, path, headers }).end(sent);
      reply.on("close", () => reply.writableEnded || passed.destroy());
      const [answer]: IncomingMessage[] = await once(passed, "response");
      const answered = await buffer(answer);
      if (!isAppFile) keep(answer, answered);
      reply.writeHead(answer.statusCode ?? 502, answer.headers).end(answered);
    } catch {
      reply.destroy();
    }
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  return {
    url: `http://localhost:${(proxy.address() as AddressInfo).port}`,
    dataDir,
    traffic,
    log: () => Buffer.from(log.join("")),
    files: () => readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name))),
    moveClock(ms: number) {
      clockShift += ms;
    },
    async stop() {
      proxy.close().closeAllConnections();
      await relay.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
