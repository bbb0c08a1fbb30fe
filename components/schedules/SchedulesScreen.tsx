import { useTranslation } from "react-i18next";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import type { Schedule } from "@/constants/schedule";
import type { StoredTracker } from "@/db/trackers";
import { openScheduleEditor, useDue } from "@/hooks/useSchedules";
import { isKnown, scheduleName } from "@/services/schedules/match";
import { ANY_ENTRY, purposeOf, purposesOf } from "@/services/schedules/purposes";
import { canManage } from "@/services/trackers/access";

export function SchedulesScreen({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("schedules");
  const words = useScheduleWords(tracker.fields);
  const [items, now] = useDue(tracker);
  const isOwner = canManage(tracker);

  function rowFor(schedule: Schedule) {
    const name = scheduleName(tracker, schedule);
    if (!isKnown(schedule)) {
      return <Row key={schedule.id} icon={ANY_ENTRY.icon} label={name} detail={t("needsUpdate")} />;
    }
    const item = items?.find((due) => due.schedule.id === schedule.id);
    const standing = item ? words.status(item, now) : items && t("paused");
    return (
      <Row
        key={schedule.id}
        icon={purposeOf(tracker, schedule).icon}
        label={words.withDose(name, schedule.values)}
        detail={`${words.rule(schedule.rule)}\n${standing ?? ""}`}
        onPress={isOwner ? () => openScheduleEditor(tracker.id, schedule.id) : undefined}
      />
    );
  }

  return (
    <Screen title={t("title")} subtitle={tracker.name} backTo={`/tracker/${tracker.id}`}>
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
