// Each component queries the timers itself, so that a change does not re-render the whole history.
import { useTranslation } from "react-i18next";
import { SecondTimerNotice } from "@/components/timer/SecondTimerNotice";
import { TimerPill } from "@/components/timer/TimerPill";
import { Button } from "@/components/ui/Button";
import type { StoredTracker } from "@/db/trackers";
import { openTimer } from "@/hooks/navigation";
import { useRunningTimers, useTimerActions } from "@/hooks/useTimers";
import { timerChoices } from "@/services/timers/choices";
import { canLog } from "@/services/trackers/access";

/** For the footer's two buttons: with large text their labels wrap, and they stay side by side. */
export const SHARED_ROW = { flexBasis: 140 };

function StartTimer({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("logging");
  const { start } = useTimerActions(tracker);
  const [first, another] = timerChoices(tracker.fields);
  if (!first) return null;
  const open = async () => {
    if (another || (await start(first.values, first.fieldId))) openTimer(tracker.id);
  };
  return (
    <Button
      grow
      style={SHARED_ROW}
      mode="tonal"
      icon="timer-outline"
      label={t("tracker.startTimer")}
      onPress={open}
    />
  );
}

/** The running timer, or the button that starts one. */
export function TimerControl({ tracker }: { tracker: StoredTracker }) {
  const [timer] = useRunningTimers(tracker.id) ?? [];
  if (timer) return <TimerPill grow tracker={tracker} timer={timer} />;
  return canLog(tracker) && <StartTimer tracker={tracker} />;
}

export function SecondTimer({ tracker }: { tracker: StoredTracker }) {
  const [, second] = useRunningTimers(tracker.id) ?? [];
  return second && <SecondTimerNotice tracker={tracker} timer={second} />;
}
