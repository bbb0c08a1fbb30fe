import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Chip, ChipGrid } from "@/components/ui/ChipGrid";
import { FormTextField } from "@/components/ui/FormTextField";
import { SwitchRow } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import { REGIONAL_UNITS, UNITS } from "@/constants/units";
import { useFormat } from "@/hooks/useFormat";
import { deviceRegion } from "@/services/device/region";
import { convertBound, type FieldForm, fitsFaces } from "@/services/trackers/fieldForm";
import { isMoney } from "@/services/trackers/fields";
import { dimensionOf } from "@/services/trackers/units";

// iOS's number pads have no minus sign.
const SIGNED_KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** The units that this one converts to or, if there are none, the region's usual ones. */
function unitsToOffer(unit: string): string[] {
  const dimension = dimensionOf(unit);
  if (dimension) return Object.keys(UNITS).filter((other) => dimensionOf(other) === dimension);
  const { system, currency } = deviceRegion();
  return [...Object.values(REGIONAL_UNITS).map((units) => units[system]), currency];
}

export function UnitSetting() {
  const { t } = useTranslation("builder");
  const { decimalMark } = useFormat();
  const { control, getValues, setValue } = useFormContext<FieldForm>();
  const unit = useWatch({ control, name: "unit" }).trim();

  function chooseUnit(next: string) {
    for (const bound of ["min", "max"] as const) {
      setValue(bound, convertBound(getValues(bound), unit, next, decimalMark));
    }
    const usual = getValues("defaultInput");
    if (typeof usual === "string")
      setValue("defaultInput", convertBound(usual, unit, next, decimalMark));
    setValue("unit", next, { shouldDirty: true });
  }

  return (
    <View style={styles.unit}>
      <FormTextField
        control={control}
        name="unit"
        label={t("number.unit")}
        hint={t(dimensionOf(unit) ? "number.converts" : "number.unitHint")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View style={styles.chips}>
        {unitsToOffer(unit)
          .filter((offered) => offered !== unit)
          .map((offered) => (
            <Chip key={offered} label={offered} onPress={() => chooseUnit(offered)} />
          ))}
      </View>
    </View>
  );
}

export function NumberSettings() {
  const { t } = useTranslation("builder");
  const { control } = useFormContext<FieldForm>();
  const unit = useWatch({ control, name: "unit" }).trim();
  const aggregate = useController({ control, name: "aggregate" }).field;
  return (
    <>
      <View style={styles.pair}>
        {(["min", "max"] as const).map((bound) => (
          <View key={bound} style={styles.half}>
            <FormTextField
              control={control}
              name={bound}
              label={t(`number.${bound}`)}
              suffix={unit}
              keyboardType={SIGNED_KEYPAD}
            />
          </View>
        ))}
      </View>
      <ChipGrid
        label={t("number.aggregate")}
        hint={t(`number.${aggregate.value}Hint`)}
        options={[
          { value: "total", label: t("number.total") },
          { value: "reading", label: t("number.reading") },
        ]}
        value={aggregate.value}
        onChange={aggregate.onChange}
      />
    </>
  );
}

export function MoneyRow() {
  const { t } = useTranslation("builder");
  const { control, setValue } = useFormContext<FieldForm>();
  const money = useController({ control, name: "money" }).field;
  const unit = useWatch({ control, name: "unit" }).trim();

  function choose(isOn: boolean) {
    money.onChange(isOn);
    if (isOn && unit === "") setValue("unit", deviceRegion().currency, { shouldDirty: true });
  }

  return (
    <SwitchRow
      icon="cash"
      label={t("number.money")}
      detail={t("number.moneyHint")}
      value={isMoney({ type: "number", money: money.value, unit })}
      onChange={choose}
    />
  );
}

export function RatingRange() {
  const { t } = useTranslation("builder");
  const { control } = useFormContext<FieldForm>();
  return (
    <View style={styles.pair}>
      {(["lowest", "highest"] as const).map((end) => (
        <View key={end} style={styles.half}>
          <FormTextField
            control={control}
            name={end}
            label={t(`rating.${end}`)}
            inputMode="numeric"
          />
        </View>
      ))}
    </View>
  );
}

export function FacesRow() {
  const { t } = useTranslation("builder");
  const { control } = useFormContext<FieldForm>();
  const faces = useController({ control, name: "faces" }).field;
  const [lowest, highest] = useWatch({ control, name: ["lowest", "highest"] });
  const fits = fitsFaces({ lowest, highest });
  return (
    <SwitchRow
      icon="emoticon-happy-outline"
      label={t("rating.faces")}
      detail={t("rating.facesHint")}
      disabled={!fits}
      value={faces.value && fits}
      onChange={faces.onChange}
    />
  );
}

const styles = StyleSheet.create({
  unit: { gap: SPACE.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  pair: { flexDirection: "row", gap: SPACE.md },
  half: { flex: 1 },
});
