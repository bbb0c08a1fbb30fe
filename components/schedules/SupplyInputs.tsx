import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { ExpandingRow } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";

export function SupplyInputs({ form, errorAt, typed }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  return (
    <RowGroup>
      <ExpandingRow
        icon="package-variant-closed"
        label={t("supply.title")}
        initiallyOpen={form.supply !== ""}
        forceOpen={["supply", "perDose", "refillAt"].some(errorAt)}
      >
        <TextField
          label={t("supply.amount")}
          hint={t("supply.amountHint")}
          inputMode="decimal"
          {...typed("supply")}
        />
        <TextField label={t("supply.perDose")} inputMode="decimal" {...typed("perDose")} />
        <TextField label={t("supply.refillAt")} inputMode="decimal" {...typed("refillAt")} />
      </ExpandingRow>
    </RowGroup>
  );
}
