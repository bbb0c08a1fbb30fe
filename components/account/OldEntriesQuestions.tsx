import { useTranslation } from "react-i18next";
import { EntrySample } from "@/components/account/EntrySample";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import { answerOldEntries, listOldEntriesQuestions } from "@/services/sync";
import { showSnackbar } from "@/stores/snackbar";

/** After 90 days away: entries that only this device has, which may have been deleted elsewhere. */
export function OldEntriesQuestions() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const questions = useLiveQuery(listOldEntriesQuestions);

  async function decide(trackerId: string, answer: "keep" | "remove") {
    await answerOldEntries(ctx, trackerId, answer);
    showSnackbar(t(`away.done.${answer}`));
  }

  return questions?.map(({ trackerId, trackerName: name, count, latest }) => (
    <Card key={trackerId} title={t("away.title", { name })}>
      <Text variant="small" tone="muted">
        {t("away.message", { count })}
      </Text>
      <EntrySample entries={latest} total={count} />
      {(["keep", "remove"] as const).map((answer) => (
        <Button
          key={answer}
          mode={answer === "keep" ? "tonal" : "outlined"}
          label={t(`away.${answer}`)}
          onPress={() => task.runOrTell(() => decide(trackerId, answer))}
        />
      ))}
    </Card>
  ));
}
