import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useRelayQuery } from "@/hooks/useRelayQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import {
  cancelLinkCode,
  createLinkCode,
  listDevices,
  type ShownCode,
} from "@/services/account/devices";
import { acknowledgeDevice } from "@/services/accountStore";
import type { Device } from "@/services/sync";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";
import { SECOND } from "@/utils/time";

/** A link code that lives while its screen does. The screen closes once a device has used it. */
export function useLinkCode() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const [made, setMade] = useState<{ shown: ShownCode; known: Device[] }>();

  const make = () =>
    task.run(async () => {
      setMade(undefined);
      const known = await listDevices(loadEngine(ctx));
      setMade({ known, shown: await createLinkCode(loadEngine(ctx)) });
    });
  const makeFirst = useEffectEvent(make);
  useEffect(() => void makeFirst(), []);

  useEffect(() => {
    if (!made) return;
    const engine = loadEngine(ctx);
    return () => void cancelLinkCode(engine, made.shown.code).catch(() => {});
  }, [ctx, made]);

  const { value: linked } = useRelayQuery(
    async (engine) => {
      if (!made || made.shown.expiresAt < ctx.now()) return;
      const devices = await listDevices(engine);
      const known = new Set(made.known.map(({ publicKey }) => publicKey));
      const added = devices.find(({ publicKey }) => !known.has(publicKey));
      // This screen announces the new device, so Home need not.
      if (added) await acknowledgeDevice(ctx, added.publicKey);
      return added;
    },
    null,
    2 * SECOND,
  );
  const linkedName = linked && (linked.name || t("devices.unnamed"));
  useEffect(() => {
    if (!linkedName) return;
    showSnackbar(t("linkCode.linked", { name: linkedName }));
    goBack("/account");
  }, [linkedName, t]);

  return { shown: made?.shown, error: task.error, make };
}
