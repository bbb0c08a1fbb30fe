import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import { listTrackersThatDiffer, matchOthers } from "@/services/sync";
import { loadEngine } from "@/stores/sync";

/**
 * Lists the trackers in which the user is a viewer and this device holds changes that the relay
 * lacks.
 */
export function ViewerDifferences() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const trackers = useLiveQuery(listTrackersThatDiffer);
  return trackers?.map(({ id, name }) => (
    <Card key={id} title={t("differs.title", { name })}>
      <Text variant="small" tone="muted">
        {t("differs.message")}
      </Text>
      <Button
        mode="tonal"
        label={t("differs.match")}
        onPress={() => task.runOrTell(() => matchOthers(loadEngine(ctx), id))}
      />
    </Card>
  ));
}
