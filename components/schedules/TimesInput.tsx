import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/Button";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { Labelled } from "@/components/ui/Labelled";
import { SPACE } from "@/components/ui/theme";
import { SCHEDULE_LIMITS } from "@/constants/schedule";
import { useFormat } from "@/hooks/useFormat";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { withAnotherTime } from "@/services/schedules/ruleForm";
import { DAY, MINUTE } from "@/utils/time";

export function TimesInput({ form: { times }, change, errorAt }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  const format = useFormat();
  const setAt = (position: number, wall: number) =>
    change({
      times: times.map((time, at) => (at === position ? Math.floor((wall % DAY) / MINUTE) : time)),
    });
  return (
    <Labelled label={t("editor.times")} error={errorAt("times")}>
      {times.map((minutes, position) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: keyed by its time, an input would lose focus.
        <View key={position} style={styles.row}>
          <View style={styles.time}>
            <DateTimeField
              hideLabel
              mode="time"
              label={t("editor.time", { position: position + 1 })}
              wall={minutes * MINUTE}
              onChange={(wall) => setAt(position, wall)}
            />
          </View>
          {times.length > 1 && (
            <IconButton
              icon="close"
              label={t("editor.removeTime", { time: format.timeOfDay(minutes) })}
              onPress={() => change({ times: times.filter((_, at) => at !== position) })}
            />
          )}
        </View>
      ))}
      {times.length < SCHEDULE_LIMITS.timesPerDay && (
        <Button
          mode="text"
          icon="plus"
          label={t("editor.addTime")}
          onPress={() => change({ times: withAnotherTime(times) })}
          style={styles.add}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  time: { flex: 1 },
  add: { alignSelf: "flex-start" },
});
