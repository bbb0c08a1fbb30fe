import type { LinkState, Member, MemberChange, Trust } from "@/db/sync/linkState";

export const roleIn = ({ members }: Trust, userId: string | null): Member["role"] | undefined =>
  members.find((member) => member.userId === userId)?.role;

export const stayOf = ({ userId, addedAt }: Member): string => `${userId}@${addedAt}`;

/** Those of the changes that would still change something. */
export const outstanding = (changes: MemberChange[], members: Member[]): MemberChange[] =>
  changes.filter((change) =>
    members.some(({ userId, role }) => userId === change.userId && role !== change.role),
  );

/** People who joined after the owner asked for a change. It waits until the owner has seen them. */
export const unseenMembers = ({ trust, changes, shownStays }: LinkState): Member[] =>
  changes.length === 0
    ? []
    : trust.members.filter((member) => !member.hasLeft && !shownStays.includes(stayOf(member)));
