import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FigureRows } from "@/components/charts/FigureRows";
import { Card } from "@/components/ui/Card";
import { MonthCalendar } from "@/components/ui/MonthCalendar";
import { Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import type { Field, TrackerWithFields } from "@/constants/model";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import { loadMonthDays, type MonthDay } from "@/services/insights/monthDays";
import { type Shade, shadeOf } from "@/utils/color";
import type { Day } from "@/utils/time";

/** From the worst mood to the best. */
const MOOD_HUES = ["#C0392B", "#D9822B", "#B8A12E", "#6FA63C", "#1F8F6B"];

interface Props {
  tracker: TrackerWithFields;
  today: Day;
  /** A day of the month that it opens on. */
  firstMonth: Day;
  /** Shows each day's mood, not how much was logged. */
  mood?: Field;
}

export function MonthCard({ tracker, today, firstMonth, mood }: Props) {
  const { t } = useTranslation("insights");
  const { dark } = useAppTheme();
  const format = useFormat();
  const word = useWording();
  const [month, setMonth] = useState(firstMonth);
  const [selected, setSelected] = useState<Day | null>(null);
  const days =
    useFigures(tracker, (session) => loadMonthDays(session, tracker, month, mood), [
      month,
      mood?.id,
    ]) ?? [];

  function fillOf({ level }: MonthDay): string {
    const hue = mood && MOOD_HUES[Math.round(level * (MOOD_HUES.length - 1))];
    const depth = hue ? 0.7 : level;
    const shade: Shade = [dark ? 0.26 + 0.14 * depth : 0.96 - 0.12 * depth, 0.02 + 0.06 * depth];
    return shadeOf(hue ?? tracker.color, shade);
  }
  const marks = new Map(
    days.map((day) => [day.day, { label: word(day.summary), icon: day.face, fill: fillOf(day) }]),
  );
  const chosen = days.find(({ day }) => day === selected);

  function turnTo(next: Day) {
    setMonth(next);
    setSelected(null);
  }

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={turnTo}
        today={today}
        selected={selected}
        onSelect={setSelected}
        marks={marks}
      />
      {selected === null ? (
        <Text center variant="caption" tone="muted" style={styles.hint}>
          {t(mood ? "calendar.moodHint" : "calendar.hint")}
        </Text>
      ) : (
        <Card title={format.dayHeading(selected, today)}>
          <Text tone="muted" aria-live="polite">
            {chosen ? word(chosen.summary) : t("chart.nothing")}
          </Text>
          {chosen && chosen.figures.length > 0 && <FigureRows rows={chosen.figures} />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: -SPACE.sm } });
