import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NameField } from "@/components/sharing/NameField";
import { ROLE_ICONS } from "@/components/sharing/roleIcons";
import { type Invite, ShownInvite, sharingOf } from "@/components/sharing/ShownInvite";
import { Button } from "@/components/ui/Button";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Screen } from "@/components/ui/Screen";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useSharing } from "@/hooks/useSharing";
import { useSyncTask } from "@/hooks/useSyncTask";
import type { InviteRole } from "@/protocol/values";
import { createInvite } from "@/services/sharing/invites";
import { canManage } from "@/services/trackers/access";
import { loadEngine } from "@/stores/sync";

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
      setInvite(await createInvite(loadEngine(ctx), tracker.id, { role, ownerLabel })),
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
