import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import type { TrackerWithFields } from "@/constants/model";
import { useFigures } from "@/hooks/useFigures";
import { useWording } from "@/hooks/useWording";
import { listHomeFigures } from "@/services/home/figures";
import type { TrackerDraft } from "@/services/trackers/draft";

const AUTOMATIC = "";

interface Props {
  control: Control<TrackerDraft>;
  stored: TrackerWithFields;
}

/** Chooses the figure that leads on the tracker's Home card. */
export function HomeFigureRow({ control, stored }: Props) {
  const { t } = useTranslation("builder");
  const word = useWording();
  const { value, onChange } = useController({ control, name: "homeFigure" }).field;
  const figures = useFigures(stored, listHomeFigures) ?? [];
  const options = [
    { value: AUTOMATIC, label: t("homeFigure.automatic") },
    ...figures.map(({ id, label }) => ({ value: id, label: word(label) })),
  ];
  const chosen = options.find((option) => option.value === (value ?? AUTOMATIC));
  return (
    <ExpandingRow icon="home-outline" label={t("homeFigure.title")} detail={chosen?.label}>
      <ChipGrid
        label={t("homeFigure.title")}
        hideLabel
        hint={t("homeFigure.hint")}
        options={options}
        value={chosen?.value}
        onChange={(id) => onChange(id === AUTOMATIC ? null : id)}
      />
    </ExpandingRow>
  );
}
