import { dequal } from "dequal";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TrackerWithFields, Values } from "@/constants/model";
import { openNewEntry, openTimer } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useDoseGuard } from "@/hooks/useDoseGuard";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLoggedSnackbar } from "@/hooks/useLoggedSnackbar";
import { useAttempt } from "@/hooks/useProblemText";
import { useTimerActions } from "@/hooks/useTimers";
import { tick } from "@/services/device/haptics";
import { describeEntry } from "@/services/logging/describe";
import { durationOf, saveEntry } from "@/services/logging/entries";
import { planOf } from "@/services/logging/quickAdd";
import { discardTimer } from "@/services/timers/timers";
import { durationFields } from "@/services/trackers/fields";
import { showSnackbar } from "@/stores/snackbar";
import { dayOf, momentAt, SECOND } from "@/utils/time";

interface QuickLogOptions {
  /** Names the entry in the snackbar, in place of its values. */
  label?: string;
  skipped?: boolean;
  /** The set time of the dose that the button named. */
  plannedFor?: number;
  /** Opens the editor even if nothing more is needed. */
  edit?: boolean;
  /** When it happened, or ended if it has a duration. By default that is now. */
  at?: number;
}

/** The same button again within this time is a double tap, and no second entry. */
const DOUBLE_TAP_MS = 600;

/** One tap: saves at once with Undo and Edit, or starts the timer, or opens the editor. */
export function useQuickLog(tracker: TrackerWithFields) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const mayLog = useDoseGuard(tracker);
  const timers = useTimerActions(tracker);
  const wording = useEntryWording();
  const { t } = useTranslation(["logging", "common"]);
  const lastTap = useRef<{ values: Values; at: number }>(null);

  const confirmLogged = useLoggedSnackbar(tracker);

  function forgetTap() {
    lastTap.current = null;
  }

  async function save(values: Values, { label, skipped, plannedFor, at }: QuickLogOptions) {
    const occurredAt = (at ?? ctx.now()) - (durationOf(tracker.fields, values) ?? 0) * SECOND;
    const draft = { values, skipped, plannedFor, occurredAt };
    if (!(await mayLog(draft))) return forgetTap();
    const entry = await attempt(saveEntry(ctx, tracker.id, draft));
    if (!entry) return;
    tick();
    const { kind, details } = describeEntry(wording, tracker, values);
    const name = label ?? ([kind, details[0]].filter(Boolean).join(" · ") || tracker.name);
    const when = at && wording.format.dateTime(entry, dayOf(momentAt(ctx.now())));
    const text = when
      ? t("quick.loggedAt", { name, when })
      : t(skipped ? "quick.skipped" : "quick.logged", { name });
    confirmLogged(text, entry, forgetTap);
  }

  async function time(values: Values) {
    const timer = await timers.start(values);
    if (!timer) return;
    // With sides to switch between, the timer's own screen is where the user needs to be.
    if (durationFields(tracker.fields, values).length > 1) return openTimer(tracker.id);
    showSnackbar(
      t("quick.started", { name: timers.nameOf(timer) }),
      {
        label: t("common:undo"),
        onPress() {
          forgetTap();
          void attempt(discardTimer(ctx, timer));
        },
      },
      { label: t("common:edit"), onPress: () => openTimer(tracker.id) },
    );
  }

  return async function log(values: Values, options: QuickLogOptions = {}): Promise<void> {
    const plan = options.skipped ? "save" : planOf(tracker.fields, values);
    // An entry in the past cannot start a timer.
    const isTyped = plan === "editor" || (plan === "timer" && options.at !== undefined);
    if (options.edit || isTyped) return openNewEntry(tracker.id, values, options.at);
    const [last, at] = [lastTap.current, performance.now()];
    if (last && at - last.at < DOUBLE_TAP_MS && dequal(last.values, values)) return;
    lastTap.current = { values, at };
    await (plan === "timer" ? time(values) : save(values, options));
  };
}
