import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Comparisons } from "@/components/compare/Comparisons";
import { FigurePicker } from "@/components/compare/FigurePicker";
import { OverlayCard } from "@/components/compare/OverlayCard";
import { TrackerChoice } from "@/components/compare/TrackerChoice";
import { Segments, Tabs } from "@/components/insights/Choices";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAppTheme } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { useTrackers } from "@/hooks/useTracker";
import { FEWEST_DAYS, FEWEST_EACH } from "@/services/compare/comparisons";
import {
  COMPARE_RANGES,
  type CompareRange,
  firstOutcome,
  loadHistory,
  outcomesOf,
} from "@/services/compare/history";
import { todayOf } from "@/services/insights/periods";
import { MINUTE } from "@/utils/time";

const VIEWS = ["days", "overlay"] as const;
const RANGES = Object.keys(COMPARE_RANGES) as CompareRange[];

function useHistory(tracker: StoredTracker, range: CompareRange) {
  const trackers = [tracker, ...(useTrackers() ?? []).filter(({ id }) => id !== tracker.id)];
  const to = todayOf(tracker, useNow(MINUTE));
  const span = { from: to - COMPARE_RANGES[range], to };
  return useLiveQuery((session) => loadHistory(session, trackers, span), {}, [trackers, span]);
}

export function CompareScreen({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation(["compare", "insights"]);
  const { colors } = useAppTheme();
  const [view, setView] = useState<(typeof VIEWS)[number]>("days");
  const [range, setRange] = useState<CompareRange>("quarter");
  const [firstId, setFirstId] = useState<string>();
  const [secondId, setSecondId] = useState<string>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const history = useHistory(tracker, range);

  const isOverlay = view === "overlay";
  const figures = history ? (isOverlay ? history.figures : outcomesOf(history)) : [];
  const first =
    figures.find(({ id }) => id === firstId) ?? (history && firstOutcome(history, tracker.id));
  const others = figures.filter((figure) => figure !== first);
  const second =
    others.find(({ id }) => id === secondId) ??
    others.find(({ type, byDay }) => type === "amount" && byDay.size >= FEWEST_DAYS) ??
    others[0];

  return (
    <Screen
      title={t("title")}
      subtitle={tracker.name}
      backTo={`/tracker/${tracker.id}/insights`}
      footer={
        <Segments
          label={t("insights:ranges.label")}
          options={RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      }
    >
      {!history && <ActivityIndicator aria-label={t("insights:loading")} color={colors.primary} />}
      {history && !first && (
        <EmptyState
          icon="set-center"
          title={t("tooLittle.title")}
          message={t("tooLittle.message", { days: FEWEST_DAYS, each: FEWEST_EACH })}
        />
      )}
      {history && first && (
        <>
          <Tabs
            label={t("view")}
            options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <RowGroup>
            <FigurePicker
              label={t(isOverlay ? "first" : "outcome")}
              trackerId={tracker.id}
              figures={figures}
              value={first}
              onChange={setFirstId}
            />
            {isOverlay && second && (
              <FigurePicker
                label={t("second")}
                trackerId={tracker.id}
                figures={others}
                value={second}
                onChange={setSecondId}
              />
            )}
            {!isOverlay && history.inUse.size > 1 && (
              <TrackerChoice
                ids={[...history.inUse.keys()]}
                leftOut={leftOut}
                onChange={setLeftOut}
              />
            )}
          </RowGroup>
          {!isOverlay && (
            <Comparisons
              trackerId={tracker.id}
              history={history}
              outcome={first}
              leftOut={leftOut}
            />
          )}
          {isOverlay && second && <OverlayCard history={history} figures={[first, second]} />}
          {isOverlay && !second && <Text tone="muted">{t("overlayNeeds")}</Text>}
        </>
      )}
    </Screen>
  );
}
