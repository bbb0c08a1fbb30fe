import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RenameDeviceDialog } from "@/components/account/RenameDeviceDialog";
import { IconButton } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useRelayQuery } from "@/hooks/useRelayQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import { listDevices, signOutDevice } from "@/services/account/devices";
import type { Device } from "@/services/sync";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";
import { MINUTE } from "@/utils/time";

export function DeviceList() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const format = useFormat();
  const now = useNow(MINUTE);
  const task = useSyncTask();
  const [renaming, setRenaming] = useState<Device>();
  const { value: devices, hasFailed, refresh } = useRelayQuery(listDevices, null, MINUTE);

  async function signOut(deviceId: string, name: string) {
    const isSure = await confirm({
      title: t("devices.signOutTitle", { name }),
      message: t("devices.signOutMessage"),
      confirmLabel: t("signOut.action"),
    });
    if (!isSure) return;
    await signOutDevice(loadEngine(ctx), deviceId);
    showSnackbar(t("devices.signedOut", { name }));
    refresh();
  }

  function detailOf({ isThisDevice, lastSyncAt, addedAt }: Device) {
    if (isThisDevice) return t("devices.thisOne");
    // The relay's clock may be ahead of this one.
    const ago = (instant: number) => format.relative(Math.min(instant, now), now);
    const linked = t("devices.linked", { when: ago(addedAt) });
    if (lastSyncAt === null) return linked;
    return `${linked}\n${t("status.lastSync", { when: ago(lastSyncAt) })}`;
  }

  function endRenaming() {
    setRenaming(undefined);
    refresh();
  }

  return (
    <>
      <RowGroup title={t("devices.title")}>
        <Row
          icon="cellphone-link"
          label={t("linkCode.title")}
          detail={t("linkCode.detail")}
          onPress={() => router.navigate("/account/code")}
        />
        {devices?.map((device) => {
          const name = device.name || t("devices.unnamed");
          return (
            <Row
              key={device.deviceId}
              icon={device.isThisDevice ? "cellphone-check" : "devices"}
              label={name}
              detail={detailOf(device)}
              trailing={
                device.isThisDevice ? (
                  <IconButton
                    icon="pencil-outline"
                    label={t("devices.rename")}
                    onPress={() => setRenaming(device)}
                  />
                ) : (
                  <IconButton
                    icon="logout"
                    label={t("devices.signOut", { name })}
                    onPress={() => task.runOrTell(() => signOut(device.deviceId, name))}
                  />
                )
              }
            />
          );
        })}
        {!devices && (
          <Row icon="devices" label={t(hasFailed ? "devices.unavailable" : "devices.loading")} />
        )}
      </RowGroup>
      {renaming && <RenameDeviceDialog name={renaming.name} onClose={endRenaming} />}
    </>
  );
}
