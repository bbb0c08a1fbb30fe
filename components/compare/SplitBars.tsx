import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import {
  type Comparison,
  isAssociated,
  type Side,
  type Split,
} from "@/services/compare/comparisons";
import type { DailyFigure } from "@/services/compare/dailyFigures";
import { amountOf } from "@/services/insights/phrases";

const SIDES = ["with", "without"] as const;

export function useSplitWords(outcome: DailyFigure) {
  const { t } = useTranslation("compare");
  const word = useWording();
  const format = useFormat();
  const isEvent = outcome.type === "event";
  return {
    average({ average }: Side): string {
      if (average === null) return word({ key: "unknown" });
      return isEvent ? format.percent(average) : word(amountOf(outcome.measure, average));
    },
    days: ({ days: count, average }: Side): string =>
      isEvent
        ? t("hitDays", { count, hits: Math.round(count * (average ?? 0)) })
        : t("days", { count }),
    verdict({ figure }: Comparison, { verdict }: Split): string {
      if (verdict === "unclear" || verdict === "tooFew") return t(verdict);
      // A medicine gets neutral words: "goes with a better mood" would read as advice to take it.
      if (figure.isMedicine) return t("link.medicine");
      return t(`link.${outcome.type}.${verdict}`, { name: word(outcome.label) });
    },
  };
}

interface Props {
  outcome: DailyFigure;
  comparison: Comparison;
}

/** The outcome with and without a factor, on the same day and the next. */
export function SplitBars({ outcome, comparison }: Props) {
  const { t } = useTranslation("compare");
  const { colors } = useAppTheme();
  const words = useSplitWords(outcome);
  const { splits } = comparison;
  const sizes = splits.flatMap((split) => SIDES.map((side) => Math.abs(split[side].average ?? 0)));
  const full = outcome.measure.outOf ?? (outcome.type === "event" ? 1 : Math.max(...sizes) || 1);
  return splits.map((split) => (
    <View key={split.timing} style={styles.split}>
      <Text variant="small" tone="muted">
        {`${t(split.timing)} · `}
        <Text
          variant={isAssociated(split) ? "label" : "small"}
          tone={isAssociated(split) ? "accent" : "muted"}
        >
          {words.verdict(comparison, split)}
        </Text>
      </Text>
      {SIDES.map((side) => (
        <View key={side} accessible style={styles.side}>
          <View style={styles.line}>
            <Text variant="small" style={styles.grow}>
              {`${t(side)} · ${words.days(split[side])}`}
            </Text>
            <Text variant="label">{words.average(split[side])}</Text>
          </View>
          <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * Math.abs(split[side].average ?? 0)) / full}%` },
                {
                  backgroundColor:
                    side === "with" && isAssociated(split) ? colors.mark : colors.outline,
                },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  split: { gap: SPACE.sm },
  side: { gap: SPACE.xs },
  line: { flexDirection: "row", gap: SPACE.sm },
  grow: { flex: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
