import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { SPACE } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import type { EntryFormState } from "@/hooks/useEntryForm";
import { endOfForm, spanField, withEnd, withStart } from "@/services/logging/span";
import { MINUTE, type Moment, momentAt, sameZoneAt, wallClock, withWallClock } from "@/utils/time";

const MINUTES_AGO = [5, 15, 30];

/** When it happened, and when it ended if it has one duration. */
export function EntryTime({ state }: { state: EntryFormState }) {
  const { rules, form, errors, change } = state;
  const { t } = useTranslation("logging");
  const { now } = useAppContext();
  const hasEnd = spanField(rules, form) !== undefined;
  const endInstant = endOfForm(rules, form);
  const end = endInstant === null ? null : sameZoneAt(form.moment, endInstant);
  const setStart = (moment: Moment) => change((current) => withStart(rules, current, moment));

  return (
    <>
      <View style={styles.start}>
        <DateTimeField
          mode="datetime"
          label={t(hasEnd ? "entry.start" : "entry.time")}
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
          error={errors.end?.message}
          onChange={(wall) =>
            change((current) =>
              withEnd(rules, current, withWallClock(end ?? form.moment, wall).occurredAt),
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ start: { gap: SPACE.sm } });
