import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeCard } from "@/components/account/CodeCard";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { StoredTracker } from "@/db/trackers";
import { goBack } from "@/hooks/goBack";
import { useAttempt } from "@/hooks/useProblemText";
import { useOpenInvites } from "@/hooks/useSharing";
import { shareMessage } from "@/services/device/shareSheet";
import type { createInvite } from "@/services/sharing/invites";
import type { MemberView } from "@/services/sharing/members";
import { showSnackbar } from "@/stores/snackbar";

export type Invite = Awaited<ReturnType<typeof createInvite>>;

export const sharingOf = (trackerId: string) => `/tracker/${trackerId}/sharing` as const;

interface Props {
  tracker: StoredTracker;
  invite: Invite;
  members: MemberView[];
  onRenew: () => void;
}

/** Closes by itself once this invite has let someone in. */
export function ShownInvite({ tracker: { id, name }, invite, members, onRenew }: Props) {
  const { t } = useTranslation(["sharing", "common"]);
  const [known] = useState(() => members.map(({ userId }) => userId));
  const isSpent = useOpenInvites(id, members).value?.every((open) => open.id !== invite.id);
  const newcomer = members.filter(({ userId }) => !known.includes(userId)).at(-1);
  const joined = isSpent && newcomer && (newcomer.label || t("members.unnamed"));

  const attempt = useAttempt();
  const send = () =>
    shareMessage && attempt(shareMessage(t("invite.message", { link: invite.qr })));

  useEffect(() => {
    if (!joined) return;
    showSnackbar(t("invite.joined", { name: joined }));
    goBack(sharingOf(id));
  }, [joined, id, t]);

  return (
    <Screen
      title={t("invite.title")}
      subtitle={`${t(`roles.${invite.role}`)} · ${name}`}
      backTo={sharingOf(id)}
      footer={<Button grow label={t("common:done")} onPress={() => goBack(sharingOf(id))} />}
    >
      {isSpent && !joined ? (
        <Notice
          kind="warning"
          title={t("invite.endedTitle")}
          message={t("invite.ended")}
          action={{ label: t("invite.create"), onPress: onRenew }}
        />
      ) : (
        <>
          <CodeCard shown={invite} onRenew={onRenew}>
            {shareMessage && (
              <Button mode="tonal" icon="send-outline" label={t("invite.send")} onPress={send} />
            )}
          </CodeCard>
          <Text tone="muted">{t("invite.steps")}</Text>
        </>
      )}
    </Screen>
  );
}
