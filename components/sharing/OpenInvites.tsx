import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useOpenInvites } from "@/hooks/useSharing";
import { useSyncTask } from "@/hooks/useSyncTask";
import { cancelInvite, type OpenInvite } from "@/services/sharing/invites";
import type { MemberView } from "@/services/sharing/members";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";
import { MINUTE } from "@/utils/time";

export function OpenInvites({ trackerId, members }: { trackerId: string; members: MemberView[] }) {
  const ctx = useAppContext();
  const { t } = useTranslation(["sharing", "common"]);
  const format = useFormat();
  const now = useNow(MINUTE);
  const task = useSyncTask();
  const { value: invites, hasFailed, refresh } = useOpenInvites(trackerId, members);

  async function cancel(invite: OpenInvite) {
    const used = await cancelInvite(loadEngine(ctx), trackerId, invite);
    const name = used?.usedBy || t("members.unnamed");
    showSnackbar(used ? t("invite.used", { name }) : t("invite.cancelled"));
    refresh();
  }

  if (!invites?.length) {
    return hasFailed ? (
      <Text variant="small" tone="muted">
        {t("invite.unavailable")}
      </Text>
    ) : null;
  }
  return (
    <RowGroup title={t("invite.open")}>
      {invites.map((invite) => {
        const { id, role, expiresAt } = invite;
        const words = {
          role: t(`roles.${role}`),
          left: t("invite.left", { span: format.span(Math.max(0, expiresAt - now)) }),
        };
        return (
          <Row
            key={id}
            icon="qrcode"
            label={words.role}
            detail={words.left}
            trailing={
              <Button
                mode="text"
                label={t("common:cancel")}
                aria-label={t("invite.cancel", words)}
                disabled={task.isBusy}
                onPress={() => task.runOrTell(() => cancel(invite))}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
