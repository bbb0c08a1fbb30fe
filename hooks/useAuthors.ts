import { useTranslation } from "react-i18next";
import type { Entry, Tracker } from "@/constants/model";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { readLabels } from "@/services/sharing/labels";

/**
 * Names who logged an entry of one of these trackers. Once a tracker is no longer shared, only the
 * entries of its former members have a name.
 */
export function useAuthors(trackers: Pick<Tracker, "id" | "shared" | "ownerUserId">[]) {
  const { t } = useTranslation("sharing");
  const synced = [...new Set(trackers.filter((one) => one.ownerUserId).map(({ id }) => id))];
  const labels = useLiveQuery(
    async (session) => {
      if (synced.length === 0) return undefined;
      const byTracker = new Map<string, Awaited<ReturnType<typeof readLabels>>>();
      for (const id of synced) byTracker.set(id, await readLabels(session, id));
      return byTracker;
    },
    {},
    synced,
  );
  return ({ trackerId, loggedBy }: Pick<Entry, "trackerId" | "loggedBy">): string | undefined => {
    const author = labels?.get(trackerId)?.(loggedBy);
    const isShared = trackers.some(({ id, shared }) => id === trackerId && shared);
    if (isShared) return author && (author.label || t("members.unnamed"));
    return author && !author.isMe && author.label ? author.label : undefined;
  };
}
