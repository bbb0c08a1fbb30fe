import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text, type Tone } from "@/components/ui/Text";
import { SPACE, TARGET } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useQuickLog } from "@/hooks/useQuickLog";
import { medicineOf } from "@/services/medicines/fields";
import { type DueItem, needsDoing } from "@/services/schedules/due";
import type { DueState } from "@/services/schedules/status";
import { templateOf } from "@/services/templates/registry";
import { canLog } from "@/services/trackers/access";

const LOOKS: Record<DueState, { icon: string; tone: Tone }> = {
  unstarted: { icon: "circle-outline", tone: "muted" },
  upcoming: { icon: "clock-outline", tone: "muted" },
  soon: { icon: "clock-fast", tone: "accent" },
  due: { icon: "clock-alert", tone: "accent" },
  overdue: { icon: "alert-circle", tone: "warning" },
};

interface Props {
  tracker: StoredTracker;
  item: DueItem;
  now: number;
  compact?: boolean;
}

export function DueRow({ tracker, item, now, compact }: Props) {
  const { t } = useTranslation("schedules");
  const words = useScheduleWords(tracker.fields);
  const log = useQuickLog(tracker);
  const { name, values } = item;
  const { icon, tone } = LOOKS[item.status.state];
  const label = words.withDose(name, values);
  const medicineVerb = templateOf(tracker)?.schedules?.doseVerb ?? "take";
  const verb = medicineOf(tracker.fields, item.schedule) ? medicineVerb : "log";
  const reading = compact ? null : words.dueReading(item);
  return (
    <View style={styles.row}>
      <View accessible style={styles.about}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.text}>
          <Text variant="label">{label}</Text>
          <Text variant="small" tone={tone}>
            {words.status(item, now)}
          </Text>
          {reading && (
            <Text variant="caption" tone="muted">
              {reading}
            </Text>
          )}
        </View>
      </View>
      {canLog(tracker) && needsDoing(item) && (
        <View style={styles.buttons}>
          {item.canSkip && (
            <Button
              mode="text"
              label={t("skip")}
              aria-label={t("skipNamed", { name })}
              onPress={() => log(values, { label, skipped: true })}
              style={styles.skip}
            />
          )}
          <Button
            mode="tonal"
            label={t(verb)}
            aria-label={t(`${verb}Named`, { name })}
            onPress={() => log(values, { label, edit: item.needsEditor })}
            style={styles.main}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.xs,
    minHeight: TARGET,
  },
  about: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  text: { flex: 1 },
  buttons: { flexDirection: "row", marginLeft: "auto", gap: SPACE.xs },
  skip: { paddingHorizontal: SPACE.sm },
  main: { paddingHorizontal: SPACE.lg },
});
