// Trackers that do not sync until the user has decided something about them.
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card, RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSyncTask } from "@/hooks/useSyncTask";
import { listLeftBehind } from "@/services/account/move";
import { bringAlong } from "@/services/account/signIn";
import { answerOldEntries, listOldEntriesQuestions } from "@/services/sync/refetch";
import { engineOf } from "@/stores/syncEngine";

export function OldEntriesQuestions() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const questions = useLiveQuery(listOldEntriesQuestions, { tables: ["links"] });
  return questions?.map(({ trackerId, trackerName: name, count }) => (
    <Card key={trackerId} title={t("away.title", { name })}>
      <Text tone="muted">{t("away.message", { count })}</Text>
      {(["keep", "remove"] as const).map((answer) => (
        <Button
          key={answer}
          mode={answer === "keep" ? "tonal" : "outlined"}
          label={t(`away.${answer}`)}
          onPress={() => task.runOrTell(() => answerOldEntries(ctx, trackerId, answer))}
        />
      ))}
    </Card>
  ));
}

export function LeftBehind() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const trackers = useLiveQuery(listLeftBehind, { tables: ["trackers"] });
  if (!trackers?.length) return null;
  return (
    <RowGroup title={t("bring.leftBehind")}>
      {trackers.map(({ id, name }) => (
        <Row
          key={id}
          icon="cloud-upload-outline"
          label={name}
          detail={t("bring.one")}
          trailing={null}
          disabled={task.isBusy}
          onPress={() => task.runOrTell(() => bringAlong(engineOf(ctx), id))}
        />
      ))}
    </RowGroup>
  );
}
