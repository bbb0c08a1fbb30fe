import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Tile, TileGrid } from "@/components/ui/Tile";
import { RADIUS, useAppTheme } from "@/components/ui/theme";
import type { Timer, TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useNow } from "@/hooks/useNow";
import { useAttempt } from "@/hooks/useProblemText";
import { elapsedSeconds, isPaused } from "@/services/timers/clock";
import { runTimerOn } from "@/services/timers/timers";
import { canLog } from "@/services/trackers/access";
import { durationFields } from "@/services/trackers/fields";
import { SECOND } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
  timer: Timer;
}

/** The big clock, and its sides if it has any. */
export function TimerClock({ tracker, timer }: Props) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { format, t } = useEntryWording();
  const { colors } = useAppTheme();
  const now = useNow(SECOND);
  const sides = durationFields(tracker.fields, timer.values);
  const clock = (fieldId?: string) => format.stopwatch(elapsedSeconds(timer, now, fieldId));
  return (
    <>
      <View style={[styles.face, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="label" tone="onContainer">
          {t(isPaused(timer) ? "timer.paused" : "timer.running")}
        </Text>
        <Text
          role="timer"
          variant="display"
          tone="onContainer"
          maxFontSizeMultiplier={1.1}
          style={styles.digits}
        >
          {clock()}
        </Text>
      </View>
      {sides.length > 1 && (
        <TileGrid role="radiogroup" aria-label={t("timer.sides")}>
          {sides.map(({ id, label }) => {
            const isTimed = id === timer.fieldId;
            return (
              <Tile
                key={id}
                role="radio"
                aria-checked={isTimed}
                quiet={!isTimed}
                icon={isTimed && !isPaused(timer) ? "timer-outline" : "play-outline"}
                label={`${label}\n${clock(id)}`}
                columns={Math.min(3, sides.length)}
                disabled={!canLog(tracker)}
                onPress={() => attempt(runTimerOn(ctx, timer, id))}
              />
            );
          })}
        </TileGrid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: "center", paddingVertical: 40, borderRadius: RADIUS.card },
  digits: { fontSize: 60, lineHeight: 72, fontWeight: "500" },
});
