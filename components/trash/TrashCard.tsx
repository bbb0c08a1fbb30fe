import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useAttempt } from "@/hooks/useProblemText";
import type { TrashItem } from "@/hooks/useTrash";
import { useDeleterName } from "@/hooks/useVersionAuthor";
import { describeEntry } from "@/services/logging/describe";
import { eraseTracker, restoreTracker } from "@/services/logging/trackerTrash";
import { eraseEntry, restoreEntry, trashExpiry } from "@/services/logging/trash";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";
import { DAY, dayOf, momentAt } from "@/utils/time";

export function TrashCard({ item, now }: { item: TrashItem; now: number }) {
  const { tracker, entry, trashedAt } = item;
  const { t } = useTranslation("trash");
  const ctx = useAppContext();
  const wording = useEntryWording();
  const attempt = useAttempt();
  const [restoring, setRestoring] = useState(false);
  const what = entry ? "entry" : "tracker";
  const described = entry && describeEntry(wording, tracker, entry.values);
  const name = [tracker.name, described?.kind].filter(Boolean).join(" · ");
  const when = entry && wording.format.dateTime(entry, dayOf(momentAt(now)));
  const contents = [...(described?.details ?? []), entry?.note].filter(Boolean).join(" · ");
  const deleter = useDeleterName(tracker, entry);
  const isFromElsewhere = entry && entry.authorDeviceId !== ctx.identity.deviceId;
  const daysLeft = Math.max(1, Math.ceil((trashExpiry(trashedAt) - now) / DAY));

  async function restore() {
    setRestoring(true);
    const write = entry ? restoreEntry(ctx, tracker.id, entry.id) : restoreTracker(ctx, tracker.id);
    if (await attempt(write.then(() => true))) showSnackbar(t(`${what}.restored`));
    else setRestoring(false);
  }

  async function erase() {
    const agreed = await confirm({
      title: t(`${what}.eraseTitle`, { name }),
      message: [
        t(`${what}.eraseMessage`),
        tracker.ownerUserId && t("eraseElsewhere", { days: LIMITS.trashDays }),
      ]
        .filter(Boolean)
        .join(" "),
      confirmLabel: t("erase"),
      destructive: true,
    });
    if (!agreed) return;
    await attempt(entry ? eraseEntry(ctx, tracker.id, entry.id) : eraseTracker(ctx, tracker.id));
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.top}>
        <IconBadge name={described?.icon ?? tracker.icon} size={40} />
        <View style={styles.grow}>
          <Text variant="strong">{name}</Text>
          {contents ? (
            <Text variant="small" numberOfLines={2}>
              {contents}
            </Text>
          ) : null}
          <Text variant="small" tone="muted">
            {when ?? t("tracker.withEntries")}
          </Text>
          {isFromElsewhere && (
            <Text variant="small" tone="muted">
              {deleter ? t("entry.deletedBy", { name: deleter }) : t("entry.deletedElsewhere")}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.bottom}>
        <Text variant="small" tone={daysLeft <= 3 ? "warning" : "muted"} style={styles.grow}>
          {t("daysLeft", { count: daysLeft })}
        </Text>
        <IconButton
          icon="delete-forever-outline"
          label={t("eraseNamed", { name })}
          onPress={erase}
        />
        <Button
          mode="tonal"
          label={t("restore")}
          aria-label={t("restoreNamed", { name })}
          busy={restoring}
          onPress={restore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.md },
  top: { flexDirection: "row", gap: SPACE.md },
  bottom: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  grow: { flex: 1 },
});
