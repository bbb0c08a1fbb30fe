import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { Text } from "@/components/ui/Text";
import { Tile, TileGrid } from "@/components/ui/Tile";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import type { Timer, TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useNow } from "@/hooks/useNow";
import { useAttempt, useProblemText } from "@/hooks/useProblemText";
import { problemOf } from "@/services/errors";
import { elapsedSeconds, isPaused } from "@/services/timers/clock";
import { correctTimerStart, runTimerOn } from "@/services/timers/timers";
import { canLog } from "@/services/trackers/access";
import { durationFields } from "@/services/trackers/fields";
import { MINUTE, SECOND, wallClock, withWallClock } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
  timer: Timer;
}

const EARLIER_MINUTES = [1, 5, 15];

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

/** For a timer that was started late. */
export function TimerStart({ timer }: Pick<Props, "timer">) {
  const ctx = useAppContext();
  const word = useProblemText();
  const { t } = useEntryWording();
  const [refused, setRefused] = useState<{ wall: number; error: string }>();
  const start = { occurredAt: timer.startedAt, utcOffset: timer.utcOffset };

  const correct = (instant: number) =>
    correctTimerStart(ctx, timer, instant).then(
      () => setRefused(undefined),
      (error: unknown) =>
        setRefused({
          wall: wallClock({ ...start, occurredAt: instant }),
          error: word(problemOf(error)),
        }),
    );

  return (
    <View style={styles.start}>
      <DateTimeField
        mode="datetime"
        label={t("timer.started")}
        wall={refused?.wall ?? wallClock(start)}
        error={refused?.error}
        onChange={(wall) => correct(withWallClock(start, wall).occurredAt)}
      />
      <Shortcuts
        even
        items={EARLIER_MINUTES.map((minutes) => ({
          label: t("timer.earlier", { minutes }),
          onPress: () => correct(timer.startedAt - minutes * MINUTE),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: "center", paddingVertical: 40, borderRadius: RADIUS.card },
  digits: { fontSize: 60, lineHeight: 72, fontWeight: "500" },
  start: { gap: SPACE.sm },
});
