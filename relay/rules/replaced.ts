// When a member replaces an entry or a photo's record, the relay keeps the old copy for the owner.
// A copy stays at its old place in the tracker's history, under a key of its own.
import { LIFETIMES } from "@/protocol/limits";
import type { Reader } from "@/relay/store/store";
import type { Rows } from "@/relay/store/tables";
import type { MemberAccess } from "./access";
import type { DeviceCall } from "./call";

type Row = Rows["records"];

/** Only tombstones and replaced copies expire. */
export const isReplacedCopy = (row: Pick<Row, "deleted" | "expiresAt">) =>
  !row.deleted && row.expiresAt !== null;

export const mustKeep = ({ role }: MemberAccess, kind: string, stored: Pick<Row, "deleted">) =>
  role !== "owner" && !stored.deleted && (kind === "entry" || kind === "photoMeta");

/** The copies count toward the share of the member who replaced them. */
export async function copiesOf(reader: Reader, call: DeviceCall, key: string[]): Promise<Row[]> {
  return (await reader.find("records", { key })).map((row) => ({
    ...row,
    key: row.key + row.seq.toString(16).padStart(14, "0"),
    writerId: call.userId,
    expiresAt: call.now() + LIFETIMES.replaced,
  }));
}
