// The cards on a tracker's screen that its owner has dismissed, on this device.
import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";

export type Offer = "details" | "upgrade";

const dismissed = defineSetting<Record<string, Offer[]>>("dismissedOffers");

export const dismissedOffers = async (session: Session, trackerId: string): Promise<Offer[]> =>
  (await dismissed.get(session))?.[trackerId] ?? [];

export const dismissOffer = (ctx: Context, trackerId: string, offer: Offer): Promise<void> =>
  ctx.db.write(async (tx) => {
    const offers = new Set([...(await dismissedOffers(tx, trackerId)), offer]);
    await dismissed.set(tx, { ...(await dismissed.get(tx)), [trackerId]: [...offers] });
  });
