import { dequal } from "dequal";
import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { Timer, TrackerWithFields, Values } from "@/constants/model";
import { entryHref, openNewEntry, openTimer } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useDoseGuard } from "@/hooks/useDoseGuard";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { tick } from "@/services/device/haptics";
import { describeEntry } from "@/services/logging/describe";
import { isLongRunning } from "@/services/timers/clock";
import {
  discardTimer,
  listRunningTimers,
  restoreTimer,
  startTimer,
  stopTimer,
} from "@/services/timers/timers";
import { choose, confirm } from "@/stores/dialogs";
import { hideSnackbar, showSnackbar } from "@/stores/snackbar";

export const useRunningTimers = (trackerId: string) =>
  useLiveQuery((session) => listRunningTimers(session, trackerId), {
    trackerId,
    sharedAs: "timers",
  });

/** Starting, stopping and discarding, with the questions that go with them. */
export function useTimerActions(tracker: TrackerWithFields) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const mayLog = useDoseGuard(tracker);
  const wording = useEntryWording();
  const { t } = useTranslation(["logging", "common"]);
  const isStarting = useRef(false);

  const nameOf = ({ values, fieldId }: { values: Values; fieldId?: string }): string =>
    describeEntry(wording, tracker, values).kind ??
    tracker.fields.find(({ id }) => id === fieldId)?.label ??
    tracker.name;

  async function discardWithUndo(timer: Timer): Promise<boolean> {
    if (!(await attempt(discardTimer(ctx, timer).then(() => true)))) return false;
    const onPress = () => attempt(restoreTimer(ctx, timer));
    showSnackbar(t("timer.discarded"), { label: t("common:undo"), onPress });
    return true;
  }

  /** Resolves to the entry, or to nothing if the user backed out or discarded it. */
  async function stop(timer: Timer) {
    if (isLongRunning(timer, ctx.now())) {
      const answer = await choose({
        title: t("timer.long.title"),
        message: t("timer.long.message", {
          span: wording.format.span(ctx.now() - timer.startedAt),
        }),
        choices: [
          { value: "save", label: t("timer.long.save") },
          { value: "discard", label: t("timer.discard"), destructive: true },
        ],
      });
      if (answer === "discard") await discardWithUndo(timer);
      if (answer !== "save") return undefined;
    }
    // Hides the snackbar, which may still be offering to undo the timer's start.
    hideSnackbar();
    const entry = await attempt(stopTimer(ctx, timer));
    if (entry) tick();
    return entry;
  }

  /** With `open`, the Timer screen can replace itself with the editor. */
  async function stopAndEdit(timer: Timer, open = router.navigate) {
    const entry = await stop(timer);
    if (entry) open(entryHref(tracker.id, entry.id));
  }

  async function startOrAsk(values: Values, fieldId?: string) {
    const [running] = await ctx.db.read((session) => listRunningTimers(session, tracker.id));
    if (running && dequal(running.values, values)) return void openTimer(tracker.id);
    if (!(await mayLog({ values, occurredAt: ctx.now() }))) return undefined;
    if (running) {
      const names = { running: nameOf(running), next: nameOf({ values, fieldId }) };
      const answer = await choose({
        title: t("timer.busy.title", names),
        message: t("timer.busy.message"),
        choices: [
          { value: "switch", label: t("timer.busy.switch", names) },
          { value: "type", label: t("timer.typeDuration") },
        ],
      });
      if (answer === "type") openNewEntry(tracker.id, values);
      if (answer !== "switch" || !(await stop(running))) return undefined;
    }
    const timer = await attempt(startTimer(ctx, tracker.id, values, fieldId));
    if (timer) tick();
    return timer;
  }

  /** Resolves to the new timer, or to nothing if another stays or this was a double tap. */
  async function start(values: Values, fieldId?: string) {
    if (isStarting.current) return undefined;
    isStarting.current = true;
    return startOrAsk(values, fieldId).finally(() => {
      isStarting.current = false;
    });
  }

  async function discard(timer: Timer): Promise<boolean> {
    const isSure = await confirm({
      title: t("timer.discardTitle"),
      message: t("timer.discardMessage"),
      confirmLabel: t("timer.discard"),
      destructive: true,
    });
    return isSure && discardWithUndo(timer);
  }

  return { nameOf, start, stopAndEdit, discard };
}
