import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFigureOrigin } from "@/components/compare/FigurePicker";
import { SplitBars, useSplitWords } from "@/components/compare/SplitBars";
import { Card, RowGroup } from "@/components/ui/Card";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useWording } from "@/hooks/useWording";
import {
  type Comparison,
  compare,
  FEWEST_DAYS,
  FEWEST_EACH,
  isAssociated,
} from "@/services/compare/comparisons";
import type { DailyFigure } from "@/services/compare/dailyFigures";
import type { History } from "@/services/compare/history";
import { groupBy } from "@/services/insights/series";

interface Props {
  trackerId: string;
  history: History;
  outcome: DailyFigure;
  /** Ids of trackers whose factors are not compared. */
  leftOut: string[];
}

/**
 * Each factor that is associated with the outcome gets a card. The others are rows that expand to
 * the same counts.
 */
export function Comparisons({ trackerId, history, outcome, leftOut }: Props) {
  const { t } = useTranslation("compare");
  const word = useWording();
  const words = useSplitWords(outcome);
  const originOf = useFigureOrigin(trackerId);
  const comparisons = useMemo(
    () => compare(history, outcome, leftOut),
    [history, outcome, leftOut],
  );
  const groups = groupBy(comparisons, ({ figure, splits }) => {
    if (figure.isMedicine) return "medicines";
    if (splits.some(isAssociated)) return "links";
    return splits.some(({ verdict }) => verdict === "unclear") ? "unclear" : "tooFew";
  });
  const splits = comparisons.flatMap((comparison) => comparison.splits);
  const isTested = splits.some(({ verdict }) => verdict !== "tooFew");
  const notice = isTested ? "noLinks" : "tooLittle";

  const isOwn = ({ figure }: Comparison) => Number(figure.trackerId === outcome.trackerId);
  const ownFirst = (all: Comparison[] = []) => [...all].sort((a, b) => isOwn(b) - isOwn(a));
  const rows = (group: "unclear" | "medicines" | "tooFew") =>
    groups.has(group) && (
      <RowGroup title={t(group)}>
        {ownFirst(groups.get(group)).map((comparison) => {
          const { figure, label, splits: own } = comparison;
          const [sameDay] = own;
          const link = own.find(isAssociated);
          const days = sameDay ? t("days", { count: sameDay.with.days }) : "";
          return (
            <ExpandingRow
              key={figure.id}
              label={word(label)}
              detail={word([originOf(figure), days, link ? words.verdict(comparison, link) : ""])}
            >
              <SplitBars outcome={outcome} comparison={comparison} />
            </ExpandingRow>
          );
        })}
      </RowGroup>
    );

  return (
    <>
      {!splits.some(isAssociated) && (
        <Card title={t(`${notice}.title`)}>
          <Text variant="small" tone="muted">
            {t(`${notice}.message`, { days: FEWEST_DAYS, each: FEWEST_EACH })}
          </Text>
        </Card>
      )}
      {groups.get("links")?.map((comparison) => (
        <Card
          key={comparison.figure.id}
          title={word(comparison.label)}
          trailing={
            <Text variant="caption" tone="muted" style={styles.origin}>
              {originOf(comparison.figure)}
            </Text>
          }
        >
          <SplitBars outcome={outcome} comparison={comparison} />
        </Card>
      ))}
      {isTested && (
        <Text variant="caption" tone="muted">
          {t("note")}
        </Text>
      )}
      {rows("medicines")}
      {groups.has("medicines") && (
        <Text variant="caption" tone="muted">
          {t("medicineNote")}
        </Text>
      )}
      {rows("unclear")}
      {rows("tooFew")}
    </>
  );
}

const styles = StyleSheet.create({ origin: { maxWidth: "45%", textAlign: "right" } });
