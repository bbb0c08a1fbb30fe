import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Working } from "@/components/account/Working";
import { NameField } from "@/components/sharing/NameField";
import { Progress } from "@/components/sync/Progress";
import { Button } from "@/components/ui/Button";
import { Card, FigureRow } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { useTracker } from "@/hooks/useTracker";
import { type InvitePreview, joinTracker } from "@/services/sharing/join";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine, useSync } from "@/stores/sync";

export function JoinPreview({ preview, onBack }: { preview: InvitePreview; onBack: () => void }) {
  const ctx = useAppContext();
  const { t } = useTranslation(["sharing", "account"]);
  const task = useSyncTask();
  const { trackerId, trackerName: name, icon, ownerLabel, role } = preview;
  const [label, setLabel] = useState("");
  const [hasJoined, setJoined] = useState(false);
  const download = useSync(({ state }) => state.download);
  const tracker = useTracker(trackerId);
  // A join that lost its connection finishes by itself.
  const hasArrived = !!tracker && (hasJoined || task.code === "offline");

  useEffect(() => {
    if (!hasArrived) return;
    showSnackbar(t("join.done", { name }));
    router.replace(`/tracker/${trackerId}`);
  }, [hasArrived, name, trackerId, t]);

  if (hasJoined) {
    return (
      <Screen title={t("join.title")}>
        <Working label={t("join.fetching", { name })} />
        {download && <Progress label={t("account:status.download")} {...download} />}
      </Screen>
    );
  }
  const join = () =>
    task.run(async () => {
      await joinTracker(loadEngine(ctx), preview, label);
      setJoined(true);
    });
  return (
    <Screen
      title={t("join.title")}
      onBack={onBack}
      footer={<Button grow label={t("join.action")} busy={task.isBusy} onPress={join} />}
    >
      <EmptyState icon={icon} title={name} />
      <Card>
        <FigureRow label={t("roles.owner")} value={ownerLabel} />
        <FigureRow label={t("join.role")} value={t(`roles.${role}`)} detail={t(`can.${role}`)} />
      </Card>
      <NameField task={task} value={label} onChangeText={setLabel} onSubmitEditing={join} />
    </Screen>
  );
}
