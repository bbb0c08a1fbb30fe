import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import type { Tracker } from "@/constants/model";
import { findRow } from "@/db/records";
import { entries } from "@/db/schema/records";
import { useAuthors } from "@/hooks/useAuthors";
import { useLiveQuery } from "@/hooks/useLiveQuery";

/** Shows nothing for an entry that is new, or in a tracker of the user's alone. */
export function LoggedBy({ tracker, entryId }: { tracker: Tracker; entryId: string }) {
  const { t } = useTranslation("logging");
  const authorOf = useAuthors([tracker]);
  const entry = useLiveQuery(
    (session) => findRow(session, entries, tracker.id, entryId),
    { ignoresCommits: true },
    entryId,
  );
  const name = entry && authorOf(entry);
  return name ? (
    <Text variant="small" tone="muted">
      {t("entry.loggedBy", { name })}
    </Text>
  ) : null;
}
