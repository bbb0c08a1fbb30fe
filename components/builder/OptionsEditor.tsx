import { useState } from "react";
import { useFieldArray, useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Labelled } from "@/components/ui/Labelled";
import { SPACE } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import type { FieldForm } from "@/services/trackers/fieldForm";

export function OptionsEditor({ hasValues }: { hasValues: boolean }) {
  const { t } = useTranslation(["builder", "common"]);
  const { control, setFocus } = useFormContext<FieldForm>();
  const { fields: rows, append, remove, move } = useFieldArray({ control, name: "options" });
  const { errors } = useFormState({ control, name: "options" });
  const [sorting, setSorting] = useState(false);
  const isFull = rows.length >= LIMITS.optionsPerField;

  const add = () =>
    append({ value: null, label: "" }, { focusName: `options.${rows.length}.label` });

  function goToNext(row: number) {
    if (row + 1 < rows.length) setFocus(`options.${row + 1}.label`);
    else if (!isFull) add();
  }

  const buttonsOf = (row: number) =>
    sorting ? (
      <>
        <IconButton
          icon="arrow-up"
          label={t("options.up", { number: row + 1 })}
          disabled={row === 0}
          onPress={() => move(row, row - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("options.down", { number: row + 1 })}
          disabled={row === rows.length - 1}
          onPress={() => move(row, row + 1)}
        />
      </>
    ) : (
      <IconButton
        icon="close"
        label={t("options.remove", { number: row + 1 })}
        onPress={() => remove(row)}
      />
    );

  const fullHint = isFull && t("options.full", { max: LIMITS.optionsPerField });
  return (
    <Labelled
      label={t("options.title")}
      hint={fullHint || (hasValues ? t("options.hint") : undefined)}
      error={errors.options?.root?.message}
    >
      <View style={styles.rows}>
        {rows.map(({ id }, row) => (
          <FormTextField
            key={id}
            control={control}
            name={`options.${row}.label`}
            label={t("options.one", { number: row + 1 })}
            hideLabel
            placeholder={t("options.one", { number: row + 1 })}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => goToNext(row)}
            trailing={buttonsOf(row)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button mode="text" icon="plus" label={t("options.add")} disabled={isFull} onPress={add} />
        {rows.length > 1 && (
          <Button
            mode="text"
            icon={sorting ? "check" : "swap-vertical"}
            label={t(sorting ? "options.sorted" : "options.sort")}
            onPress={() => setSorting(!sorting)}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
