import type { Session } from "@/db/database";

/** Tells whether a row, or a draft saved among the settings, names a file. */
export async function photoFilesInUse({ query }: Session): Promise<(name: string) => boolean> {
  const rows = await query(
    `select localPath from photos where localPath is not null union select localPath from heldPhotos
     union select value ->> 'localPath' from offeredEntries o, json_each(o.photos)
       where o.photos != '[]'`,
    [],
  );
  const drafts = await query("select value from settings where instr(value, 'localPath')", []);
  const named = new Set(rows.flat());
  return (name) => named.has(name) || drafts.some(([draft]) => String(draft).includes(name));
}

/** The files of those of the photos that have one, by photo id. */
export async function findPhotoFiles({ query }: Session, trackerId: string, ids: string[]) {
  if (ids.length === 0) return new Map<string, string>();
  const rows = await query(
    `select id, localPath from photos
     where id in (${ids.map(() => "?")}) and trackerId = ? and localPath is not null`,
    [...ids, trackerId],
  );
  return new Map(rows as [string, string][]);
}
