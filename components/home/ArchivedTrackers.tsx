import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardHeading } from "@/components/home/CardHeading";
import { useLastEntryText } from "@/components/home/useLastEntryText";
import { IconButton } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { ExpandingRow } from "@/components/ui/Row";
import { TrackerTint } from "@/components/ui/TrackerTint";
import type { StoredTracker } from "@/db/trackers";
import { useArchiveActions } from "@/hooks/useArchive";

function ArchivedRow({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("goals");
  const { showOnHome } = useArchiveActions(tracker);
  return (
    <View style={styles.row}>
      <CardHeading
        tracker={tracker}
        badge={<IconBadge name={tracker.icon} size={40} />}
        caption={useLastEntryText(tracker)}
        isCompact
      />
      <IconButton
        tonal
        icon="archive-arrow-up-outline"
        label={t("archive.undoNamed", { name: tracker.name })}
        onPress={showOnHome}
      />
    </View>
  );
}

export function ArchivedTrackers({ trackers }: { trackers: StoredTracker[] }) {
  const { t } = useTranslation("goals");
  if (trackers.length === 0) return null;
  return (
    <RowGroup>
      <ExpandingRow
        icon="archive-outline"
        label={t("archive.list", { count: trackers.length })}
        detail={t("archive.about")}
      >
        {trackers.map((tracker) => (
          <TrackerTint key={tracker.id} color={tracker.color}>
            <ArchivedRow tracker={tracker} />
          </TrackerTint>
        ))}
      </ExpandingRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" } });
