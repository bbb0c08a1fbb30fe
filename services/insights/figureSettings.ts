// Choices on an Insights card, such as a unit. They belong to this device, and are kept by tracker.
import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";

const settingNamed = (name: string) => defineSetting<Record<string, string>>(name);

export const readFigureSetting = async (session: Session, name: string, trackerId: string) =>
  (await settingNamed(name).get(session))?.[trackerId];

export const chooseFigureSetting = (ctx: Context, name: string, trackerId: string, value: string) =>
  ctx.db.write(async (tx) => {
    const setting = settingNamed(name);
    await setting.set(tx, { ...(await setting.get(tx)), [trackerId]: value });
  });
