import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { ClearTimeButton } from "@/components/ui/ClearTimeButton";
import { type DateTimeFieldProps, startingWall, withPicked } from "@/components/ui/dateTime";
import { Icon } from "@/components/ui/Icon";
import { Labelled } from "@/components/ui/Labelled";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { dayOf, instantOfWallClock } from "@/utils/time";

type Part = "date" | "time";

/**
 * Date and time have separate pickers, since Android has none for both. iOS shows its picker
 * inline.
 */
export function DateTimeField(props: DateTimeFieldProps) {
  const { wall, onChange, mode = "datetime", disabled, ...labelled } = props;
  const { t } = useTranslation("shell");
  const { colors, dark } = useAppTheme();
  const format = useFormat();
  const [openPart, setOpenPart] = useState<Part | null>(null);
  const [lastPicked, setLastPicked] = useState<number | null>(null);
  const parts: Part[] = mode === "datetime" ? ["date", "time"] : [mode];

  function pickerFor(part: Part) {
    const shown = wall ?? startingWall(mode);
    // A time that daylight saving skips shows an hour later. The picked time is remembered, in case
    // the user changes the date next.
    const isSkipped =
      lastPicked !== null && instantOfWallClock(lastPicked) === instantOfWallClock(shown);
    const meant = isSkipped && lastPicked < shown ? lastPicked : shown;
    return {
      mode: part,
      value: new Date(shown),
      timeZoneName: "UTC",
      onValueChange(_: unknown, picked: Date) {
        const next = withPicked(meant, picked.getTime(), part);
        if (next === wall) return;
        setLastPicked(next);
        onChange(next, part);
      },
    };
  }

  function open(part: Part) {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
      return DateTimePickerAndroid.open({ ...pickerFor(part), is24Hour });
    }
    // iOS reports no change when the user accepts what it first shows.
    if (wall === null) onChange(startingWall(mode), mode);
    setOpenPart(part === openPart ? null : part);
  }

  function textOf(part: Part) {
    if (wall === null) return t(`dateTime.${part}`);
    const moment = { occurredAt: wall, utcOffset: 0 };
    return part === "date" ? format.date(dayOf(moment)) : format.time(moment);
  }

  return (
    <Labelled {...labelled}>
      <View style={styles.row}>
        {parts.map((part) => (
          <Touchable
            key={part}
            aria-label={`${props.label}, ${textOf(part)}`}
            disabled={disabled}
            onPress={() => open(part)}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: colors.outline },
              part === openPart && { borderColor: colors.primary },
              Boolean(props.error) && { borderColor: colors.error },
            ]}
          >
            <Icon name={part === "date" ? "calendar-outline" : "clock-outline"} size={20} />
            <Text tone={wall === null ? "muted" : "normal"}>{textOf(part)}</Text>
          </Touchable>
        ))}
        <ClearTimeButton {...props} />
      </View>
      {openPart && wall !== null && (
        <DateTimePicker
          key={openPart}
          {...pickerFor(openPart)}
          display={openPart === "date" ? "inline" : "spinner"}
          themeVariant={dark ? "dark" : "light"}
          accentColor={colors.primary}
          style={styles.picker}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  box: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  picker: { alignSelf: "center" },
});
