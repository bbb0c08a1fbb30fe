import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconBadge } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { Entry } from "@/constants/model";
import { openEntryEditor } from "@/hooks/navigation";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useTracker } from "@/hooks/useTracker";
import { describeEntry } from "@/services/logging/describe";

/** Unlike a row of history, it has no day's heading above it, so it gives the date. */
function DatedRow({ entry }: { entry: Entry }) {
  const wording = useEntryWording();
  const tracker = useTracker(entry.trackerId);
  if (!tracker) return null;
  const { kind, icon, details } = describeEntry(wording, tracker, entry.values);
  return (
    <TrackerTint color={tracker.color}>
      <Row
        leading={<IconBadge name={icon} size={40} />}
        label={[kind, ...details].filter(Boolean).slice(0, 2).join(" · ") || tracker.name}
        detail={wording.format.dateTime(entry)}
        onPress={() => openEntryEditor(tracker.id, entry.id)}
      />
    </TrackerTint>
  );
}

/** Inside a card: the first few of the `total` entries that it is about. */
export function EntrySample({ entries, total }: { entries: Entry[]; total: number }) {
  const { t } = useTranslation("account");
  if (entries.length === 0) return null;
  return (
    <View style={styles.rows}>
      {entries.map((entry) => (
        <DatedRow key={entry.id} entry={entry} />
      ))}
      {total > entries.length && (
        <Text center variant="small" tone="muted">
          {t("trouble.more", { number: total - entries.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
