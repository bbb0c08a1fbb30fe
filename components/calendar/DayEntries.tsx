import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryRow } from "@/components/entry/EntryRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { useAuthors } from "@/hooks/useAuthors";
import { useDayEntries } from "@/hooks/useCalendar";
import { useFormat } from "@/hooks/useFormat";
import type { Day } from "@/utils/time";

const PAGE = 40;

interface Props {
  day: Day;
  today: Day;
}

export function DayEntries({ day, today }: Props) {
  const { t } = useTranslation("calendar");
  const format = useFormat();
  const [extended, setExtended] = useState({ day, limit: PAGE });
  const limit = extended.day === day ? extended.limit : PAGE;
  const found = useDayEntries(day, limit);
  const authorOf = useAuthors(found?.rows.map(({ tracker }) => tracker) ?? []);

  if (!found) return null;
  return (
    <>
      <RowGroup title={format.dayHeading(found.day, today)}>
        {found.rows.map(({ tracker, entry }) => (
          <TrackerTint key={`${tracker.id}/${entry.id}`} color={tracker.color}>
            <EntryRow tracker={tracker} entry={entry} author={authorOf(entry)} showTracker />
          </TrackerTint>
        ))}
        {found.rows.length === 0 && (
          <Row
            icon="calendar-blank-outline"
            label={t("emptyDay.title")}
            detail={t("emptyDay.other")}
          />
        )}
      </RowGroup>
      {found.hasMore && (
        <Button
          mode="text"
          label={t("more")}
          onPress={() => setExtended({ day, limit: limit + PAGE })}
        />
      )}
    </>
  );
}
