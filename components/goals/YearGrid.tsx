import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import type { KnownGoal } from "@/constants/goals";
import { useFormat } from "@/hooks/useFormat";
import { gridHalves, HALF_WEEKS, MARKS, type Mark } from "@/services/goals/grid";
import type { GoalPeriod } from "@/services/goals/periods";
import type { Day } from "@/utils/time";

/** In the drawing's own units. */
const CELL = 10;
/** Marks differ in size and fill, and not only in colour. */
const INSET: Record<Mark, number> = { met: 2, partly: 1.6, other: 4.6 };

function Marks({ mark, cells, height }: { mark: Mark; cells: number[][]; height: number }) {
  const { colors } = useAppTheme();
  const inset = INSET[mark];
  const across = CELL - 2 * inset;
  const down = mark === "other" ? across : height - 2 * inset;
  const outline = ([column = 0, row = 0]: number[]) =>
    `M${column * CELL + inset} ${row * CELL + (height - down) / 2}h${across}v${down}h${-across}z`;
  const ink = mark === "other" ? colors.outline : colors.primary;
  return (
    <Path
      d={cells.map(outline).join("")}
      fill={mark === "partly" ? colors.primaryContainer : ink}
      stroke={ink}
      strokeWidth={mark === "met" ? 2 : 1}
      strokeLinejoin="round"
    />
  );
}

interface Props {
  goal: KnownGoal;
  periods: GoalPeriod[];
  today: Day;
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

/** The past year with a column for each week, in two halves so that a day is large enough to see. */
export function YearGrid({ goal, periods, today, summary }: Props) {
  const { t } = useTranslation("goals");
  const format = useFormat();
  const isDaily = goal.per === "day";
  const [width, height] = [HALF_WEEKS * CELL, (isDaily ? 7 : 2.4) * CELL];
  const legend = goal.type === "atLeast" ? (["met", "partly"] as const) : (["met"] as const);
  return (
    <View accessible role="img" aria-label={`${t("grid.title")}: ${summary}`} style={styles.grid}>
      {gridHalves(goal, periods, today).map(({ from, months, cells }) => (
        <View key={from}>
          <View style={styles.months}>
            {months.map(({ day, column }) => (
              <Text
                key={day}
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.2}
                style={[styles.month, { left: `${(100 * column) / HALF_WEEKS}%` }]}
              >
                {format.shortMonth(day)}
              </Text>
            ))}
          </View>
          <View style={{ aspectRatio: width / height }}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
              {MARKS.filter((mark) => cells[mark].length > 0).map((mark) => (
                <Marks
                  key={mark}
                  mark={mark}
                  cells={cells[mark]}
                  height={isDaily ? CELL : height}
                />
              ))}
            </Svg>
          </View>
        </View>
      ))}
      <View style={styles.legend}>
        {legend.map((mark) => (
          <View key={mark} style={styles.key}>
            <Svg width={12} height={12} viewBox={`0 0 ${CELL} ${CELL}`}>
              <Marks mark={mark} cells={[[0, 0]]} height={CELL} />
            </Svg>
            <Text variant="caption" tone="muted">
              {t(mark === "met" ? `grid.met.${goal.type}` : "grid.partly")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.sm },
  months: { height: 20 },
  month: { position: "absolute" },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.lg },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
