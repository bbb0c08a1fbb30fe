// Any code that finds this device behind the relay requests a pull. Until the loop has made one,
// nothing is sent, and a pull does not wait for news. A new connection starts with a request.
import { type Connection, connectionState } from "@/services/sync/engine/connection";

const stateOf = connectionState(() => ({ isRequested: true }));

export const isPullRequested = (conn: Connection): boolean => stateOf(conn).isRequested;

export function requestPull(conn: Connection): void {
  stateOf(conn).isRequested = true;
}

/** Only for the loop and its jobs. */
export function clearPullRequest(conn: Connection): void {
  stateOf(conn).isRequested = false;
}
