import { useTranslation } from "react-i18next";
import { useAppContext } from "@/hooks/useAppContext";
import type { InviteRole } from "@/protocol/values";
import { changeRole, revokeMember } from "@/services/sharing/members";
import { confirm } from "@/stores/dialogs";

/** Changes to someone's access. Each says what it does, and asks first. */
export function useMemberChanges(trackerId: string) {
  const ctx = useAppContext();
  const { t } = useTranslation("sharing");
  return {
    async giveRole(userId: string, name: string, role: InviteRole) {
      const isSure = await confirm({
        title: t(`members.change.${role}.title`, { name }),
        message: `${t(`members.change.${role}.message`)}\n\n${t("members.change.invites")}`,
        confirmLabel: t(`members.make.${role}`),
      });
      if (isSure) await changeRole(ctx, trackerId, userId, role);
    },
    async revoke(userId: string, name: string) {
      const isSure = await confirm({
        title: t("revoke.title", { name }),
        message: `${t("revoke.message")}\n\n${t("revoke.limit")}`,
        confirmLabel: t("revoke.action"),
        destructive: true,
      });
      if (isSure) await revokeMember(ctx, trackerId, userId);
    },
  };
}
