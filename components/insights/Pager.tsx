import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useChartWords } from "@/components/charts/useChartWords";
import { IconButton } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import type { Insights } from "@/services/insights/sections";

interface Props {
  insights: Insights;
  back: number;
  onChange: (back: number) => void;
}

/** Names the days on show, and steps to the range before or after. */
export function Pager({ insights, back, onChange }: Props) {
  const { t } = useTranslation("insights");
  const words = useChartWords();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t("ranges.earlier")}
        disabled={!insights.hasEarlier}
        onPress={() => onChange(back + 1)}
      />
      <Text variant="label" center aria-live="polite" style={styles.fill}>
        {words.days(insights.period)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("ranges.later")}
        disabled={back === 0}
        onPress={() => onChange(back - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACE.sm },
});
