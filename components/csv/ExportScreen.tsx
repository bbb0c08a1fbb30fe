import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FigureRow, LeadCard, RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Notice } from "@/components/ui/Notice";
import { ExpandingRow } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import type { TrackerWithFields } from "@/constants/model";
import { countEntries } from "@/db/entries";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { exportTracker } from "@/services/csv/export";
import { shareDocument } from "@/services/device/documents";
import type { Day, DayRange } from "@/utils/time";

const dayParam = (text = ""): Day | undefined =>
  /^-?\d{1,6}$/.test(text) ? Number(text) : undefined;

/** Undefined when the range is open at both ends. */
function useRangeLabel({ from, to }: DayRange): string | undefined {
  const { t } = useTranslation("csv");
  const { date } = useFormat();
  if (from === undefined) return to === undefined ? undefined : t("export.until", { to: date(to) });
  if (to === undefined) return t("export.since", { from: date(from) });
  return t("export.between", { from: date(from), to: date(to) });
}

export function ExportScreen({ tracker }: { tracker: TrackerWithFields }) {
  const ctx = useAppContext();
  const { t } = useTranslation("csv");
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const range = { from: dayParam(params.from), to: dayParam(params.to) };
  const rangeLabel = useRangeLabel(range);
  const [scope, setScope] = useState<"range" | "all" | null>(null);
  const [state, setState] = useState<"idle" | "busy" | "failed">("idle");
  const days = scope === "range" ? range : undefined;
  const count = useLiveQuery(
    (session) => countEntries(session, tracker, { days }),
    { trackerId: tracker.id },
    days,
  );
  const measured = tracker.fields.filter(({ unit, type }) => unit || type === "duration");

  async function share() {
    setState("busy");
    try {
      await shareDocument(exportTracker(ctx, tracker, days));
      setState("idle");
    } catch {
      setState("failed");
    }
  }

  return (
    <Screen
      title={t("export.title")}
      subtitle={tracker.name}
      backTo={`/tracker/${tracker.id}`}
      footer={
        <Button
          grow
          icon="export-variant"
          label={t("export.action")}
          busy={state === "busy"}
          disabled={!!rangeLabel && !scope}
          onPress={share}
        />
      }
    >
      {state === "failed" && <Notice kind="error" message={t("export.failed")} />}
      <LeadCard
        label={t("export.inFile")}
        value={count === undefined ? "\u00A0" : t("export.entries", { count })}
        detail={t("export.about")}
      />
      {rangeLabel && (
        <ChipGrid
          label={t("export.scope")}
          columns={1}
          options={[
            { value: "range", label: rangeLabel },
            { value: "all", label: t("export.everything") },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <Notice icon="lock-open-variant-outline" message={t("export.unencrypted")} />
      {measured.length > 0 && (
        <RowGroup>
          <ExpandingRow icon="ruler" label={t("export.units")}>
            {measured.map(({ id, label, unit }) => (
              <FigureRow key={id} label={label} value={unit ?? t("export.seconds")} />
            ))}
          </ExpandingRow>
        </RowGroup>
      )}
    </Screen>
  );
}
