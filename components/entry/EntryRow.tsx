import { dequal } from "dequal";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, IconBadge } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { Entry, TrackerWithFields } from "@/constants/model";
import { openEntryEditor } from "@/hooks/navigation";
import { useEntryWording } from "@/hooks/useEntryWording";
import { describeRow } from "@/services/logging/describe";
import { NO_BREAK_SPACE } from "@/utils/formatNumbers";

interface Props {
  tracker: TrackerWithFields;
  entry: Entry;
  /** For a list that mixes trackers. */
  showTracker?: boolean;
  /** Who logged it, in a shared tracker. */
  author?: string;
  /** A fact worked out from other entries, such as a fill's economy. */
  extra?: string;
}

/** One entry in a list. It opens the editor. A list that is read again redraws only changed rows. */
export const EntryRow = memo(function EntryRow(props: Props) {
  const { tracker, entry, showTracker, author, extra } = props;
  const wording = useEntryWording();
  const { format, t } = wording;
  const { title: headline, facts: rest, icon, color } = describeRow(wording, tracker, entry);
  const owner = showTracker && headline !== tracker.name && tracker.name;
  const title = [owner, headline, extra].filter(Boolean).join(" · ");
  const facts = entry.skipped ? [t("entry.skipped"), ...rest] : rest;
  // A line never ends between a number and its unit.
  const detail = facts.map((fact) => fact.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`)).join(" · ");
  const photoCount = entry.photoIds.length;
  return (
    <Touchable onPress={() => openEntryEditor(tracker.id, entry.id)} style={styles.row}>
      <TrackerTint color={color}>
        <IconBadge name={icon} size={40} />
      </TrackerTint>
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {entry.note ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {entry.note}
          </Text>
        ) : null}
      </View>
      <View style={styles.end}>
        <Text variant="small" tone="muted">
          {format.time(entry)}
        </Text>
        {author ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {author}
          </Text>
        ) : null}
        {photoCount > 0 && (
          <View role="img" aria-label={t("entry.photos", { count: photoCount })}>
            <Icon name={photoCount > 1 ? "image-multiple-outline" : "image-outline"} size={18} />
          </View>
        )}
      </View>
    </Touchable>
  );
}, dequal);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    outlineOffset: -2,
  },
  text: { flex: 1 },
  end: { alignItems: "flex-end", maxWidth: "30%" },
});
