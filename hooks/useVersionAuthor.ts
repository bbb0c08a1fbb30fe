import { useTranslation } from "react-i18next";
import type { Tracker } from "@/constants/model";
import type { EntryRow } from "@/db/schema/records";
import { useAppContext } from "@/hooks/useAppContext";
import { useAuthors } from "@/hooks/useAuthors";
import type { EntryVersion } from "@/services/versions/history";
import { authorOf } from "@/services/versions/keep";

/** Names the person who saved a version or, where there is no name, says which device it was. */
export function useVersionAuthor(tracker: Tracker) {
  const { t } = useTranslation("trash");
  const { identity } = useAppContext();
  const nameOf = useAuthors([tracker]);
  return ({ author, authorDeviceId }: Pick<EntryVersion, "author" | "authorDeviceId">): string =>
    (author && nameOf({ trackerId: tracker.id, loggedBy: author.userId })) ??
    t(authorDeviceId === identity.deviceId ? "versions.thisDevice" : "versions.anotherDevice");
}

/** Who deleted an entry, if they have a name in its tracker. */
export function useDeleterName(tracker: Tracker, entry: EntryRow | undefined): string | undefined {
  const nameOf = useAuthors([tracker]);
  const author = entry && authorOf(entry);
  return author ? nameOf({ trackerId: tracker.id, loggedBy: author.userId }) : undefined;
}
