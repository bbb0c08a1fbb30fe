import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { SwitchRow } from "@/components/ui/Row";
import type { TrackerWithFields } from "@/constants/model";
import { kindLabel } from "@/services/insights/scope";
import type { Parts } from "@/services/report/model";
import { reportPlanOf } from "@/services/report/scope";

interface Props {
  tracker: TrackerWithFields;
  parts: Parts;
  onChange(parts: Parts): void;
}

export function PartSwitches({ tracker, parts, onChange }: Props) {
  const { t } = useTranslation("report");
  const { history } = reportPlanOf(tracker);
  const bind = (name: keyof Parts) => ({
    value: parts[name],
    onChange: (value: boolean) => onChange({ ...parts, [name]: value }),
  });
  return (
    <RowGroup>
      <SwitchRow icon="chart-box-outline" label={t("parts.figures")} {...bind("figures")} />
      {history && (
        <SwitchRow
          icon="receipt-text-outline"
          label={t("parts.receipts")}
          detail={t("parts.receiptsDetail", { kind: kindLabel(tracker, history.kind) })}
          {...bind("receipts")}
        />
      )}
      <SwitchRow icon="format-list-bulleted" label={t("parts.entries")} {...bind("entries")} />
      <SwitchRow icon="note-text-outline" label={t("parts.notes")} {...bind("notes")} />
      <SwitchRow
        icon="image-outline"
        label={t(history ? "parts.otherPhotos" : "parts.photos")}
        {...bind("photos")}
      />
    </RowGroup>
  );
}
