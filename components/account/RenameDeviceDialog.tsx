import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { TextField } from "@/components/ui/TextField";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { renameThisDevice } from "@/services/account/devices";
import { loadEngine } from "@/stores/sync";

export function RenameDeviceDialog({ name, onClose }: { name: string; onClose: () => void }) {
  const ctx = useAppContext();
  const { t } = useTranslation(["account", "common"]);
  const task = useSyncTask();
  const [typed, setTyped] = useState(name);
  const save = () => task.run(() => renameThisDevice(loadEngine(ctx), typed).then(onClose));

  return (
    <Dialog
      title={t("devices.rename")}
      onDismiss={onClose}
      actions={
        <>
          <Button mode="text" label={t("common:cancel")} onPress={onClose} />
          <Button label={t("common:save")} busy={task.isBusy} onPress={save} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("devices.name")}
        hint={t("devices.nameHint")}
        error={task.error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
