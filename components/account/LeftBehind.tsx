import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import { listLeftBehind } from "@/services/account/move";
import { bringAlong } from "@/services/account/signIn";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";

/** The user's own trackers that stayed with an earlier account, and do not sync. */
export function LeftBehind() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const trackers = useLiveQuery(listLeftBehind);
  if (!trackers?.length) return null;

  async function bring(id: string, name: string) {
    const isSure = await confirm({
      title: t("bring.one.title", { name }),
      message: t("bring.one.message"),
      confirmLabel: t("bring.one.confirm"),
    });
    if (!isSure) return;
    await bringAlong(loadEngine(ctx), id);
    showSnackbar(t("bring.one.done", { name }));
  }

  return (
    <RowGroup title={t("bring.leftBehind")}>
      {trackers.map(({ id, name }) => (
        <Row
          key={id}
          icon="cloud-off-outline"
          label={name}
          detail={t("bring.one.detail")}
          onPress={() => task.runOrTell(() => bring(id, name))}
        />
      ))}
    </RowGroup>
  );
}
