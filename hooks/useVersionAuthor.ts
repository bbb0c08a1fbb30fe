import { useTranslation } from "react-i18next";
import type { Tracker } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useAuthors } from "@/hooks/useAuthors";
import type { EntryVersion } from "@/services/versions/history";

/** Names the person who saved a version or, where there is no name, says which device it was. */
export function useVersionAuthor(tracker: Tracker) {
  const { t } = useTranslation("trash");
  const { identity } = useAppContext();
  const nameOf = useAuthors([tracker]);
  return ({ author, authorDeviceId }: Pick<EntryVersion, "author" | "authorDeviceId">): string =>
    (author && nameOf({ trackerId: tracker.id, loggedBy: author.userId })) ??
    t(authorDeviceId === identity.deviceId ? "versions.thisDevice" : "versions.anotherDevice");
}
