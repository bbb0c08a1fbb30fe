import { addressFault } from "@/services/account/addressFault";
import { SyncError } from "@/services/sync";

const LOOPBACK = /^((.+\.)?localhost|\[::1\]|127(\.\d+){3})$/;
const LOCAL_NETWORK = /^(.+\.local|10(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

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
  const origin = `${protocol}//${host}`;
  const isPlain = protocol === "http:";
  const isLoopback = LOOPBACK.test(hostname);
  if (isPlain && !isLoopback && !LOCAL_NETWORK.test(hostname))
    throw new SyncError("insecureAddress");
  const fault = addressFault({ origin, hostname, isPlain, isLoopback });
  if (fault) throw new SyncError(fault);
  return origin;
}

/** Whether an address means the device that it is used on, whichever that is. */
export function isLocalhost(address: string): boolean {
  try {
    return LOOPBACK.test(parse(address).hostname);
  } catch {
    return false;
  }
}

/**
 * The relay that a scanned code is for. `localhost` in a code meant the computer that made it, so a
 * device that knows its relay by another address keeps that one.
 */
export function relayOfCode(named: string, current: string | undefined): string {
  if (!isLocalhost(named) || (current && isLocalhost(current))) return readRelayAddress(named);
  if (!current) throw new SyncError("localhostCode");
  return current;
}
