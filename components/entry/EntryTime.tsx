import { StyleSheet, View } from "react-native";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { FigureRow } from "@/components/ui/Card";
import { DateTimeField } from "@/components/ui/DateTimeField";
import type { PickedParts } from "@/components/ui/dateTime";
import { SwitchRow } from "@/components/ui/Row";
import { SPACE, TARGET } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import type { EntryFormState } from "@/hooks/useEntryForm";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useProblemText } from "@/hooks/useProblemText";
import { endsBeforeStart } from "@/services/logging/form";
import { pausedSeconds } from "@/services/logging/pauses";
import { spanField, withEnd, withPausesCounted, withStart } from "@/services/logging/span";
import { MINUTE, type Moment, momentAt, sameZoneAt, wallClock, withWallClock } from "@/utils/time";

const MINUTES_AGO = [5, 15, 30];

/** When it happened and, for an entry with durations, its end and pauses. */
export function EntryTime({ state }: { state: EntryFormState }) {
  const { rules, form, errors, change } = state;
  const { format, t } = useEntryWording();
  const word = useProblemText();
  const { now } = useAppContext();
  const hasEnd = spanField(rules, form) !== undefined;
  const end = form.end === null ? null : sameZoneAt(form.moment, form.end);
  const { countsPauses } = form.chosen;
  const paused = pausedSeconds(form.pauses);
  const setStart = (moment: Moment) => change((current) => withStart(rules, current, moment));

  function setEnd(wall: number, picked: PickedParts) {
    const { occurredAt } = withWallClock(end ?? form.moment, wall);
    change((current) => withEnd(rules, current, occurredAt, picked === "time"));
  }

  return (
    <>
      <View style={styles.start}>
        <DateTimeField
          mode="datetime"
          label={t(hasEnd || end ? "entry.start" : "entry.time")}
          wall={wallClock(form.moment)}
          error={errors.moment?.message}
          onChange={(wall) => setStart(withWallClock(form.moment, wall))}
        />
        {(rules.isNew || rules.opened.endedAt === null) && (
          <Shortcuts
            even
            items={MINUTES_AGO.map((minutes) => ({
              label: t("entry.minutesAgo", { minutes }),
              onPress: () => setStart(momentAt(now() - minutes * MINUTE)),
            }))}
          />
        )}
      </View>
      {hasEnd && (
        <DateTimeField
          mode="datetime"
          label={t("entry.end")}
          wall={end && wallClock(end)}
          error={endsBeforeStart(form) ? word({ path: "end", code: "endBeforeStart" }) : undefined}
          onChange={setEnd}
        />
      )}
      {!hasEnd && end && <FigureRow label={t("entry.end")} value={format.dateTime(end)} />}
      {paused > 0 && <FigureRow label={t("entry.paused")} value={format.duration(paused)} />}
      {hasEnd && (paused > 0 || countsPauses) && (
        <SwitchRow
          label={t("entry.countPauses")}
          value={countsPauses}
          onChange={(counts) => change((current) => withPausesCounted(rules, current, counts))}
          style={styles.flush}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { gap: SPACE.sm },
  flush: { paddingHorizontal: 0, paddingVertical: 0, minHeight: TARGET },
});
