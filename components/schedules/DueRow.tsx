import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DueButtons } from "@/components/schedules/DueButtons";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import { Icon } from "@/components/ui/Icon";
import { Text, type Tone } from "@/components/ui/Text";
import { SPACE, TARGET } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import type { DueItem } from "@/services/schedules/due";
import type { Status } from "@/services/schedules/status";
import { canLog, canManage } from "@/services/trackers/access";

const LOOKS: Record<Status["state"], { icon: string; tone: Tone }> = {
  unstarted: { icon: "circle-outline", tone: "muted" },
  upcoming: { icon: "clock-outline", tone: "muted" },
  soon: { icon: "clock-fast", tone: "accent" },
  due: { icon: "clock-alert", tone: "accent" },
  overdue: { icon: "alert-circle", tone: "warning" },
  lapsed: { icon: "help-circle-outline", tone: "normal" },
  ended: { icon: "check", tone: "muted" },
  asNeeded: { icon: "pill", tone: "muted" },
  undecided: { icon: "help-circle-outline", tone: "normal" },
};
const MUST_WAIT = { icon: "timer-sand", tone: "normal" } as const;

interface Props {
  tracker: StoredTracker;
  item: DueItem;
  /** Who logged its last entry, if the tracker is shared. */
  author: string | undefined;
  now: number;
  compact?: boolean;
}

export function DueRow({ tracker, item, author, now, compact }: Props) {
  const { t } = useTranslation("schedules");
  const words = useScheduleWords(tracker.fields);
  const { name, values, status, last, supply } = item;
  const limits = "notBefore" in status ? status : null;
  const mustWait = typeof limits?.notBefore === "number";
  const { icon, tone } = mustWait ? MUST_WAIT : LOOKS[status.state];
  const label = words.withDose(name, values);

  const namesLast = item.isDose && (limits || tracker.shared || status.state === "lapsed");
  const when = namesLast && last && !last.skipped && words.instant(last.occurredAt, now);
  const count = limits?.count ?? 0;
  const max = limits?.maxPerDay;
  const asksWhich = status.state === "undecided" && (mustWait || !canManage(tracker));
  const details = [
    when && (author ? t("lastBy", { when, name: author }) : t("last", { when })),
    count > 0 && (max ? t("countOf", { count, max }) : t("count", { count })),
    !compact && words.dueReading(item),
    asksWhich && t(canManage(tracker) ? "need.question" : "need.ownerDecides"),
  ].filter((line) => typeof line === "string");
  return (
    <View style={styles.row}>
      <View accessible style={styles.about}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.text}>
          <Text variant="label">{label}</Text>
          <Text variant={mustWait ? "label" : "small"} tone={tone}>
            {words.status(item, now)}
          </Text>
          {details.map((line) => (
            <Text key={line} variant="small" tone="muted">
              {line}
            </Text>
          ))}
          {supply && (supply.isLow || !compact) && (
            <Text variant="small" tone={supply.isLow ? "warning" : "muted"}>
              {words.supply(item)}
            </Text>
          )}
        </View>
      </View>
      {canLog(tracker) && (
        <View style={styles.buttons}>
          <DueButtons tracker={tracker} item={item} label={label} compact={compact} />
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
    gap: SPACE.xs,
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
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    justifyContent: "flex-end",
    marginLeft: "auto",
    gap: SPACE.xs,
  },
});
