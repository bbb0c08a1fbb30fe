import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useRelayQuery } from "@/hooks/useRelayQuery";
import { listInvites } from "@/services/sharing/invites";
import { type MemberView, readSharing } from "@/services/sharing/members";
import { MINUTE } from "@/utils/time";

export const useSharing = (trackerId: string) =>
  useLiveQuery((session) => readSharing(session, trackerId), { trackerId });

/**
 * Joining uses up an invite, and a change of members cancels them all, so the list is fetched again
 * after either.
 */
export const useOpenInvites = (trackerId: string, members: MemberView[]) =>
  useRelayQuery((engine) => listInvites(engine, trackerId), members, MINUTE);
