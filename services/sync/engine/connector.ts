import type { Context } from "@/services/context";
import type { Connection } from "@/services/sync/engine/connection";
import { SyncError } from "@/services/sync/engine/errors";
import { endSessionFor, endsSession } from "@/services/sync/engine/sessionEnd";

/** Opens a connection when one is first needed, and keeps it until the session or the account changes. */
export class Connector {
  /** Undefined until it has been opened; null when signed out. */
  current: Connection | null | undefined;

  constructor(
    private readonly ctx: Context,
    private readonly hooks: { open(): Promise<Connection | null>; onDrop(): void },
  ) {}

  async open(): Promise<Connection | null> {
    if (this.current === undefined) this.current = await this.hooks.open();
    return this.current;
  }

  drop(): void {
    this.current = undefined;
    this.hooks.onDrop();
  }

  async signedIn(): Promise<Connection> {
    const conn = await this.open();
    if (!conn) throw new SyncError("signedOut");
    return conn;
  }

  /** Signs the device out if the relay ends the session during `work`. */
  async guarded<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    try {
      return await work(await this.signedIn());
    } catch (error) {
      await this.endSessionFor(error);
      throw error;
    }
  }

  async endSessionFor(error: unknown): Promise<void> {
    if (!endsSession(error)) return;
    await endSessionFor(this.ctx, error);
    this.drop();
  }
}
