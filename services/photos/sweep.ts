// Deletes photo files that nothing refers to, whatever removed the photo.
import { photoFilesInUse } from "@/db/photoFiles";
import type { Context, FileStore } from "@/services/context";
import { photoNameOf, thumbnailNameOf } from "@/services/photos/thumbnailNames";

/** A run of commits, such as a download of many photos, leads to one sweep. */
export const SWEEP_DELAY_MS = 2000;
const NAMING_TABLES = ["photos", "replacedVersions", "notices"];

/** Files that are in use though the database may not refer to them. */
interface Claims {
  /** Written, and not yet seen in a row or an editor. */
  fresh: Set<string>;
  editors: Set<readonly string[]>;
  nextSweep?: ReturnType<typeof setTimeout>;
}

const claimsByStore = new WeakMap<FileStore, Claims>();

function claimsOf({ files }: Context): Claims {
  const claims = claimsByStore.get(files) ?? { fresh: new Set(), editors: new Set() };
  claimsByStore.set(files, claims);
  return claims;
}

export const protectNewFile = (ctx: Context, name: string): void =>
  void claimsOf(ctx).fresh.add(name);

/** Keeps an open editor's files, saved or not, until the returned function is called. */
export function holdFiles(ctx: Context, names: readonly string[]): () => void {
  const { fresh, editors } = claimsOf(ctx);
  editors.add(names);
  for (const name of names) fresh.delete(name);
  return () => {
    editors.delete(names);
    if (names.length > 0) sweepSoon(ctx);
  };
}

export async function sweepPhotos(ctx: Context): Promise<void> {
  const { fresh, editors } = claimsOf(ctx);
  const names = [...new Set((await ctx.files.list()).map(photoNameOf))];
  if (names.length === 0) return;
  // Decided inside the read, so that no save can move a file from an editor to a row meanwhile.
  const unwanted = await ctx.db.read(async (session) => {
    const isInUse = await photoFilesInUse(session);
    const held = new Set([...editors].flat());
    for (const name of fresh) if (isInUse(name)) fresh.delete(name);
    return names.filter((name) => !isInUse(name) && !fresh.has(name) && !held.has(name));
  });
  for (const name of unwanted) {
    await ctx.files.delete(name);
    await ctx.files.delete(thumbnailNameOf(name));
  }
}

/** If a sweep fails, the next one deletes its files. */
function sweepSoon(ctx: Context): void {
  const claims = claimsOf(ctx);
  clearTimeout(claims.nextSweep);
  claims.nextSweep = setTimeout(() => sweepPhotos(ctx).catch(() => {}), SWEEP_DELAY_MS);
}

export function sweepAfterChanges(ctx: Context): void {
  ctx.db.subscribe((changes) => {
    if (changes.some(({ table }) => NAMING_TABLES.includes(table))) sweepSoon(ctx);
  });
}
