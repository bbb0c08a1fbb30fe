import { dequal } from "dequal";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, IconBadge } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE } from "@/components/ui/theme";
import type { Entry, TrackerWithFields } from "@/constants/model";
import { openEntryEditor } from "@/hooks/navigation";
import { useEntryWording } from "@/hooks/useEntryWording";
import { describeEntry } from "@/services/logging/describe";
import { NO_BREAK_SPACE } from "@/utils/formatNumbers";

interface Props {
  tracker: TrackerWithFields;
  entry: Entry;
  /** For a list that mixes trackers. */
  showTracker?: boolean;
  /** Who logged it, in a shared tracker. */
  author?: string;
}

/** One entry in a list. It opens the editor. A list that is read again redraws only changed rows. */
export const EntryRow = memo(function EntryRow({ tracker, entry, showTracker, author }: Props) {
  const wording = useEntryWording();
  const { format, t } = wording;
  const { kind, icon, details } = describeEntry(wording, tracker, entry.values);
  const [headline = tracker.name, ...rest] = kind ? [kind, ...details] : details;
  const title =
    showTracker && headline !== tracker.name ? `${tracker.name} · ${headline}` : headline;
  const facts = entry.skipped ? [t("entry.skipped"), ...rest] : rest;
  // A line never ends between a number and its unit.
  const detail = facts.map((fact) => fact.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`)).join(" · ");
  const photoCount = entry.photoIds.length;
  return (
    <Touchable onPress={() => openEntryEditor(tracker.id, entry.id)} style={styles.row}>
      <IconBadge name={icon} size={40} />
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
    minHeight: 60,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    outlineOffset: -2,
  },
  text: { flex: 1 },
  end: { alignItems: "flex-end", maxWidth: "30%" },
});
