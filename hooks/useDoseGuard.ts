import { useTranslation } from "react-i18next";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useDoseWords } from "@/hooks/useDoseWords";
import { useAttempt } from "@/hooks/useProblemText";
import { lastSyncSetting } from "@/services/accountStore";
import { clashKey } from "@/services/medicines/clashes";
import { medicineIn } from "@/services/medicines/conflicts";
import { checkDose, type DoseDraft, isBehind } from "@/services/medicines/guard";
import { noteAnswers } from "@/services/schedules/answers";
import { readLabels } from "@/services/sharing/labels";
import { confirm } from "@/stores/dialogs";
import { statusOf, useSync } from "@/stores/sync";

/**
 * Call it before saving any entry, and save only if it resolves to true. It asks the user to
 * confirm a dose that is too close to another, or that cannot be checked because the device has not
 * synced lately.
 */
export function useDoseGuard(tracker: TrackerWithFields) {
  const { t } = useTranslation(["schedules", "sharing"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const words = useDoseWords(tracker.fields);

  return async function mayLog(draft: DoseDraft): Promise<boolean> {
    if (draft.skipped || !medicineIn(tracker, draft.values)) return true;
    const read = await attempt(
      ctx.db.read(async (session) => ({
        check: await checkDose(session, tracker.id, draft),
        authorOf: await readLabels(session, tracker.id),
        savedSyncAt: await lastSyncSetting.get(session),
      })),
    );
    if (!read) return false;
    if (!read.check) return true;

    const { name, conflicts } = read.check;
    const now = ctx.now();
    const sync = useSync.getState();
    const lastSyncAt = sync.state.lastSyncAt ?? read.savedSyncAt ?? null;
    const mayMissOne = tracker.shared && isBehind(statusOf(sync), lastSyncAt, now);
    if (conflicts.length === 0 && !mayMissOne) return true;

    const others = [...new Set(conflicts.map(({ other }) => other))].map((other) => {
      const { label, isMe } = read.authorOf(other.loggedBy);
      const by = isMe
        ? t("dose.byYou")
        : t("dose.by", { name: label || t("sharing:members.unnamed") });
      return words.dose(other, by, now);
    });
    const isWanted = await confirm({
      title: t(others.length > 0 ? "guard.title" : "guard.behindTitle", { name }),
      message: [
        ...others,
        ...conflicts.flatMap((conflict) => words.reason(conflict) ?? []),
        ...(mayMissOne ? [words.behind(lastSyncAt, now)] : []),
        t("guard.question"),
      ].join("\n\n"),
      confirmLabel: t("guard.logAnyway"),
      cancelLabel: t("guard.cancel"),
    });
    if (isWanted && conflicts.length > 0) {
      await attempt(
        noteAnswers(
          ctx,
          conflicts.map((conflict) => clashKey(draft, conflict)),
        ),
      );
    }
    return isWanted;
  };
}
