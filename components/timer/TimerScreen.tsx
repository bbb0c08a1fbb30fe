import { router } from "expo-router";
import { TimerClock } from "@/components/timer/RunningTimer";
import { TimerStart } from "@/components/timer/TimerStart";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import type { Timer, TrackerWithFields } from "@/constants/model";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useAttempt } from "@/hooks/useProblemText";
import { useRunningTimers, useTimerActions } from "@/hooks/useTimers";
import { describeEntry } from "@/services/logging/describe";
import { timerChoices } from "@/services/timers/choices";
import { isPaused } from "@/services/timers/clock";
import { pauseTimer, runTimerOn } from "@/services/timers/timers";
import { canLog } from "@/services/trackers/access";

export function TimerScreen({ tracker }: { tracker: TrackerWithFields }) {
  const timers = useRunningTimers(tracker.id);
  if (!timers) return null;
  return timers[0] ? <Running tracker={tracker} timer={timers[0]} /> : <Idle tracker={tracker} />;
}

function Running({ tracker, timer }: { tracker: TrackerWithFields; timer: Timer }) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useEntryWording();
  const { nameOf, stopAndEdit, discard } = useTimerActions(tracker);
  const backTo = `/tracker/${tracker.id}` as const;
  const paused = isPaused(timer);
  const controls = (
    <>
      <Button
        grow
        mode="tonal"
        icon={paused ? "play" : "pause"}
        label={t(paused ? "timer.resume" : "timer.pause")}
        onPress={() =>
          attempt(paused ? runTimerOn(ctx, timer, timer.fieldId) : pauseTimer(ctx, timer))
        }
      />
      <Button
        grow
        icon="stop"
        label={t("timer.stop")}
        onPress={() => stopAndEdit(timer, router.replace)}
      />
    </>
  );
  return (
    <Screen
      title={nameOf(timer)}
      subtitle={tracker.name}
      backTo={backTo}
      footer={canLog(tracker) && controls}
    >
      <TimerClock tracker={tracker} timer={timer} />
      {canLog(tracker) && (
        <>
          <TimerStart timer={timer} />
          <Button
            mode="text"
            destructive
            icon="delete-outline"
            label={t("timer.discard")}
            onPress={async () => (await discard(timer)) && goBack(backTo)}
          />
        </>
      )}
    </Screen>
  );
}

function Idle({ tracker }: { tracker: TrackerWithFields }) {
  const wording = useEntryWording();
  const { t } = wording;
  const { start } = useTimerActions(tracker);
  const choices = canLog(tracker) ? timerChoices(tracker.fields) : [];
  return (
    <Screen title={t("timer.title")} subtitle={tracker.name} backTo={`/tracker/${tracker.id}`}>
      {choices.length === 0 ? (
        <EmptyState icon="timer-outline" title={t("timer.none")} />
      ) : (
        <RowGroup title={t("timer.choose")}>
          {choices.map(({ label, values, fieldId }) => (
            <Row
              key={JSON.stringify([values, fieldId])}
              icon={describeEntry(wording, tracker, values).icon}
              label={label}
              trailing={<Icon name="play-circle" size={32} tone="accent" />}
              onPress={() => start(values, fieldId)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
