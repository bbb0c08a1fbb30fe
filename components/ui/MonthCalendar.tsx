import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { monthOf } from "@/utils/months";
import { type Day, dayToIso, isoToDay } from "@/utils/time";

export interface DayMark {
  /** Read out after the date, such as "3 entries". */
  label: string;
  /** Colours of the dots under the number. */
  dots?: string[];
  /** An icon under the number, such as a mood's face. */
  icon?: string;
  /** The cell's background, which must be pale (or, in the dark, deep) enough to carry text. */
  fill?: string;
}

interface Props {
  /** Any day of the month to show. */
  month: Day;
  /** Gets the new month's first day. */
  onMonthChange: (month: Day) => void;
  today: Day;
  selected?: Day | null;
  onSelect: (day: Day) => void;
  marks: ReadonlyMap<Day, DayMark>;
}

const MAX_DOTS = 4;
const A_SUNDAY: Day = 3;

// The library keeps its first theme and memoises its cells, so ours read what changes from here.
const MonthContext = createContext<Props | null>(null);

function DayCell({ date }: { date?: DateData }) {
  const month = use(MonthContext);
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useAppTheme();
  if (!month || !date) return null;
  const day = isoToDay(date.dateString);
  const mark = month.marks.get(day);
  const selected = day === month.selected;
  const isToday = day === month.today;
  const name = [isToday && t("day.today"), format.longDate(day), mark?.label];
  const dots = [...new Set(mark?.dots)];
  return (
    <Touchable
      aria-label={name.filter(Boolean).join(", ")}
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPress={() => month.onSelect(day)}
      style={[styles.day, { backgroundColor: mark?.fill }]}
    >
      <View
        style={[
          styles.number,
          isToday && { borderColor: colors.primary },
          selected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={selected || isToday ? "label" : "small"}
          maxFontSizeMultiplier={1.3}
          style={selected && { color: colors.onPrimary }}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.marks}>
        {mark?.icon && <Icon name={mark.icon} size={18} tone="normal" />}
        {dots.slice(0, MAX_DOTS).map((color) => (
          <View key={color} style={[styles.dot, { backgroundColor: color }]} />
        ))}
        {dots.length > MAX_DOTS && <Icon name="plus" size={8} />}
      </View>
    </Touchable>
  );
}

const NoHeader = () => null;

const LIBRARY_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 1,
  "stylesheet.calendar.main": { container: {} },
};

/** A month in its own card. */
export function MonthCalendar(props: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = monthOf(props.month);
  const weekdays = Array.from({ length: 7 }, (_, at) => A_SUNDAY + format.firstWeekday + at);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t("month.previous")}
          onPress={() => props.onMonthChange(monthOf(from - 1).from)}
        />
        <Heading center aria-live="polite" style={styles.grow}>
          {format.month(from)}
        </Heading>
        <IconButton
          icon="chevron-right"
          label={t("month.next")}
          onPress={() => props.onMonthChange(to + 1)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {weekdays.map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.grow}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <MonthContext value={props}>
        <Calendar
          key={from}
          current={dayToIso(from)}
          firstDay={format.firstWeekday}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={LIBRARY_THEME}
        />
      </MonthContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs, gap: SPACE.xs },
  line: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  day: {
    width: "98%",
    minHeight: TARGET,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  marks: { flexDirection: "row", alignItems: "center", gap: 2, minHeight: 12 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
