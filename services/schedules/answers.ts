import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";
import { DAY } from "@/utils/time";

/** When the user of this device answered a question about a schedule or a dose, by its key. */
export const answersSetting = defineSetting<Record<string, number>>("scheduleAnswers");

const KEPT_FOR = 400 * DAY;

export const stillOnKey = (scheduleId: string) => `stillOn:${scheduleId}`;

export const readAnswers = async (session: Session) => (await answersSetting.get(session)) ?? {};

export const noteAnswers = (ctx: Context, keys: readonly string[]): Promise<void> =>
  ctx.db.write(async (tx) => {
    const kept = Object.entries(await readAnswers(tx)).filter(([, at]) => at > tx.now - KEPT_FOR);
    await answersSetting.set(
      tx,
      Object.fromEntries([...kept, ...keys.map((key) => [key, tx.now])]),
    );
  });
