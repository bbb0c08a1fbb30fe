import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import type { StoredTracker } from "@/db/trackers";
import { useAuthors } from "@/hooks/useAuthors";
import { useDoseWords } from "@/hooks/useDoseWords";
import { useScheduleAnswers } from "@/hooks/useScheduleAnswers";
import { useClashes } from "@/hooks/useSchedules";
import type { Logged } from "@/services/schedules/history";

const MOST_SHOWN = 2;

/** Points out doses from different devices that turned out to be too close. */
export function DoseClashes({ tracker }: { tracker: StoredTracker }) {
  return tracker.ownerUserId === null ? null : <Notices tracker={tracker} />;
}

function Notices({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("schedules");
  const words = useDoseWords(tracker.fields);
  const authorOf = useAuthors([tracker]);
  const answers = useScheduleAnswers(tracker);
  const [clashes = [], now] = useClashes(tracker);
  const line = (dose: Logged) => {
    const name = authorOf({ trackerId: tracker.id, loggedBy: dose.loggedBy });
    return words.dose(dose, name && t("dose.by", { name }), now);
  };
  return clashes
    .slice(0, MOST_SHOWN)
    .map(({ key, name, dose, conflicts }) => (
      <Notice
        key={key}
        kind="warning"
        title={t("clash.title", { name })}
        message={[
          ...conflicts.slice(0, 1).map(({ other }) => line(other)),
          line(dose),
          ...conflicts.flatMap((conflict) => words.reason(conflict) ?? []),
          t("clash.advice"),
        ].join("\n")}
        action={{ label: t("clash.dismiss"), onPress: () => answers.dismiss(key) }}
      />
    ));
}
