import { useTranslation } from "react-i18next";
import { useDifferences } from "@/components/replaced/useDifferences";
import { VersionPanel } from "@/components/replaced/VersionPanel";
import { CardActions } from "@/components/sync/CardActions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { StoredTracker } from "@/db/trackers";
import { useEntryWording } from "@/hooks/useEntryWording";
import type { EntryVersion } from "@/services/versions/history";
import { momentAt } from "@/utils/time";

interface Props {
  tracker: StoredTracker;
  version: EntryVersion;
  isCurrent: boolean;
  /** Only what differs from this one is shown. */
  comparedTo?: EntryVersion;
  author: string;
  onRestore?: () => void;
}

export function VersionCard({ tracker, version, isCurrent, comparedTo, author, onRestore }: Props) {
  const { t } = useTranslation("trash");
  const { format } = useEntryWording();
  const { replaced: lines } = useDifferences(tracker, {
    kind: "entry",
    replaced: version.entry,
    current: comparedTo?.entry,
  });
  const when = format.dateTime(momentAt(version.editedAt));
  return (
    <Card title={isCurrent ? t("versions.current") : undefined}>
      <VersionPanel
        trackerId={tracker.id}
        icon={isCurrent ? "check-circle-outline" : "history"}
        title={author}
        detail={when}
        lines={lines}
      />
      {lines.length === 0 && !isCurrent && <Text tone="muted">{t("versions.same")}</Text>}
      {onRestore && (
        <CardActions>
          <Button
            mode="tonal"
            label={t("restore")}
            aria-label={t("versions.restoreNamed", { when })}
            onPress={onRestore}
          />
        </CardActions>
      )}
    </Card>
  );
}
