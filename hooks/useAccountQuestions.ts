import { useTranslation } from "react-i18next";
import { listTrackers } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { relayOfCode } from "@/services/account/address";
import { hasTrackersToBring } from "@/services/account/move";
import type { EntryOptions } from "@/services/account/signIn";
import { type CodeKind, type QrContent, readQr } from "@/services/crypto/codes";
import { choose, confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";
import { isSignedIn, useSync } from "@/stores/sync";

/** What the user is asked on the way into an account. Each resolves to null if they back out. */
export function useAccountQuestions() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");

  async function askToBring(): Promise<EntryOptions | null> {
    if (!(await ctx.db.read(hasTrackersToBring))) {
      const hasOthers = (await ctx.db.read(listTrackers)).some(({ role }) => role !== "owner");
      const isSure =
        !hasOthers ||
        (await confirm({
          title: t("bring.othersTitle"),
          message: t("bring.others"),
          confirmLabel: t("bring.goOn"),
        }));
      return isSure ? {} : null;
    }
    const answer = await choose({
      title: t("bring.title"),
      message: `${t("bring.message")}\n\n${t("bring.othersLeave")}`,
      choices: [
        { value: "bring", label: t("bring.yes") },
        { value: "leave", label: t("bring.no") },
      ],
    });
    return answer && { bringTrackers: answer === "bring" };
  }

  const askToPutBack = () =>
    choose({
      title: t("putBack.title"),
      message: t("putBack.message"),
      choices: [
        { value: "putBack", label: t("putBack.yes") },
        { value: "afresh", label: t("putBack.no") },
      ],
    });

  /** Reads a QR code's text. A relay other than `current` needs the user's word first. */
  async function acceptQr(
    text: string,
    kind: CodeKind,
    current: string,
  ): Promise<QrContent | null> {
    const content = readQr(text);
    if (content?.kind !== kind) {
      const otherKind = kind === "invite" ? "code.isLink" : "code.isInvite";
      showSnackbar(t(content ? otherKind : "code.notOurs"));
      return null;
    }
    const relayUrl = relayOfCode(content.relayUrl, current);
    const warnings = [t("code.otherRelay.message", { relay: relayUrl })];
    if (isSignedIn(useSync.getState())) warnings.push(t("code.otherRelay.signedIn", { current }));
    const isAccepted =
      relayUrl === current ||
      (await confirm({
        title: t("code.otherRelay.title"),
        message: warnings.join("\n\n"),
        confirmLabel: t("code.otherRelay.confirm"),
      }));
    return isAccepted ? { ...content, relayUrl } : null;
  }

  return { askToBring, askToPutBack, acceptQr };
}
