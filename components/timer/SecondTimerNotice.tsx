import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import type { Timer, TrackerWithFields } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useTimerActions } from "@/hooks/useTimers";

/** Of two timers started while offline the earlier runs. This asks what becomes of the other. */
export function SecondTimerNotice({
  tracker,
  timer,
}: {
  tracker: TrackerWithFields;
  timer: Timer;
}) {
  const { format, t } = useEntryWording();
  const { nameOf, stopAndEdit, discard } = useTimerActions(tracker);
  const time = format.time({ occurredAt: timer.startedAt, utcOffset: timer.utcOffset });
  return (
    <Card title={t("timer.second.title")}>
      <Text variant="small">{t("timer.second.message", { name: nameOf(timer), time })}</Text>
      <View style={styles.buttons}>
        <Button grow mode="outlined" label={t("timer.discard")} onPress={() => discard(timer)} />
        <Button
          grow
          mode="tonal"
          label={t("timer.second.save")}
          onPress={() => stopAndEdit(timer)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
