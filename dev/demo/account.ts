import { type DemoSettings, seedDemo } from "@/dev/demo/seed";
import { openNodeContext } from "@/scripts/nodeContext";
import { recoveryWords } from "@/services/account/recovery";
import { beginSignIn, createAccount, signOut } from "@/services/account/signIn";
import { connectRelay } from "@/services/relay/httpClient";
import { SyncEngine } from "@/services/sync";

/** Makes an account on a relay as any device would, fills it, and returns its recovery key. */
export async function createDemoAccount(
  relayUrl: string,
  settings: DemoSettings,
  now = Date.now,
): Promise<string> {
  const ctx = await openNodeContext({ now });
  const engine = new SyncEngine(ctx, { connect: connectRelay, deviceName: "Demo data" });
  try {
    await seedDemo(ctx, settings);
    await createAccount(engine, await beginSignIn(engine, { relayUrl, contact: "demo" }));
    await engine.syncOnce();
    const words = await recoveryWords(ctx);
    const { status } = engine.getState();
    if (!words || status !== "upToDate") throw new Error(`The demo did not upload: ${status}`);
    await signOut(engine);
    return words.join(" ");
  } finally {
    await engine.stop();
    await ctx.db.close();
  }
}
