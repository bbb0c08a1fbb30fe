import { UnsavedEntries } from "@/components/entry/UnsavedEntries";
import { ValueList } from "@/components/entry/ValueList";
import { PhotoField } from "@/components/photos/PhotoField";
import { LoggedBy } from "@/components/sharing/LoggedBy";
import { Card, FigureRow } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { describeEntry } from "@/services/logging/describe";
import type { EditedEntry } from "@/services/logging/form";

interface Props {
  tracker: TrackerWithFields;
  entry: EditedEntry;
  notice?: string;
}

/** An entry as a viewer sees it. */
export function EntryViewer({ tracker, entry, notice }: Props) {
  const wording = useEntryWording();
  const { format, t } = wording;
  const title = describeEntry(wording, tracker, entry.values).kind ?? t("entry.title");
  return (
    <Screen title={title} subtitle={tracker.name} backTo={`/tracker/${tracker.id}`}>
      {notice ? <Notice message={notice} /> : null}
      <UnsavedEntries trackerId={tracker.id} />
      <ValueList fields={tracker.fields} values={entry.values}>
        <FigureRow label={t("entry.time")} value={format.dateTime(entry)} />
      </ValueList>
      {entry.note ? (
        <Card title={t("entry.note")}>
          <Text selectable>{entry.note}</Text>
        </Card>
      ) : null}
      <PhotoField readOnly trackerId={tracker.id} value={entry.photos} onChange={() => {}} />
      <LoggedBy tracker={tracker} entryId={entry.id} />
    </Screen>
  );
}
