import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import type { TrackerSummary } from "@/services/backup/format";

interface Props {
  trackers: TrackerSummary[];
  /** A line under a tracker's counts. */
  noteFor?(trackerId: string): string | undefined;
}

/** The trackers in a backup file. */
export function Contents({ trackers, noteFor }: Props) {
  const { t } = useTranslation("backup");
  if (trackers.length === 0) return null;
  return (
    <RowGroup title={t("contents.title")}>
      {trackers.map(({ id, name, entries, photos }) => {
        const counts = [t("contents.entries", { count: entries })];
        if (photos > 0) counts.push(t("contents.photos", { count: photos }));
        const detail = [counts.join(" · "), noteFor?.(id)].filter(Boolean).join("\n");
        return <Row key={id} label={name} detail={detail} />;
      })}
    </RowGroup>
  );
}
