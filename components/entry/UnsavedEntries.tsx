import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardActions } from "@/components/sync/CardActions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { resumeEditor } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { useTracker } from "@/hooks/useTracker";
import { describeEntry } from "@/services/logging/describe";
import {
  clearDraft,
  reopenUnsaved,
  type UnsavedEntry,
  unsavedEntries,
} from "@/services/logging/drafts";
import { entryOf } from "@/services/logging/form";
import { canLog } from "@/services/trackers/access";
import { confirm } from "@/stores/dialogs";

/**
 * Offers to reopen drafts that were being typed when the user lost the right to log. It covers one
 * tracker, or all.
 */
export function UnsavedEntries({ trackerId }: { trackerId?: string }) {
  const all = useLiveQuery(unsavedEntries.get) ?? [];
  return all
    .filter((unsaved) => trackerId === undefined || unsaved.trackerId === trackerId)
    .map((unsaved) => (
      <UnsavedCard key={unsaved.opened.id} unsaved={unsaved} isInTracker={!!trackerId} />
    ));
}

function UnsavedCard({ unsaved, isInTracker }: { unsaved: UnsavedEntry; isInTracker: boolean }) {
  const { tracker, opened, isNew, form } = unsaved;
  const { t } = useTranslation(["logging", "common", "sharing"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const wording = useEntryWording();
  const current = useTracker(unsaved.trackerId);
  const isWritable = !!current && canLog(current);
  const mark = wording.format.decimalMark;
  const entry = entryOf({ fields: tracker.fields, opened, isNew, mark }, form);
  const { kind, details } = describeEntry(wording, tracker, entry.values);
  const photos = entry.photos.length > 0 && t("entry.photos", { count: entry.photos.length });
  const facts = [kind, ...details, wording.format.dateTime(entry), photos].filter(Boolean);

  async function reopen() {
    const copyName = t("sharing:notices.keptName", { name: tracker.name });
    const draft = await attempt(reopenUnsaved(ctx, unsaved, copyName));
    if (!draft) return;
    // So that closing the editor returns to the tracker that it saved in, and not to the lost one.
    (isInTracker ? router.replace : router.navigate)(`/tracker/${draft.trackerId}`);
    resumeEditor(draft.trackerId, draft);
  }

  async function discard() {
    const isSure = await confirm({
      title: t("common:discard.title"),
      message: t("common:discard.message"),
      confirmLabel: t("common:discard.confirm"),
      destructive: true,
    });
    if (isSure) await attempt(ctx.db.write((tx) => clearDraft(tx, opened.id)));
  }

  return (
    <Card title={t("unsaved.title", { name: tracker.name })} style={styles.card}>
      <Text variant="small" tone="muted">
        {t("unsaved.message")}
      </Text>
      <Text selectable>{[facts.join(" · "), entry.note].filter(Boolean).join("\n")}</Text>
      <CardActions>
        <Button mode="text" label={t("common:discard.confirm")} onPress={discard} />
        <Button
          mode="tonal"
          label={t(isWritable ? "unsaved.finish" : "unsaved.finishInCopy")}
          onPress={reopen}
        />
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingBottom: SPACE.md } });
