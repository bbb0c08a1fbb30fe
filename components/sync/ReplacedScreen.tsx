import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { differencesOf } from "@/components/sync/differences";
import { Button } from "@/components/ui/Button";
import { Card, Divider } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { Session } from "@/db/database";
import { findRow } from "@/db/records";
import { entries } from "@/db/schema/records";
import { listTrackers } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { describeEntry } from "@/services/logging/describe";
import {
  dismissReplacedVersion,
  listReplacedVersions,
  restoreReplacedVersion,
} from "@/services/sync/replaced";
import { canLog } from "@/services/trackers/access";
import { showSnackbar } from "@/stores/snackbar";

const SHOWN_AT_ONCE = 30;

async function listComparisons(session: Session) {
  const trackers = await listTrackers(session);
  const comparisons = [];
  for (const version of await listReplacedVersions(session)) {
    const tracker = trackers.find(({ id }) => id === version.trackerId);
    if (!tracker || comparisons.length === SHOWN_AT_ONCE) continue;
    const row = await findRow(session, entries, tracker.id, version.recordId);
    comparisons.push({ tracker, version, entry: row?.deleted ? undefined : row });
  }
  return comparisons;
}

export function ReplacedScreen() {
  const { t } = useTranslation("account");
  const comparisons = useLiveQuery(listComparisons, {
    tables: ["replacedVersions", "trackers", "fields", "entries"],
  });
  return (
    <Screen title={t("replaced.title")}>
      {comparisons?.length === 0 && (
        <EmptyState icon="history" title={t("replaced.emptyTitle")} message={t("replaced.empty")} />
      )}
      {comparisons?.map((comparison) => (
        <TrackerTint key={comparison.version.id} color={comparison.tracker.color}>
          <Comparison {...comparison} />
        </TrackerTint>
      ))}
    </Screen>
  );
}

function Comparison(props: Awaited<ReturnType<typeof listComparisons>>[number]) {
  const { tracker, version, entry } = props;
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useTranslation("account");
  const wording = useEntryWording();
  const { lines, isDeleted } = differencesOf({ ...wording, account: t }, tracker, version, entry);

  function subject() {
    if (version.kind === "tracker") return t("replaced.settings");
    if (version.kind === "field") return t("replaced.field", { label: version.content.label });
    const { kind } = describeEntry(wording, tracker, version.content.values);
    return [kind, wording.format.dateTime(version.content)].filter(Boolean).join(" · ");
  }
  const restore = () =>
    restoreReplacedVersion(ctx, version.id).then(() => showSnackbar(t("replaced.restored")));

  return (
    <Card title={tracker.name}>
      <Text tone="muted" style={styles.subject}>
        {subject()}
      </Text>
      <View aria-hidden style={styles.row}>
        <Text variant="label" tone="accent" style={styles.cell}>
          {t(isDeleted ? "replaced.deleted" : "replaced.current")}
        </Text>
        <Text variant="label" tone="accent" style={styles.cell}>
          {t("replaced.earlier")}
        </Text>
      </View>
      <Divider />
      {lines.map(({ key, label, current, replaced }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={t("replaced.spoken", { label, current, replaced })}
        >
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <View style={styles.row}>
            <Text style={styles.cell}>{current || "–"}</Text>
            <Text style={styles.cell}>{replaced || "–"}</Text>
          </View>
        </View>
      ))}
      {lines.length === 0 && <Text tone="muted">{t("replaced.unseen")}</Text>}
      <View style={styles.row}>
        <Button
          mode="outlined"
          label={t("replaced.dismiss")}
          onPress={() => attempt(dismissReplacedVersion(ctx, version.id))}
          style={[styles.cell, styles.button]}
        />
        <Button
          mode="tonal"
          label={t("replaced.restore")}
          disabled={!canLog(tracker)}
          onPress={() => attempt(restore())}
          style={[styles.cell, styles.button]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  subject: { marginTop: -SPACE.md },
  row: { flexDirection: "row", gap: SPACE.md },
  cell: { flex: 1 },
  button: { paddingHorizontal: SPACE.xs },
});
