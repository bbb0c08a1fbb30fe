import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ReminderSwitch } from "@/components/reminders/ReminderSwitch";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import type { Schedule } from "@/constants/schedule";
import type { StoredTracker } from "@/db/trackers";
import { useIsArchived } from "@/hooks/useArchive";
import { openScheduleEditor, useDue } from "@/hooks/useSchedules";
import { isKnown, scheduleName } from "@/services/schedules/match";
import { ANY_ENTRY, purposeOf, purposesOf } from "@/services/schedules/purposes";
import { canManage } from "@/services/trackers/access";

export function SchedulesScreen({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation(["schedules", "goals"]);
  const words = useScheduleWords(tracker.fields);
  const [items, now] = useDue(tracker);
  const isOwner = canManage(tracker);
  const isArchived = useIsArchived(tracker.id);

  function rowFor(schedule: Schedule) {
    const name = scheduleName(tracker, schedule);
    if (!isKnown(schedule)) {
      return <Row key={schedule.id} icon={ANY_ENTRY.icon} label={name} detail={t("needsUpdate")} />;
    }
    const item = items?.find((due) => due.schedule.id === schedule.id);
    // An as-needed medicine with no wait has nothing to add to its rule.
    const isPlain = item?.status.state === "asNeeded" && item.status.notBefore === null;
    const standing = item ? !isPlain && words.status(item, now) : items && t("paused");
    return (
      <View key={schedule.id}>
        <Row
          icon={purposeOf(tracker, schedule).icon}
          label={words.withDose(name, schedule.values)}
          detail={[words.rule(schedule.rule), standing, item && words.supply(item)]
            .filter(Boolean)
            .join("\n")}
          onPress={isOwner ? () => openScheduleEditor(tracker.id, schedule.id) : undefined}
        />
        {item?.status.state !== "ended" && <ReminderSwitch tracker={tracker} schedule={schedule} />}
      </View>
    );
  }

  return (
    <Screen title={t("title")} subtitle={tracker.name} backTo={`/tracker/${tracker.id}`}>
      {isArchived && <Notice icon="archive-outline" message={t("goals:archive.silent")} />}
      {tracker.schedules.length > 0 ? (
        <RowGroup>{tracker.schedules.map(rowFor)}</RowGroup>
      ) : (
        <EmptyState icon={ANY_ENTRY.icon} title={t("empty.title")} message={t("empty.message")} />
      )}
      {isOwner ? (
        <RowGroup title={t("add")}>
          {purposesOf(tracker).map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              label={t(`purpose.${key}.name`)}
              detail={t(`purpose.${key}.about`)}
              trailing={<Icon name="plus" tone="accent" />}
              onPress={() => openScheduleEditor(tracker.id, key)}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice icon="lock-outline" message={t("ownerOnly")} />
      )}
    </Screen>
  );
}
