import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SignInForm } from "@/components/account/SignInForm";
import { LeaveRow } from "@/components/sharing/LeaveRow";
import { MemberList } from "@/components/sharing/MemberList";
import { OpenInvites } from "@/components/sharing/OpenInvites";
import { Progress } from "@/components/sync/Progress";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { StoredTracker } from "@/db/trackers";
import { useSharing } from "@/hooks/useSharing";
import { canManage } from "@/services/trackers/access";
import { isSignedIn, useSync } from "@/stores/sync";

export function SharingScreen({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("sharing");
  const { id, name, ownerUserId } = tracker;
  const account = useSync((sync) => sync.account);
  const sharing = useSharing(id);
  if (account === undefined || !sharing) return null;

  const isOwner = canManage(tracker);
  const frame = { title: t("title"), subtitle: name, backTo: `/tracker/${id}` } as const;
  if (!isSignedIn({ account })) {
    return (
      <Screen {...frame}>
        <SignInForm>
          <Notice
            icon="shield-lock-outline"
            title={t("signIn.title")}
            message={t("signIn.message", { name })}
          />
        </SignInForm>
      </Screen>
    );
  }
  if (isOwner && ownerUserId && ownerUserId !== account?.userId) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="cloud-off-outline"
          title={t("leftBehind.title")}
          message={t("leftBehind.message")}
          action={{ label: t("leftBehind.action"), onPress: () => router.navigate("/account") }}
        />
      </Screen>
    );
  }

  const { members, isReencrypting } = sharing;
  const invite = () => router.navigate(`/tracker/${id}/invite`);
  return (
    <Screen
      {...frame}
      footer={
        isOwner && (
          <Button grow icon="account-plus-outline" label={t("invite.action")} onPress={invite} />
        )
      }
    >
      {members.length > 1 ? (
        <MemberList trackerId={id} members={members} isOwner={isOwner} />
      ) : (
        <EmptyState
          icon="account-multiple-outline"
          title={t("alone.title", { name })}
          message={t("alone.message")}
        />
      )}
      {isReencrypting && <Reencryption trackerId={id} />}
      {isOwner ? <OpenInvites trackerId={id} members={members} /> : <LeaveRow tracker={tracker} />}
    </Screen>
  );
}

function Reencryption({ trackerId }: { trackerId: string }) {
  const { t } = useTranslation("sharing");
  const progress = useSync(({ state }) => state.reencryption);
  return (
    <Card title={t("reseal.title")}>
      <Text variant="small" tone="muted">
        {t("reseal.message")}
      </Text>
      {progress?.trackerId === trackerId && (
        <Progress label={t(`reseal.${progress.of}`)} done={progress.done} total={progress.total} />
      )}
    </Card>
  );
}
