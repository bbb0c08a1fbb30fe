import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { findNotice, type Notice } from "@/db/sync/notices";
import { listUnsentOffered } from "@/db/sync/offers";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { shareDocument } from "@/services/device/documents";
import { dismissNotice, keepOffer } from "@/services/sync";
import { confirm } from "@/stores/dialogs";

/** What the user can do with a notice and the entries that it offers. */
export function useNoticeActions({ id, trackerName: name, unsentCount }: Notice) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useTranslation(["sharing", "common"]);
  const isKeeping = useRef(false);

  async function shareCsv() {
    const { CSV_DOCUMENT, csvFileName, entriesToCsv } = await import("@/services/csv/export");
    const { tracker, entries } = await ctx.db.read(async (session) => ({
      tracker: (await findNotice(session, id))?.tracker,
      entries: await listUnsentOffered(session, id),
    }));
    if (!tracker) return;
    await shareDocument({
      ...CSV_DOCUMENT,
      name: csvFileName(tracker, ctx.now()),
      parts: [entriesToCsv(tracker.fields, entries)],
    });
  }

  async function makeTracker() {
    return keepOffer(ctx, id, t("notices.keptName", { name }));
  }

  async function keep() {
    if (isKeeping.current) return;
    isKeeping.current = true;
    const trackerId = await attempt(makeTracker());
    isKeeping.current = false;
    if (trackerId) router.navigate(`/tracker/${trackerId}`);
  }

  async function dismiss() {
    const isSure =
      unsentCount === 0 ||
      (await confirm({
        title: t("notices.dropTitle"),
        message: t("notices.drop"),
        confirmLabel: t("common:discard.confirm"),
        destructive: true,
      }));
    if (isSure) await attempt(dismissNotice(ctx, id));
  }

  return { save: () => attempt(shareCsv()), keep, dismiss };
}
