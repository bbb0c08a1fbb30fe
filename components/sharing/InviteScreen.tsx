import { Redirect } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeCard } from "@/components/account/CodeCard";
import { NameField } from "@/components/sharing/NameField";
import { ROLE_ICONS } from "@/components/sharing/roleIcons";
import { Button } from "@/components/ui/Button";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { StoredTracker } from "@/db/trackers";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useOpenInvites, useSharing } from "@/hooks/useSharing";
import { useSyncTask } from "@/hooks/useSyncTask";
import type { InviteRole } from "@/protocol/values";
import { createInvite } from "@/services/sharing/invites";
import type { MemberView } from "@/services/sharing/members";
import { canManage } from "@/services/trackers/access";
import { showSnackbar } from "@/stores/snackbar";
import { engineOf } from "@/stores/syncEngine";

type Invite = Awaited<ReturnType<typeof createInvite>>;

const sharingOf = (trackerId: string) => `/tracker/${trackerId}/sharing` as const;

export function InviteScreen({ tracker }: { tracker: StoredTracker }) {
  const ctx = useAppContext();
  const { t } = useTranslation("sharing");
  const task = useSyncTask();
  const members = useSharing(tracker.id)?.members;
  const [role, setRole] = useState<InviteRole>("editor");
  const [ownerLabel, setOwnerLabel] = useState(tracker.ownerLabel ?? "");
  const [invite, setInvite] = useState<Invite>();

  if (!canManage(tracker)) return <Redirect href={sharingOf(tracker.id)} />;
  if (invite && members) {
    return <ShownInvite {...{ tracker, invite, members }} onRenew={() => setInvite(undefined)} />;
  }
  const create = () =>
    task.run(async () =>
      setInvite(await createInvite(engineOf(ctx), tracker.id, { role, ownerLabel })),
    );
  return (
    <Screen
      title={t("invite.title")}
      subtitle={tracker.name}
      backTo={sharingOf(tracker.id)}
      footer={
        <Button grow icon="qrcode" label={t("invite.create")} busy={task.isBusy} onPress={create} />
      }
    >
      <ChipGrid
        label={t("invite.role")}
        hint={t(`invite.suits.${role}`)}
        options={(["editor", "viewer"] as const).map((value) => ({
          value,
          label: t(`roles.${value}`),
          icon: ROLE_ICONS[value],
        }))}
        value={role}
        onChange={setRole}
      />
      <NameField
        task={task}
        value={ownerLabel}
        onChangeText={setOwnerLabel}
        onSubmitEditing={create}
      />
    </Screen>
  );
}

interface ShownProps {
  tracker: StoredTracker;
  invite: Invite;
  members: MemberView[];
  onRenew: () => void;
}

/** Closes by itself once this invite has let someone in. */
function ShownInvite({ tracker: { id, name }, invite, members, onRenew }: ShownProps) {
  const { t } = useTranslation(["sharing", "common"]);
  const [known] = useState(() => members.map(({ userId }) => userId));
  const isSpent = useOpenInvites(id, members).value?.every((open) => open.id !== invite.id);
  const newcomer = members.filter(({ userId }) => !known.includes(userId)).at(-1);
  const joined = isSpent && newcomer && (newcomer.label || t("members.unnamed"));

  useEffect(() => {
    if (!joined) return;
    showSnackbar(t("invite.joined", { name: joined }));
    goBack(sharingOf(id));
  }, [joined, id, t]);

  return (
    <Screen
      title={t("invite.title")}
      subtitle={`${name} · ${t(`roles.${invite.role}`)}`}
      backTo={sharingOf(id)}
      footer={<Button grow label={t("common:done")} onPress={() => goBack(sharingOf(id))} />}
    >
      <CodeCard shown={invite} onRenew={onRenew} />
      <Text tone="muted">{t("invite.steps")}</Text>
    </Screen>
  );
}
