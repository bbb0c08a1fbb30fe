import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { openEntryEditor } from "@/hooks/navigation";
import { useQuickLog } from "@/hooks/useQuickLog";
import { useScheduleAnswers } from "@/hooks/useScheduleAnswers";
import { openScheduleEditor } from "@/hooks/useSchedules";
import { medicineOf } from "@/services/medicines/fields";
import { type DueItem, needsDoing } from "@/services/schedules/due";
import { doseVerbOf } from "@/services/schedules/purposes";
import { canManage } from "@/services/trackers/access";

interface Props {
  tracker: StoredTracker;
  item: DueItem;
  /** Names the entry in the snackbar. */
  label: string;
  compact?: boolean;
}

/** What someone who can log may do about a row: answer its question, or log it. */
export function DueButtons({ tracker, item, label, compact }: Props) {
  const { t } = useTranslation("schedules");
  const log = useQuickLog(tracker);
  const answers = useScheduleAnswers(tracker);
  const { schedule, name, values, status, plannedFor } = item;
  const isOwner = canManage(tracker);
  const quiet = (text: string, onPress: () => void, mode: "text" | "outlined" = "outlined") => (
    <Button
      mode={mode}
      label={text}
      aria-label={t("medicines.again", { action: text, name })}
      onPress={onPress}
      style={styles.quiet}
    />
  );

  if (status.state === "undecided") {
    return (
      isOwner && (
        <>
          {quiet(t("need.regular"), () => answers.decide(item, true))}
          {quiet(t("need.asNeeded"), () => answers.decide(item, false))}
        </>
      )
    );
  }
  if (status.state === "lapsed") {
    return (
      <>
        {quiet(t("lapsed.goesOn"), () => answers.goOn(item))}
        {isOwner && quiet(t("lapsed.hasEnded"), () => answers.end(item))}
      </>
    );
  }

  const verb = medicineOf(tracker.fields, schedule) ? doseVerbOf(tracker) : "log";
  const isAllowed = "notBefore" in status && status.notBefore === null;
  const lacksReading = "lacksReading" in status ? status.lacksReading : null;
  const edit = () => openScheduleEditor(tracker.id, schedule.id);
  const addReading = () =>
    lacksReading === "entry" && item.last ? openEntryEditor(tracker.id, item.last.id) : edit();
  return (
    <>
      {!compact &&
        (lacksReading === "entry" || (lacksReading && isOwner)) &&
        quiet(t("addReading"), addReading, "text")}
      {item.supply?.isLow && isOwner && quiet(t("supply.refill"), edit, "text")}
      {isAllowed && quiet(t("logDose"), () => log(values, { label }))}
      {needsDoing(item) && item.canSkip && (
        <Button
          mode="text"
          label={t("skip")}
          aria-label={t("skipNamed", { name })}
          onPress={() => log(values, { label, plannedFor, skipped: true })}
          style={styles.skip}
        />
      )}
      {needsDoing(item) && (
        <Button
          mode="tonal"
          label={t(verb)}
          aria-label={t(`${verb}Named`, { name })}
          onPress={() => log(values, { label, plannedFor, edit: item.needsEditor })}
          style={styles.main}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingHorizontal: SPACE.md },
  skip: { paddingHorizontal: SPACE.sm },
  main: { paddingHorizontal: SPACE.lg },
});
