import { useTranslation } from "react-i18next";
import { DetailsEditor } from "@/components/details/DetailsEditor";
import { Card, FigureRow } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import type { TrackerWithFields } from "@/constants/model";
import { useFormat } from "@/hooks/useFormat";
import { canManage } from "@/services/trackers/access";
import { detailLines } from "@/services/trackers/details";

/** The owner edits a tracker's details, and the other members read them. */
export function DetailsScreen({ tracker }: { tracker: TrackerWithFields }) {
  const { t, i18n } = useTranslation("builder");
  const format = useFormat();
  if (canManage(tracker)) return <DetailsEditor tracker={tracker} />;
  const lines = detailLines(tracker, { language: i18n.language, format });
  return (
    <Screen title={t("details.title")} backTo={`/tracker/${tracker.id}`}>
      <Card>
        <FigureRow label={t("name")} value={tracker.name} />
        {lines.map(({ key, label, text }) => (
          <FigureRow key={key} label={label} value={text} />
        ))}
      </Card>
      <Notice message={t("details.ownerOnly")} />
    </Screen>
  );
}
