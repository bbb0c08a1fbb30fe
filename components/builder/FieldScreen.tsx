import { Redirect } from "expo-router";
import { useEffect, useState } from "react";
import { FieldEditor } from "@/components/builder/FieldEditor";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { hasEntries } from "@/db/entries";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { fieldHasValues } from "@/services/trackers/meaning";
import { useFieldEditing } from "@/stores/fieldEditing";

export function FieldScreen() {
  const [editing] = useState(() => useFieldEditing.getState().editing);
  useEffect(() => useFieldEditing.setState({ editing: null }), []);
  const stored = editing?.stored;
  const usage = useLiveQuery(
    async (session) => ({
      trackerHasEntries: !!stored && (await hasEntries(session, stored.trackerId)),
      fieldHasValues: !!stored && (await fieldHasValues(session, stored.trackerId, stored.id)),
    }),
    { trackerId: stored?.trackerId },
  );
  // Opened by a reload or a link, with no Builder beneath it.
  if (!editing) return <Redirect href="/" />;
  return (
    <TrackerTint color={editing.color}>
      {usage && <FieldEditor {...editing} {...usage} />}
    </TrackerTint>
  );
}
