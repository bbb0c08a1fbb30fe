import { useTranslation } from "react-i18next";
import { EntrySample } from "@/components/account/EntrySample";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { listSetAsideEntries } from "@/db/sync/setAside";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import { sendSetAsideAgain } from "@/services/sync";
import { showSnackbar } from "@/stores/snackbar";
import { useSync } from "@/stores/sync";

function SetAside({ count }: { count: number }) {
  const ctx = useAppContext();
  const { t } = useTranslation(["account", "common"]);
  const task = useSyncTask();
  const entries = useLiveQuery(listSetAsideEntries);
  const retry = () => sendSetAsideAgain(ctx).then(() => showSnackbar(t("trouble.sendingAgain")));
  return (
    <Card title={t("trouble.setAsideTitle", { count })}>
      <Text variant="small" tone="muted">
        {t("trouble.setAside", { count })}
      </Text>
      {entries && <EntrySample entries={entries} total={count} />}
      <Button mode="tonal" label={t("common:retry")} onPress={() => task.runOrTell(retry)} />
    </Card>
  );
}

/** Records that the relay refused, and records from it that did not open. */
export function UnsyncedRecords() {
  const { t } = useTranslation("account");
  const setAside = useSync(({ state }) => state.setAside);
  const unreadable = useSync(({ state }) => state.unreadable);
  return (
    <>
      {setAside > 0 && <SetAside count={setAside} />}
      {unreadable > 0 && (
        <Notice kind="warning" message={t("trouble.unreadable", { count: unreadable })} />
      )}
    </>
  );
}
