import { useTranslation } from "react-i18next";
import { ROLE_ICONS } from "@/components/sharing/roleIcons";
import { RowGroup } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { useAppContext } from "@/hooks/useAppContext";
import { useMemberChanges } from "@/hooks/useMemberChanges";
import { useSyncTask } from "@/hooks/useSyncTask";
import { cancelMemberChange, confirmMembers, type MemberView } from "@/services/sharing/members";
import { choose } from "@/stores/dialogs";

interface Props {
  trackerId: string;
  members: MemberView[];
  isOwner: boolean;
}

export function MemberList({ trackerId, members, isOwner }: Props) {
  const ctx = useAppContext();
  const { t } = useTranslation("sharing");
  const task = useSyncTask();
  const { giveRole, revoke } = useMemberChanges(trackerId);
  const nameOf = ({ label }: MemberView) => label || t("members.unnamed");
  const newcomers = members.filter(({ isUnseen }) => isUnseen);

  function detailOf({ role, pending }: MemberView) {
    if (pending === "revoke") return t("members.pendingRevoke");
    if (pending) return t("members.pendingRole", { role: t(`roles.${pending}`) });
    return `${t(`roles.${role}`)} · ${t(`can.${role}`)}`;
  }

  async function manage(member: MemberView) {
    const { userId, pending } = member;
    const name = nameOf(member);
    const role = member.role === "viewer" ? "editor" : "viewer";
    const answer = await choose({
      title: name,
      message: detailOf(member),
      choices: [
        pending
          ? { value: "undo", label: t("members.undo"), icon: "undo" }
          : { value: "role", label: t(`members.make.${role}`), icon: ROLE_ICONS[role] },
        {
          value: "revoke",
          label: t("revoke.action"),
          icon: "account-remove-outline",
          destructive: true,
        },
      ],
    });
    if (answer === "undo") await cancelMemberChange(ctx, trackerId, userId);
    if (answer === "role") await giveRole(userId, name, role);
    if (answer === "revoke") await revoke(userId, name);
  }

  return (
    <>
      {newcomers.length > 0 && (
        <Notice
          kind="warning"
          title={t("members.grewTitle", { people: newcomers.map(nameOf).join(", ") })}
          message={t("members.grew")}
          action={{
            label: t("members.grewConfirm"),
            onPress: () => task.runOrTell(() => confirmMembers(ctx, trackerId)),
          }}
        />
      )}
      <RowGroup title={t("members.title")}>
        {members.map((member) => (
          <Row
            key={member.userId}
            leading={
              <IconBadge size={40} name={member.pending ? "timer-sand" : ROLE_ICONS[member.role]} />
            }
            label={member.isMe ? t("members.you", { name: nameOf(member) }) : nameOf(member)}
            detail={detailOf(member)}
            onPress={
              isOwner && !member.isMe ? () => task.runOrTell(() => manage(member)) : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
