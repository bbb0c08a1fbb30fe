import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { lastImport } from "@/db/imports";
import { useAppContext } from "@/hooks/useAppContext";
import { useCsvWords } from "@/hooks/useCsvImport";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useProblemText } from "@/hooks/useProblemText";
import { useTrackers } from "@/hooks/useTracker";
import { undoLastImport } from "@/services/csv/undo";
import { problemOf } from "@/services/errors";
import { canLog } from "@/services/trackers/access";
import { dismissImportResult } from "@/stores/csvImport";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";

/** Offers to undo this device's last import. Shows nothing if there is none. */
export function UndoImport() {
  const t = useCsvWords();
  const ctx = useAppContext();
  const problemText = useProblemText();
  const last = useLiveQuery(lastImport.get);
  const tracker = useTrackers()?.find(({ id }) => id === last?.trackerId);
  const [isBusy, setIsBusy] = useState(false);
  if (!last || !tracker || !canLog(tracker)) return null;

  async function undo() {
    const question = { title: t("undo.title"), message: t("undo.message") };
    if (!(await confirm({ ...question, confirmLabel: t("undo.action"), destructive: true })))
      return;
    setIsBusy(true);
    try {
      await undoLastImport(ctx);
      dismissImportResult();
      showSnackbar(t("undo.done"));
    } catch (error) {
      showSnackbar(problemText(problemOf(error)));
    }
    setIsBusy(false);
  }

  return (
    <Card>
      <Text>{t("undo.last", { count: last.imported, name: tracker.name })}</Text>
      <Button mode="outlined" label={t("undo.action")} busy={isBusy} onPress={undo} />
    </Card>
  );
}
