import { SyncError } from "@/services/sync/errors";

// Loopback, the private ranges and .local: places that a request reaches without the internet.
const NEARBY =
  /^(localhost|.+\.(localhost|local)|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function parse(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new SyncError("badAddress");
  }
}

/** The origin of a relay, from its address as someone types or pastes it. HTTPS unless it says otherwise. */
export function readRelayAddress(typed: string): string {
  const text = typed.trim();
  if (/\s/.test(text)) throw new SyncError("badAddress");
  const { protocol, hostname, host, username } = parse(
    text.includes("://") ? text : `https://${text}`,
  );
  if (!["https:", "http:"].includes(protocol) || !hostname || username)
    throw new SyncError("badAddress");
  if (protocol === "http:" && !NEARBY.test(hostname)) throw new SyncError("insecureAddress");
  return `${protocol}//${host}`;
}
