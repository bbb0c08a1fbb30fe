import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type Comparison, listComparisons } from "@/components/replaced/comparisons";
import { useDifferences } from "@/components/replaced/useDifferences";
import { VersionPanel } from "@/components/replaced/VersionPanel";
import { CardActions } from "@/components/sync/CardActions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { useVersionAuthor } from "@/hooks/useVersionAuthor";
import { describeEntry } from "@/services/logging/describe";
import { canLog } from "@/services/trackers/access";
import { dismissReplacedVersion, restoreReplacedVersion } from "@/services/versions/conflicts";
import type { EntryVersion } from "@/services/versions/history";
import { showSnackbar } from "@/stores/snackbar";
import { momentAt } from "@/utils/time";

export function ReplacedScreen() {
  const { t } = useTranslation(["trash", "common"]);
  const comparisons = useLiveQuery(listComparisons);
  return (
    <Screen title={t("replaced.title")}>
      {comparisons?.length === 0 && (
        <EmptyState
          icon="history"
          title={t("replaced.emptyTitle")}
          message={t("replaced.empty")}
          action={{ label: t("common:done"), onPress: () => goBack() }}
        />
      )}
      {comparisons?.map((comparison) => (
        <TrackerTint key={comparison.id} color={comparison.tracker.color}>
          <ComparisonCard comparison={comparison} />
        </TrackerTint>
      ))}
    </Screen>
  );
}

function ComparisonCard({ comparison }: { comparison: Comparison }) {
  const { id, tracker } = comparison;
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useTranslation("trash");
  const wording = useEntryWording();
  const { current, replaced } = useDifferences(tracker, comparison);
  const authorOf = useVersionAuthor(tracker);
  const savedBy = (version?: EntryVersion) =>
    version && `${authorOf(version)} · ${wording.format.dateTime(momentAt(version.editedAt))}`;

  function subject() {
    if (comparison.kind === "tracker") return t("replaced.settings");
    if (comparison.kind === "field")
      return t("replaced.field", { label: (comparison.current ?? comparison.replaced).label });
    const { kind } = describeEntry(wording, tracker, comparison.replaced.values);
    return [kind, wording.format.dateTime(comparison.replaced)].filter(Boolean).join(" · ");
  }
  const restore = () =>
    restoreReplacedVersion(ctx, id).then(() => showSnackbar(t("replaced.restored")));

  return (
    <Card title={subject()}>
      <Text variant="small" tone="muted" style={styles.subtitle}>
        {tracker.name}
      </Text>
      {replaced.length === 0 ? (
        <Text tone="muted">{t("replaced.unseen")}</Text>
      ) : (
        <>
          <VersionPanel
            trackerId={tracker.id}
            icon={comparison.current ? "check-circle-outline" : "delete-outline"}
            title={t(comparison.current ? "replaced.current" : "replaced.deleted")}
            detail={savedBy(comparison.saved?.current)}
            lines={current}
          />
          <VersionPanel
            trackerId={tracker.id}
            icon="history"
            title={t("replaced.earlier")}
            detail={savedBy(comparison.saved?.replaced)}
            lines={replaced}
          />
        </>
      )}
      <CardActions>
        <Button
          mode="text"
          label={t(comparison.current ? "replaced.dismiss" : "replaced.keepDeleted")}
          onPress={() => attempt(dismissReplacedVersion(ctx, id))}
        />
        {canLog(tracker) && (
          <Button mode="tonal" label={t("replaced.restore")} onPress={() => attempt(restore())} />
        )}
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({ subtitle: { marginTop: -SPACE.md } });
