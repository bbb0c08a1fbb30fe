import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FIELD_ICONS } from "@/components/builder/fieldIcons";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { FIELD_TYPES } from "@/constants/model";
import type { FieldForm } from "@/services/trackers/fieldForm";

interface Props {
  /** Shows the eight types at once, as for a new field. */
  open: boolean;
  locked: boolean;
  onReplace: () => void;
}

export function TypePicker({ open, locked, onReplace }: Props) {
  const { t } = useTranslation(["builder", "errors"]);
  const { control, setValue } = useFormContext<FieldForm>();
  const { value, onChange } = useController({ control, name: "type" }).field;
  const chips = (
    <ChipGrid
      label={t("type")}
      hideLabel={!open}
      hint={t(`typeHints.${value}`)}
      options={FIELD_TYPES.map((type) => ({
        value: type,
        label: t(`types.${type}`),
        icon: FIELD_ICONS[type],
      }))}
      value={value}
      onChange={(type) => {
        if (type !== value) setValue("defaultInput", null);
        onChange(type);
      }}
    />
  );
  if (open) return chips;
  return (
    <RowGroup>
      <ExpandingRow icon={FIELD_ICONS[value]} label={t("type")} detail={t(`types.${value}`)}>
        {locked ? (
          <>
            <Text variant="small" tone="muted">
              {t("errors:typeLocked")}
            </Text>
            <Button mode="tonal" label={t("replace.action")} onPress={onReplace} />
          </>
        ) : (
          chips
        )}
      </ExpandingRow>
    </RowGroup>
  );
}
