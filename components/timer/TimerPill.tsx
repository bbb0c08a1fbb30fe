import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import type { Timer, TrackerWithFields } from "@/constants/model";
import { openTimer } from "@/hooks/navigation";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useNow } from "@/hooks/useNow";
import { useTimerActions } from "@/hooks/useTimers";
import { elapsedSeconds, isPaused } from "@/services/timers/clock";
import { canLog } from "@/services/trackers/access";
import { durationFields } from "@/services/trackers/fields";
import { SECOND } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
  timer: Timer;
  /** Takes a row's spare width. */
  grow?: boolean;
}

/** The running clock, which opens the timer, and Stop. */
export function TimerPill({ tracker, timer, grow }: Props) {
  const { format, t } = useEntryWording();
  const { colors } = useAppTheme();
  const { nameOf, stopAndEdit } = useTimerActions(tracker);
  const now = useNow(SECOND);
  const sides = durationFields(tracker.fields, timer.values);
  const side = sides.length > 1 ? sides.find(({ id }) => id === timer.fieldId)?.label : undefined;
  const ink = { color: colors.onAction };

  return (
    <View
      style={[
        styles.pill,
        grow && canLog(tracker) && styles.inFooter,
        { backgroundColor: colors.action },
      ]}
    >
      <Touchable
        accessibilityHint={t("timer.open", { name: nameOf(timer) })}
        onPress={() => openTimer(tracker.id)}
        style={[styles.clock, grow && styles.grow, !canLog(tracker) && styles.alone]}
      >
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[ink, !grow && styles.narrow]}
        >
          {isPaused(timer) ? t("timer.paused") : (side ?? nameOf(timer))}
        </Text>
        <Text variant="strong" maxFontSizeMultiplier={1.2} style={[styles.digits, ink]}>
          {format.stopwatch(elapsedSeconds(timer, now))}
        </Text>
      </Touchable>
      {canLog(tracker) && (
        <Touchable
          aria-label={t("timer.stop")}
          onPress={() => stopAndEdit(timer)}
          style={styles.stop}
        >
          <Icon name="stop-circle" size={36} color={colors.onAction} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: "row", borderRadius: RADIUS.pill },
  // A long name is cut short, and does not push the next button onto a row of its own.
  inFooter: { flexGrow: 1, flexBasis: 140 },
  grow: { flex: 1 },
  narrow: { maxWidth: 72 },
  alone: { paddingRight: SPACE.lg },
  clock: { minHeight: TARGET, minWidth: TARGET, justifyContent: "center", paddingLeft: SPACE.lg },
  digits: { fontVariant: ["tabular-nums"], lineHeight: 20 },
  stop: { width: TARGET, minHeight: TARGET, alignItems: "center", justifyContent: "center" },
});
