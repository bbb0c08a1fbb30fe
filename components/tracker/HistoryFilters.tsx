import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { TextField } from "@/components/ui/TextField";
import { SPACE } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { type HistoryFilter, NO_FILTER } from "@/hooks/useHistory";
import { valueIcon } from "@/services/logging/describe";
import { kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { DAY, type Day } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
  today: Day;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

const RECENT_DAYS = [1, 7, 30];

interface BarProps extends Props {
  /** Whether the panel of dates and kinds shows. */
  isOpen: boolean;
  onToggle: () => void;
}

export function HistoryFilters({ isOpen, onToggle, ...props }: BarProps) {
  const { tracker, filter, onChange } = props;
  const { format, t } = useEntryWording();
  const kindField = kindFieldOf(tracker.fields);
  const { kind, days } = filter;
  const dates =
    days && [days.from, days.to].map((day) => (day === undefined ? "…" : format.shortDate(day)));
  const active = [
    kind && kindField && optionLabel(kindField, kind),
    dates && [...new Set(dates)].join(" – "),
  ].filter(Boolean);
  return (
    <View style={styles.filters}>
      <View style={styles.bar}>
        <View style={styles.grow}>
          <TextField
            hideLabel
            icon="magnify"
            inputMode="search"
            autoCapitalize="none"
            label={t("history.search")}
            placeholder={t("history.search")}
            value={filter.search}
            autoFocus={!isOpen}
            onChangeText={(search) => onChange({ ...filter, search })}
            trailing={
              filter.search !== "" && (
                <IconButton
                  icon="close"
                  label={t("history.clearSearch")}
                  onPress={() => onChange({ ...filter, search: "" })}
                />
              )
            }
          />
        </View>
        <IconButton
          icon={active.length > 0 ? "filter-check" : "filter-outline"}
          label={t("history.filter")}
          tonal={isOpen || active.length > 0}
          aria-expanded={isOpen}
          onPress={onToggle}
        />
      </View>
      {isOpen && <Panel {...props} />}
      {active.length > 0 && (
        <Button
          mode="tonal"
          icon="close"
          label={active.join(" · ")}
          aria-label={`${t("history.clear")}: ${active.join(" · ")}`}
          onPress={() => onChange(NO_FILTER)}
          style={styles.clear}
        />
      )}
    </View>
  );
}

function Panel({ tracker, today, filter, onChange }: Props) {
  const { t } = useEntryWording();
  const kindField = kindFieldOf(tracker.fields);
  const { from, to } = filter.days ?? {};
  const dayField = (end: "from" | "to", day: Day | undefined, error?: string) => (
    <DateTimeField
      mode="date"
      label={t(`history.${end}`)}
      wall={day === undefined ? null : day * DAY}
      error={error}
      onChange={(wall) =>
        onChange({ ...filter, days: { from, to, [end]: Math.floor(wall / DAY) } })
      }
    />
  );
  const isBackwards = from !== undefined && to !== undefined && to < from;
  return (
    <Card>
      <ChipGrid
        label={t("history.dates")}
        columns={RECENT_DAYS.length}
        options={RECENT_DAYS.map((days) => ({
          value: days,
          label: days === 1 ? t("history.today") : t("history.lastDays", { days }),
        }))}
        value={to === today && from !== undefined ? today - from + 1 : null}
        onChange={(days) => onChange({ ...filter, days: { from: today - days + 1, to: today } })}
        onClear={() => onChange({ ...filter, days: undefined })}
      />
      {dayField("from", from)}
      {dayField("to", to, isBackwards ? t("history.backwards") : undefined)}
      {kindField && (
        <ChipGrid
          label={kindField.label}
          options={[...new Set([...kindField.options, ...Object.keys(kindField.optionLabels)])].map(
            (value) => ({
              value,
              label: optionLabel(kindField, value),
              icon: valueIcon(kindField, value),
            }),
          )}
          value={filter.kind}
          onChange={(kind) => onChange({ ...filter, kind })}
          onClear={() => onChange({ ...filter, kind: undefined })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm },
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  grow: { flex: 1 },
  clear: { alignSelf: "flex-start" },
});
