import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CardActions } from "@/components/sync/CardActions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import type { TrashGroup } from "@/hooks/useTrash";
import { useDeleterName } from "@/hooks/useVersionAuthor";
import { restoreDeletions } from "@/services/logging/trash";
import { showSnackbar } from "@/stores/snackbar";

export function RestoreAllCard({ tracker, entry, count }: TrashGroup) {
  const { t } = useTranslation("trash");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const name = useDeleterName(tracker, entry);
  const [restoring, setRestoring] = useState(false);

  async function restore() {
    setRestoring(true);
    const restored = await attempt(restoreDeletions(ctx, entry));
    setRestoring(false);
    if (restored) showSnackbar(t("all.restored", { count: restored }));
  }

  return (
    <Card title={tracker.name}>
      <Text>
        {name ? t("all.deletedBy", { name, count }) : t("all.deletedElsewhere", { count })}
      </Text>
      <CardActions>
        <Button mode="tonal" label={t("all.restore")} busy={restoring} onPress={restore} />
      </CardActions>
    </Card>
  );
}
