import { Socket } from "node:net";

/**
 * For pg's `stream` option. It stays corked until the running code has ended, so that queries
 * which are sent together cost one system call and wake the server once.
 */
export class BatchingSocket extends Socket {
  override uncork() {
    process.nextTick(() => super.uncork());
  }
}
