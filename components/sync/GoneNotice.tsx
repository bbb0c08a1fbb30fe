import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { shareDocument } from "@/services/device/documents";
import { dismissNotice, type Notice, unsentEntriesOf } from "@/services/sync/notices";
import { confirm } from "@/stores/dialogs";

/** Says why a tracker went or moved, and offers the entries that could not be sent. */
export function GoneNotice({ notice }: { notice: Notice }) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useTranslation(["sharing", "common"]);
  const { id, kind, trackerName: name, people, unsentCount: count } = notice;
  const names = people.map((label) => label || t("members.unnamed"));

  async function save() {
    const { CSV_DOCUMENT, csvFileName, entriesToCsv } = await import("@/services/csv/export");
    const unsent = await ctx.db.read((session) => unsentEntriesOf(session, id));
    if (!unsent) return;
    const { tracker, entries } = unsent;
    await shareDocument({
      ...CSV_DOCUMENT,
      name: csvFileName(tracker, ctx.now()),
      parts: [entriesToCsv(tracker.fields, entries)],
    });
  }

  async function dismiss() {
    const isSure =
      count === 0 ||
      (await confirm({
        title: t("notices.dropTitle"),
        message: t("notices.drop"),
        confirmLabel: t("common:discard.confirm"),
        destructive: true,
      }));
    if (isSure) await attempt(dismissNotice(ctx, id));
  }

  return (
    <Card title={t(`notices.${kind}.title`, { name })} style={styles.card}>
      <Text variant="small" tone="muted">
        {t(`notices.${kind}.message`, { people: names.join(", ") || t("roles.owner") })}
      </Text>
      {count > 0 && <Text variant="label">{t("notices.unsent", { count })}</Text>}
      <View style={styles.actions}>
        <Button mode="text" label={t("notices.dismiss")} onPress={dismiss} />
        {count > 0 && (
          <Button mode="tonal" label={t("notices.save")} onPress={() => attempt(save())} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingBottom: SPACE.md },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.sm },
});
