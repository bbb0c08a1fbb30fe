import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";

const ANSWERS = ["regular", "asNeeded"] as const;

/** A medicine's first question. */
export function RegularOrAsNeeded({ form, change, errorAt }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  const answer = form.type === "asNeeded" ? "asNeeded" : form.type && "regular";
  const regularType = form.amount === "" ? "setTimes" : "every";
  return (
    <ChipGrid
      label={t("need.question")}
      hint={t(`need.hint.${answer ?? "none"}`)}
      options={ANSWERS.map((value) => ({ value, label: t(`need.${value}`) }))}
      value={answer}
      onChange={(chosen) => {
        if (chosen !== answer) change({ type: chosen === "regular" ? regularType : chosen });
      }}
      error={errorAt("type")}
    />
  );
}
