import type { Context } from "@/services/context";
import { eraseExpiredTrash } from "@/services/logging/trash";
import { sweepPhotos } from "@/services/photos/photoFiles";

/** In order. The photo sweep is last, since the others leave files for it. */
const CHORES: ((ctx: Context) => Promise<unknown>)[] = [eraseExpiredTrash, sweepPhotos];

/** Runs once a launch, after the first screen shows. A chore that fails waits for the next. */
export async function keepHouse(ctx: Context): Promise<void> {
  for (const chore of CHORES) await chore(ctx).catch(() => {});
}
