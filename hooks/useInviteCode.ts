import { useEffect, useEffectEvent, useState } from "react";
import { useAccountQuestions } from "@/hooks/useAccountQuestions";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { formatCode, readCode, readQr } from "@/services/crypto/codes";
import { defaultRelayUrl } from "@/services/device/relayAddress";
import { type InvitePreview, previewInvite } from "@/services/sharing/join";
import { SyncError, typingError } from "@/services/sync";
import { useInviteLink } from "@/stores/inviteLink";
import { isSignedIn, loadEngine, useSync } from "@/stores/sync";

/** Takes an invite from typing, a scan or a link, holds it through a sign-in, and opens it. */
export function useInviteCode() {
  const ctx = useAppContext();
  const task = useSyncTask();
  const { acceptQr } = useAccountQuestions();
  const account = useSync((sync) => sync.account);
  const link = useInviteLink((state) => state.link);
  const [typed, setTyped] = useState("");
  const [waiting, setWaiting] = useState<{ code: string; relayUrl: string }>();
  const [preview, setPreview] = useState<InvitePreview>();
  const isIn = isSignedIn({ account });
  const ownRelay = account?.relayUrl ?? defaultRelayUrl();

  const open = async (code: string) => setPreview(await previewInvite(loadEngine(ctx), code));

  async function take(code: string, relayUrl: string) {
    setTyped(formatCode(code));
    setPreview(undefined);
    if (isIn && relayUrl === ownRelay) return open(code);
    setWaiting({ code, relayUrl });
  }
  async function takeQr(text: string) {
    const content = await acceptQr(text, "invite", ownRelay);
    if (content) await take(content.code, content.relayUrl);
  }
  async function takeTyped() {
    // A pasted message has the invite's link among its words.
    const pasted = typed.split(/\s/).find((word) => readQr(word));
    if (pasted) return takeQr(pasted);
    const reading = readCode("invite", typed);
    if ("fault" in reading) throw typingError(reading);
    await take(reading.code, ownRelay);
  }
  const scan = (text: string) => task.run(() => takeQr(text));

  const takeLink = useEffectEvent(scan);
  const isReady = account !== undefined;
  useEffect(() => {
    if (!link || !isReady) return;
    useInviteLink.setState({ link: null });
    void takeLink(link);
  }, [link, isReady]);

  const openWaiting = useEffectEvent((code: string) => {
    setWaiting(undefined);
    void task.run(() => open(code));
  });
  useEffect(() => {
    if (!waiting) return;
    return useSync.subscribe((sync, before) => {
      const isNewSession =
        !isSignedIn(before) || sync.account?.relayUrl !== before.account?.relayUrl;
      if (isSignedIn(sync) && isNewSession) openWaiting(waiting.code);
    });
  }, [waiting]);

  return {
    task,
    typed,
    /** Until the user has signed in on the invite's relay. */
    waiting,
    preview,
    scan,
    submit: () => task.run(takeTyped),
    type(text: string) {
      task.clear();
      setTyped(text);
    },
    /** For a sign-up that has found the invite dead: back to the code, with the reason. */
    refuse() {
      setWaiting(undefined);
      void task.run(() => Promise.reject(new SyncError("inviteInvalid")));
    },
    restart() {
      setWaiting(undefined);
      setPreview(undefined);
    },
  };
}
