import type { LinkState, Member, MemberChange, Trust } from "@/db/sync/linkState";
import type { Link } from "@/db/sync/links";

export const roleIn = ({ members }: Trust, userId: string | null): Member["role"] | undefined =>
  members.find((member) => member.userId === userId)?.role;

export const isViewing = ({ trust, userId }: Link): boolean => roleIn(trust, userId) === "viewer";

export const isRefetching = ({ phase }: Link): boolean =>
  phase === "refetching" || phase === "refetchingOld";

/** The user is asked about entries that others may have deleted during a long absence. */
export const asksAboutOldEntries = (link: Link): boolean =>
  link.phase === "asking" && !isViewing(link);

/** The user is asked about versions that a viewer cannot send back. */
export const differsFromOthers = (link: Link): boolean =>
  !!link.hasUnshared && isViewing(link) && !isRefetching(link);

/** Those of the changes that would still change something. */
export const outstanding = (changes: MemberChange[], members: Member[]): MemberChange[] =>
  changes.filter((change) =>
    members.some(({ userId, role }) => userId === change.userId && role !== change.role),
  );

/**
 * People who joined after the owner asked for a change. It waits until the owner has seen them.
 * Only the person counts, since a member can sign a later admission for themselves at will.
 */
export const unseenMembers = ({ trust, changes, shownStays }: LinkState): Member[] =>
  changes.length === 0
    ? []
    : trust.members.filter(
        ({ userId, hasLeft }) => !hasLeft && !shownStays.some((shown) => shown.startsWith(userId)),
      );
